import type { Feature, FeatureFields } from '@wildland/core/model/feature';
import { getContentKey } from '@wildland/core/sync/featureContent';
import type { LocalAttachment } from '../attachmentCollection';
import type { WriteBatch } from '../database/WriteBatch';
import { addCreation } from '../featureWrites';
import type { RepositoryContext } from '../repositoryContext';
import { movePhoto } from './unsentPhotos';

export interface FeatureVersion {
  featureId: string;
  fields: FeatureFields;
}

/**
 * Copies each distinct, undeleted one of `versions` to the personal map, and returns the count.
 * Each of `photos` moves to the copy of its feature's last version.
 */
export function addPersonalCopies(
  context: RepositoryContext,
  batch: WriteBatch,
  versions: FeatureVersion[],
  photos: LocalAttachment[],
): number {
  const copiesByContent = new Map<string, Feature>();
  const copiesBySourceId = new Map<string | null, Feature>();
  for (const { featureId, fields } of versions.filter((version) => !version.fields.deleted)) {
    const contentKey = getContentKey(fields);
    const copy =
      copiesByContent.get(contentKey) ??
      addCreation(context, batch, { incidentId: null, feature: fields });
    copiesByContent.set(contentKey, copy);
    copiesBySourceId.set(featureId, copy);
  }
  for (const photo of photos) {
    const copy = copiesBySourceId.get(photo.featureId);
    if (copy) movePhoto(batch, photo, copy);
  }
  return copiesByContent.size;
}
