import { useServices } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useImportController } from './ImportController';

/** Returns a function that opens the system's file picker and imports the chosen file. */
export function usePickFile(): () => void {
  const { filePicker } = useServices();
  const controller = useImportController();
  const { showError } = useFeedback();
  return () => {
    filePicker.pickFile().then(
      (file) => {
        if (file) controller.openFile(file);
      },
      () => showError('Couldn’t get that file. If it’s in the cloud, download it first.'),
    );
  };
}
