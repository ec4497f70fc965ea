import type { Change } from '@wildland/core/sync/protocol';
import { useMemo, useSyncExternalStore } from 'react';
import { useRuntime } from '../../runtime/useRuntime';

/** The unsent changes to one map, oldest first. */
export function useUnsentChanges(incidentId: string | null): Change[] {
  const { outbox } = useRuntime();
  const changes = useSyncExternalStore(outbox.entries.subscribe, () => outbox.getChanges());
  return useMemo(
    () => changes.filter((change) => change.incidentId === incidentId),
    [changes, incidentId],
  );
}
