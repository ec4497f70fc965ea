import { getRecordId } from '@wildland/core/sync/protocol';
import { formatNumber } from '@wildland/core/units/quantities';
import { useMemo, useSyncExternalStore } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';

/** The number of records on one map with unsent changes; 0 without an account to send them to. */
export function usePendingCount(incidentId: string | null): number {
  const { outbox } = useRuntime();
  const { account } = useSession();
  // Without an account the outbox holds every edit ever made, so it is not even read.
  const changes = useSyncExternalStore(
    outbox.entries.subscribe,
    () => account && outbox.getChanges(),
  );
  return useMemo(
    () =>
      new Set(changes?.filter((change) => change.incidentId === incidentId).map(getRecordId)).size,
    [changes, incidentId],
  );
}

export function formatPendingCount(pendingCount: number): string {
  return `${formatNumber(pendingCount)} to send`;
}
