import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef } from 'react';
import type { Collection } from '../../data/database/collection';
import { purgeLocalDeletions } from '../../data/sync/purgeLocalDeletions';
import {
  overwriteNoticeCollection,
  rejectedEditCollection,
  syncEventCollection,
} from '../../data/sync/syncCollections';
import { useDocuments } from '../../runtime/useDocuments';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { getEventSummary } from './status/syncEventText';

/** Shows a snackbar when `collection` grows after its first load. */
function useAdditionAlert<Document>(
  collection: Collection<Document>,
  getMessage: (document: Document) => string,
): void {
  const { showSnackbar } = useFeedback();
  const documents = useDocuments(collection);
  const count = documents?.length;
  const lastDocument = documents?.at(-1);
  const message = lastDocument === undefined ? '' : getMessage(lastDocument);
  const previousCountRef = useRef(Infinity);

  useEffect(() => {
    if (count === undefined) return;
    if (count > previousCountRef.current) {
      const action = { label: 'Review', onPress: () => router.navigate('/sync') };
      showSnackbar({ icon: CircleAlert, message, action });
    }
    previousCountRef.current = count;
  }, [count, message, showSnackbar]);
}

/** Tells the user, on any screen, when sync or the local purge needs their attention. */
export function SyncAlerts(): null {
  const runtime = useRuntime();
  const { showSaveError } = useFeedback();
  useEffect(() => void purgeLocalDeletions(runtime).catch(showSaveError), [runtime, showSaveError]);

  useAdditionAlert(overwriteNoticeCollection, () => 'A later change replaced one of yours.');
  useAdditionAlert(rejectedEditCollection, () => 'One of your changes wasn’t accepted.');
  useAdditionAlert(syncEventCollection, getEventSummary);
  return null;
}
