import type { Feature } from '@wildland/core/model/feature';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { attachmentCollection } from '../../../data/attachmentCollection';
import type { Runtime } from '../../../runtime/runtime';
import { getAttachmentRepository } from './AttachmentRepository';

/** Copies `features` with their photos to another map, and returns the copies. */
export async function copyFeatures(
  runtime: Runtime,
  features: Feature[],
  incidentId: string | null,
): Promise<Result<Feature[], 'photos_downloading'>> {
  const repository = getAttachmentRepository(runtime);
  const attachments = await runtime.documents.readDocuments(attachmentCollection);
  const photoLists = features.map(({ id }) =>
    attachments.filter(({ featureId, status }) => featureId === id && status !== 'deleting'),
  );
  if (photoLists.flat().some(({ status }) => status === 'downloading')) {
    return createFailure('photos_downloading');
  }

  const copies = await runtime.features.saveEdits(
    features.map((feature) => ({ type: 'create', incidentId, feature })),
  );
  for (const [index, copy] of copies.entries()) {
    for (const photo of photoLists[index] ?? []) {
      const bytes = await repository.files.readBytes(photo);
      await repository.addAttachment({ ...photo, incidentId, featureId: copy.id }, bytes);
    }
  }
  return createSuccess(copies);
}
