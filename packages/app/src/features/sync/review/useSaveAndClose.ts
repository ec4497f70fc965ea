import { useFeedback } from '../../../ui/feedback/useFeedback';
import { useCloseScreen } from '../../../ui/useCloseScreen';
import { useExclusiveSave } from '../../editor/useExclusiveSave';

/** Returns a function that saves the user's decision, confirms it and closes the screen. */
export function useSaveAndClose(): (message: string, save: () => Promise<unknown>) => void {
  const { showToast } = useFeedback();
  const closeScreen = useCloseScreen();
  const runSave = useExclusiveSave();
  return (message, save) =>
    runSave(async () => {
      await save();
      closeScreen();
      showToast(message);
    });
}
