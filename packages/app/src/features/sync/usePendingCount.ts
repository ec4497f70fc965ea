import { getRecordId } from '@wildland/core/sync/protocol';
import { useMemo, useSyncExternalStore } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';

/** The number of records on one map with unsent changes; 0 without an account to send them to. */
export function usePendingCount(incidentId: string | null): number {
  const { outbox } = useRuntime();
  const { account } = useSession();
  const entries = useSyncExternalStore(outbox.entries.subscribe, outbox.entries.getDocuments);
  return useMemo(() => {
    if (!account) return 0;
    const changes = entries
      .map(({ change }) => change)
      .filter((change) => change.incidentId === incidentId);
    return new Set(changes.map(getRecordId)).size;
  }, [account, entries, incidentId]);
}
