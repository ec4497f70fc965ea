import {
  attachmentCollection,
  isUnsent,
  type LocalAttachment,
} from '../../../data/attachmentCollection';
import { featureCollection, incidentCollection } from '../../../data/collections';
import type { Runtime } from '../../../runtime/runtime';
import { getAttachmentRepository } from './AttachmentRepository';

async function isOrphan(
  { documents, session }: Runtime,
  attachment: LocalAttachment,
): Promise<boolean> {
  const { incidentId, featureId } = attachment;
  // Without an account, a feature is gone only because the user deleted it and it was purged.
  if (!session.state.getState().account) {
    return featureId !== null && !(await documents.readDocument(featureCollection, featureId));
  }
  if (incidentId === null || isUnsent(attachment)) return false;
  return !(await documents.readDocument(incidentCollection, incidentId));
}

/** Removes the attachments whose owner record has left the device, apart from unsent work. */
export async function removeOrphans(runtime: Runtime): Promise<void> {
  for (const attachment of await runtime.documents.readDocuments(attachmentCollection)) {
    if (await isOrphan(runtime, attachment)) {
      await getAttachmentRepository(runtime).removeLocalCopy(attachment.id);
    }
  }
}
