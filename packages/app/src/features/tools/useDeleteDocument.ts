import Trash from 'lucide-react-native/icons/trash';
import type { Collection } from '../../data/database/collection';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';

/** Returns a function that deletes a document and shows `message` with Undo. */
export function useDeleteDocument<Document>(
  collection: Collection<Document>,
  message: string,
): (document: Document) => void {
  const { documents } = useRuntime();
  const { runSave, showSnackbar } = useFeedback();

  function restoreDocument(document: Document): void {
    runSave(() => documents.writeBatch((batch) => batch.putDocument(collection, document)));
  }

  return (document) =>
    runSave(async () => {
      const id = collection.getId(document);
      await documents.writeBatch((batch) => batch.removeDocument(collection, id));
      const action = { label: 'Undo', onPress: () => restoreDocument(document) };
      showSnackbar({ icon: Trash, message, action });
    });
}
