import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useImportController } from './ImportController';

/** Starts an import for a file from "Open in" or drag and drop, whichever screen is open. */
export function IncomingFileListener(): ReactNode {
  const { filePicker } = useServices();
  const controller = useImportController();
  const { showSnackbar } = useFeedback();

  useEffect(
    () =>
      filePicker.subscribeToIncomingFiles(([file, ...otherFiles]) => {
        if (!file) return;
        controller.openFile(file);
        router.navigate('/import');
        if (otherFiles.length > 0) {
          showSnackbar({ message: 'Opened the first file. Import the others one at a time.' });
        }
      }),
    [filePicker, controller, showSnackbar],
  );
  return null;
}
