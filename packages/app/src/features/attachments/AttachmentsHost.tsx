import { useEffect, type ReactNode } from 'react';
import { attachmentCollection } from '../../data/attachmentCollection';
import { incidentCollection } from '../../data/collections';
import { useDocuments } from '../../runtime/useDocuments';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { recoverCameraPhoto } from './photos/addPhotos';
import { removeOrphans } from './storage/removeOrphans';
import { getAttachmentSync } from './sync/AttachmentSync';

/** Keeps attachments in sync, whichever screen is open. */
export function AttachmentsHost(): ReactNode {
  const runtime = useRuntime();
  const attachmentSync = getAttachmentSync(runtime);
  const { showSaveError } = useFeedback();
  const attachments = useDocuments(attachmentCollection);
  const incidents = useDocuments(incidentCollection);

  useEffect(() => {
    const unsubscribeFunctions = [
      runtime.sync.state.subscribe(() => void attachmentSync.requestTransfers()),
      runtime.realtime.subscribe(({ type }) => {
        if (type === 'subscribed' || type === 'incident-changed')
          void attachmentSync.requestRefresh();
      }),
    ];
    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      void attachmentSync.cancelTransfers();
    };
  }, [runtime, attachmentSync]);
  useEffect(() => void attachmentSync.requestTransfers(), [attachmentSync, attachments]);
  useEffect(
    () => void removeOrphans(runtime).catch(showSaveError),
    [runtime, incidents, showSaveError],
  );
  useEffect(() => void recoverCameraPhoto(runtime).catch(showSaveError), [runtime, showSaveError]);
  return null;
}
