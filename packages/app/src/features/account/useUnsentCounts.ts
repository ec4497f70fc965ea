import { getRecordId } from '@wildland/core/sync/protocol';
import { useSyncExternalStore } from 'react';
import { rejectedEditCollection } from '../../data/sync/syncCollections';
import { useDocuments } from '../../runtime/useDocuments';
import { useRuntime } from '../../runtime/useRuntime';

/** The number of records with unsent or rejected edits, by incident id; null for the personal map. */
export function useUnsentCounts(): Map<string | null, number> | undefined {
  const { outbox } = useRuntime();
  const entries = useSyncExternalStore(outbox.entries.subscribe, outbox.entries.getDocuments);
  const rejectedEdits = useDocuments(rejectedEditCollection);
  if (!rejectedEdits) return undefined;

  const incidentIdsByRecordId = new Map([
    ...entries.map(({ change }) => [getRecordId(change), change.incidentId] as const),
    ...rejectedEdits.map((edit) => [edit.featureId, edit.incidentId] as const),
  ]);
  const counts = new Map<string | null, number>();
  for (const incidentId of incidentIdsByRecordId.values()) {
    counts.set(incidentId, (counts.get(incidentId) ?? 0) + 1);
  }
  return counts;
}
