import type { Removal } from '@wildland/core/model/member';
import { featureCollection, incidentCollection, memberCollection } from '../collections';
import { takeDocuments } from '../database/takeDocuments';
import { addPersonalCopies } from '../featureWrites';
import type { RepositoryContext } from '../repositoryContext';
import {
  overwriteNoticeCollection,
  recoverySnapshotCollection,
  rejectedEditCollection,
  syncEventCollection,
  syncProgressCollection,
} from './syncCollections';
import { readSyncProgress } from './syncProgress';
import { groupByFeature, listUnsentVersions } from './unsentVersions';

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
    const copyCount = addPersonalCopies(context, batch, [
      ...rejectedEdits.map((edit) => edit.fields),
      ...features.flatMap((feature) =>
        listUnsentVersions(feature, changesByFeatureId.get(feature.id) ?? []),
      ),
    ]);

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
