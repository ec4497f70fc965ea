import { useRef } from 'react';
import { useFeedback, type Feedback } from '../../ui/feedback/useFeedback';

/** A `runSave` that ignores calls while one is running, so that a double tap saves once. */
export function useExclusiveSave(): Feedback['runSave'] {
  const { runSave } = useFeedback();
  const isSavingRef = useRef(false);
  return (save) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    runSave(() =>
      save().finally(() => {
        isSavingRef.current = false;
      }),
    );
  };
}
