import { isPhoto } from '@wildland/core/attachments/attachment';
import type { AttachmentList } from '@wildland/core/attachments/attachmentEndpoints';
import { attachmentCollection, isUnsent } from '../../../data/attachmentCollection';
import type { Runtime } from '../../../runtime/runtime';
import { getAttachmentRepository } from '../storage/AttachmentRepository';

export async function applyAttachmentList(runtime: Runtime, list: AttachmentList): Promise<void> {
  const { documents } = runtime;
  const repository = getAttachmentRepository(runtime);
  const localAttachments = await documents.readDocuments(attachmentCollection);
  const localIds = new Set(localAttachments.map(({ id }) => id));
  const listedIds = new Set(list.attachments.map(({ id }) => id));
  const deletedIds = new Set(list.deletedIds);

  await documents.writeBatch((batch) => {
    for (const attachment of list.attachments.filter(({ id }) => !localIds.has(id))) {
      const status = isPhoto(attachment) ? 'downloading' : 'offered';
      batch.putDocument(attachmentCollection, { ...attachment, status });
    }
  });

  for (const attachment of localAttachments.filter(({ id }) => !listedIds.has(id))) {
    const { id, incidentId, status } = attachment;
    const isMember = incidentId === null || list.incidentIds.includes(incidentId);
    if (deletedIds.has(id)) {
      await repository.removeLocalCopy(id);
    } else if (isMember && isPhoto(attachment) && status === 'synced') {
      // Neither listed nor deleted: the server was restored from a backup older than the photo.
      await repository.setStatus(attachment, 'uploading');
    } else if (!isUnsent(attachment) && status !== 'deleting') {
      await repository.removeLocalCopy(id);
    }
  }
}
