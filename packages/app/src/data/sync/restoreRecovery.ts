import type { Feature } from '@wildland/core/model/feature';
import { incidentFieldsSchema } from '@wildland/core/model/incident';
import { hasSameContent } from '@wildland/core/sync/featureContent';
import type { SyncCursor } from '@wildland/core/sync/protocol';
import * as v from 'valibot';
import { featureCollection, incidentCollection, memberCollection } from '../collections';
import { takeDocuments } from '../database/takeDocuments';
import type { WriteBatch } from '../database/WriteBatch';
import { buildChangeHeader, type RepositoryContext } from '../repositoryContext';
import { addPersonalCopies } from './personalCopies';
import {
  recoverySnapshotCollection,
  syncEventCollection,
  syncProgressCollection,
  tombstoneCollection,
} from './syncCollections';
import { readSyncProgress } from './syncProgress';
import { readUnsentPhotos } from './unsentPhotos';

/**
 * Prepares to pull everything from a server that was restored from a backup. Old version numbers
 * mean nothing to it, so they become 0: a row still at 0 after the pull is one that it lacks.
 */
export function startRecovery(context: RepositoryContext, cursor: SyncCursor): Promise<void> {
  const { documents, outbox, generateId } = context;
  return documents.writeBatch(async (batch) => {
    for (const feature of await documents.readDocuments(featureCollection)) {
      batch.putDocument(recoverySnapshotCollection, { id: generateId(), feature });
      batch.putDocument(featureCollection, { ...feature, version: 0 });
    }
    for (const incident of await documents.readDocuments(incidentCollection)) {
      batch.putDocument(incidentCollection, { ...incident, version: 0 });
    }
    outbox.resetBaseVersions(batch);
    await takeDocuments(documents, batch, memberCollection);
    await takeDocuments(documents, batch, tombstoneCollection);
    batch.putDocument(syncProgressCollection, { cursor, syncedAt: null, isRecovering: true });
  });
}

async function recreateOwnIncidents(context: RepositoryContext, batch: WriteBatch): Promise<void> {
  for (const incident of await context.documents.readDocuments(incidentCollection)) {
    if (incident.version > 0 || incident.role !== 'owner') continue;
    const header = buildChangeHeader(context);
    const fields = v.parse(incidentFieldsSchema, incident);
    const incidentId = incident.id;
    batch.putDocument(incidentCollection, { ...incident, localChangeIds: [header.changeId] });
    context.outbox.appendChange(batch, { type: 'incident', ...header, incidentId, fields });
  }
}

/** After a complete pull, copies to the personal map each feature that the restore lost or changed. */
export function finishRecovery(context: RepositoryContext): Promise<void> {
  const { documents, outbox, generateId } = context;
  return documents.writeBatch(async (batch) => {
    // A row with outbox entries has not been replaced by the server's yet.
    if (outbox.getChanges().length > 0) return;

    const features = await documents.readDocuments(featureCollection);
    const pulledFeaturesById = new Map<string | null, Feature>();
    for (const feature of features) {
      if (feature.version > 0) pulledFeaturesById.set(feature.id, feature);
      else batch.removeDocument(featureCollection, feature.id);
    }

    const snapshots = await takeDocuments(documents, batch, recoverySnapshotCollection);
    const lostVersions = snapshots
      .map(({ feature }) => ({ featureId: feature.id, fields: feature }))
      .filter(({ featureId, fields }) => {
        const pulledFeature = pulledFeaturesById.get(featureId);
        return !pulledFeature || !hasSameContent(fields, pulledFeature);
      });
    const photos = await readUnsentPhotos(documents);
    const orphanedPhotos = photos.filter(({ featureId }) => !pulledFeaturesById.has(featureId));
    batch.putDocument(syncEventCollection, {
      id: generateId(),
      cause: 'restore',
      incidentName: null,
      copyCount: addPersonalCopies(context, batch, lostVersions, orphanedPhotos),
    });

    await recreateOwnIncidents(context, batch);
    const progress = await readSyncProgress(documents);
    batch.putDocument(syncProgressCollection, { ...progress, isRecovering: false });
  });
}
