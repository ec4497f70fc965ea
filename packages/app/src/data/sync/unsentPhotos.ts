import { canEditFeature } from '@wildland/core/access/roles';
import type { Feature } from '@wildland/core/model/feature';
import { attachmentCollection, isUnsent, type LocalAttachment } from '../attachmentCollection';
import { featureCollection, incidentCollection } from '../collections';
import type { DocumentStore } from '../database/DocumentStore';
import type { WriteBatch } from '../database/WriteBatch';

/** The photos of which this device has the only copy. */
export async function readUnsentPhotos(documents: DocumentStore): Promise<LocalAttachment[]> {
  const attachments = await documents.readDocuments(attachmentCollection);
  return attachments.filter((attachment) => attachment.featureId !== null && isUnsent(attachment));
}

/** The unsent photos that the server refused, or would: their feature is gone or read-only. */
export async function readUndeliverablePhotos(
  documents: DocumentStore,
): Promise<LocalAttachment[]> {
  const photos = await readUnsentPhotos(documents);
  const featureIds = photos.flatMap(({ featureId }) => featureId ?? []);
  const featuresById = await documents.readDocumentsById(featureCollection, featureIds);
  const incidents = await documents.readDocuments(incidentCollection);
  return photos.filter(
    ({ status, featureId, incidentId }) =>
      status === 'rejected' ||
      !featuresById.has(featureId ?? '') ||
      !canEditFeature(incidents.find(({ id }) => id === incidentId) ?? null),
  );
}

/** Queues `photo` for upload to `feature`. It keeps its id, which names its files. */
export function movePhoto(batch: WriteBatch, photo: LocalAttachment, feature: Feature): void {
  batch.putDocument(attachmentCollection, {
    ...photo,
    incidentId: feature.incidentId,
    featureId: feature.id,
    status: 'uploading',
    problem: undefined,
  });
}
