import type { IncidentOverwrite } from '@wildland/core/sync/protocol';
import { incidentCollection } from '../collections';
import type { DocumentStore } from '../database/DocumentStore';
import type { WriteBatch } from '../database/WriteBatch';
import { syncEventCollection, type SyncEvent } from './syncCollections';

/** Keeps incident details that the user saved and the server did not keep, in one event per incident. */
export async function addIncidentEvents(
  documents: DocumentStore,
  batch: WriteBatch,
  cause: 'incident_rejected' | 'incident_overwritten',
  losses: IncidentOverwrite[],
): Promise<void> {
  const eventsById = new Map<string, SyncEvent>();
  for (const { incidentId, lostFields } of losses) {
    // A purge replaces the event with the incident's id, and is the reason for any such rejection.
    const id = cause === 'incident_rejected' ? incidentId : `${cause}/${incidentId}`;
    const previous = eventsById.get(id) ?? (await documents.readDocument(syncEventCollection, id));
    const incident = await documents.readDocument(incidentCollection, incidentId);
    eventsById.set(id, {
      id,
      cause,
      incidentName: incident?.name ?? null,
      copyCount: 0,
      loss: { incidentId, lostFields: { ...previous?.loss?.lostFields, ...lostFields } },
    });
  }
  for (const event of eventsById.values()) batch.putDocument(syncEventCollection, event);
}
