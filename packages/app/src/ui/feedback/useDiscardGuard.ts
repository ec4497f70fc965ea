import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useFeedback } from './useFeedback';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. Returns a function to call after
 * saving, which lets the screen close without asking.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isSavedRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    if (isSavedRef.current) return Promise.resolve(true);
    return confirmAction({
      title: 'Discard changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isSavedRef.current = true;
  };
}
