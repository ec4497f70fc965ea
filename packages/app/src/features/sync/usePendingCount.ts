import { getRecordId, type Change } from '@wildland/core/sync/protocol';
import { formatNumber } from '@wildland/core/units/quantities';
import { useMemo, useSyncExternalStore } from 'react';
import { sortChanges } from '../../data/sync/Outbox';
import { useRuntime } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';

/** The unsent changes to one map, oldest first. */
export function useUnsentChanges(incidentId: string | null): Change[] {
  const { outbox } = useRuntime();
  const entries = useSyncExternalStore(outbox.entries.subscribe, outbox.entries.getDocuments);
  return useMemo(
    () => sortChanges(entries.filter(({ change }) => change.incidentId === incidentId)),
    [entries, incidentId],
  );
}

/** The number of records on one map with unsent changes; 0 without an account to send them to. */
export function usePendingCount(incidentId: string | null): number {
  const { account } = useSession();
  const changes = useUnsentChanges(incidentId);
  return useMemo(() => (account ? new Set(changes.map(getRecordId)).size : 0), [account, changes]);
}

export function formatPendingCount(pendingCount: number): string {
  return `${formatNumber(pendingCount)} to send`;
}
