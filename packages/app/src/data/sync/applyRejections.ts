import type { FeatureFields } from '@wildland/core/model/feature';
import { combineChanges } from '@wildland/core/sync/featureContent';
import type { Change, Rejection } from '@wildland/core/sync/protocol';
import { featureCollection } from '../collections';
import type { WriteBatch } from '../database/WriteBatch';
import type { RepositoryContext } from '../repositoryContext';
import { addIncidentEvents } from './incidentEvents';
import { rejectedEditCollection } from './syncCollections';
import { groupByFeature, listUnsentVersions } from './unsentVersions';

interface PushOutcome {
  /** The changes that the server acknowledged or rejected. */
  settledChanges: Change[];
  rejected: Rejection[];
  /** The records that still have outbox entries. */
  pendingRecordIds: Set<string>;
}

function pickFields(fields: FeatureFields, pattern: object): Partial<FeatureFields> {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => name in pattern));
}

/**
 * Keeps the content of rejected changes for review. It removes their rows, so it must run before
 * the server's rows are added to `batch`; a feature that the server never had gets no row back.
 */
export async function applyRejections(
  { documents, generateId }: RepositoryContext,
  batch: WriteBatch,
  { settledChanges, rejected, pendingRecordIds }: PushOutcome,
): Promise<void> {
  const reasonsById = new Map(rejected.map(({ changeId, reason }) => [changeId, reason]));
  const rejectedChanges = settledChanges.filter(({ changeId }) => reasonsById.has(changeId));
  const changesByFeatureId = groupByFeature(rejectedChanges);
  const featureIds = [...changesByFeatureId.keys()];
  const featuresById = await documents.readDocumentsById(featureCollection, featureIds);

  for (const [featureId, changes] of changesByFeatureId) {
    const feature = featuresById.get(featureId);
    const reason = changes[0] && reasonsById.get(changes[0].changeId);
    if (!feature || !reason) continue;
    const { incidentId, updatedAt } = feature;
    for (const { fields } of listUnsentVersions(feature, changes)) {
      const changedFields = pickFields(fields, combineChanges(changes));
      const edit = { featureId, incidentId, reason, updatedAt, changedFields, fields };
      batch.putDocument(rejectedEditCollection, { id: generateId(), ...edit });
    }
    if (!pendingRecordIds.has(featureId)) batch.removeDocument(featureCollection, featureId);
  }

  const losses = rejectedChanges
    .filter((change) => change.type === 'incident')
    .map(({ incidentId, fields }) => ({ incidentId, lostFields: fields }));
  await addIncidentEvents(documents, batch, 'incident_rejected', losses);
}
