import type { Feature } from '@wildland/core/model/feature';
import type { Removal } from '@wildland/core/model/member';
import type { LocalAttachment } from '../attachmentCollection';
import { featureCollection, incidentCollection, memberCollection } from '../collections';
import { takeDocuments } from '../database/takeDocuments';
import type { RepositoryContext } from '../repositoryContext';
import { addPersonalCopies, type FeatureVersion } from './personalCopies';
import {
  overwriteNoticeCollection,
  recoverySnapshotCollection,
  rejectedEditCollection,
  syncEventCollection,
  syncProgressCollection,
} from './syncCollections';
import { readSyncProgress } from './syncProgress';
import { readUnsentPhotos } from './unsentPhotos';
import { groupByFeature, listUnsentVersions } from './unsentVersions';

/** The features that have one of `photos`, and none of `editedVersions` to carry it. */
function listPhotoOnlyVersions(
  features: Feature[],
  editedVersions: FeatureVersion[],
  photos: LocalAttachment[],
): FeatureVersion[] {
  const featureIds = new Set(photos.map(({ featureId }) => featureId));
  for (const { featureId } of editedVersions) featureIds.delete(featureId);
  return features
    .filter(({ id }) => featureIds.has(id))
    .map((feature) => ({ featureId: feature.id, fields: feature }));
}

/** Erases an incident from the device, after copying unsent and rejected work to the personal map. */
export function purgeIncident(
  context: RepositoryContext,
  { incidentId, reason }: Pick<Removal, 'incidentId' | 'reason'>,
): Promise<void> {
  const { documents, outbox } = context;
  return documents.writeBatch(async (batch) => {
    const incident = await documents.readDocument(incidentCollection, incidentId);
    const features = await takeDocuments(documents, batch, featureCollection, incidentId);
    const rejectedEdits = await takeDocuments(documents, batch, rejectedEditCollection, incidentId);
    await takeDocuments(documents, batch, memberCollection, incidentId);
    await takeDocuments(documents, batch, overwriteNoticeCollection, incidentId);
    await takeDocuments(documents, batch, recoverySnapshotCollection, incidentId);
    batch.removeDocument(incidentCollection, incidentId);

    const changes = outbox.getChanges().filter((change) => change.incidentId === incidentId);
    for (const { changeId } of changes) outbox.removeChange(batch, changeId);
    const changesByFeatureId = groupByFeature(changes);
    const unsentVersions = features.flatMap((feature) =>
      listUnsentVersions(feature, changesByFeatureId.get(feature.id) ?? []),
    );
    const editedVersions = [...rejectedEdits, ...unsentVersions];
    const photos = await readUnsentPhotos(documents);
    const versions = [
      ...editedVersions,
      ...listPhotoOnlyVersions(features, editedVersions, photos),
    ];
    const copyCount = addPersonalCopies(context, batch, versions, photos);

    const wasRequested = reason === 'left' || incident?.deleted === true;
    if (copyCount > 0 || !wasRequested) {
      const incidentName = incident?.name ?? null;
      const event = { id: incidentId, cause: reason, incidentName, copyCount };
      batch.putDocument(syncEventCollection, event);
    }

    // Without its sequence number, a device that joins again pulls the incident from the start.
    const { cursor, ...progress } = await readSyncProgress(documents);
    const { [incidentId]: removedSequence, ...sequences } = cursor.sequences;
    batch.putDocument(syncProgressCollection, { ...progress, cursor: { ...cursor, sequences } });
  });
}
