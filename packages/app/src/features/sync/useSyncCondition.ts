import { SECOND_MS } from '@wildland/core/time/durations';
import { useStore } from 'zustand';
import { syncProgressCollection } from '../../data/sync/syncCollections';
import { useDocuments } from '../../runtime/useDocuments';
import { useNowMs } from '../../runtime/useNowMs';
import { useRuntime } from '../../runtime/useRuntime';
import { useCapabilities, useSession } from '../../runtime/useSession';
import { useIsOffline } from './useIsOffline';

export type SyncCondition =
  | 'signed_out'
  | 'session_expired'
  | 'paused'
  | 'offline'
  | 'storage_error'
  | 'server_error'
  | 'syncing'
  | 'idle';

/** Whether the device can sync, and if not, the reason that the user must deal with first. */
export function useSyncCondition(): SyncCondition {
  const status = useStore(useRuntime().sync.state, (state) => state.status);
  const { account, token } = useSession();
  const { canSync } = useCapabilities();
  const isOffline = useIsOffline();

  if (!account) return 'signed_out';
  if (token === null) return 'session_expired';
  if (!canSync) return 'paused';
  if (isOffline) return 'offline';
  if (status.phase !== 'failed') return status.phase;
  return status.error === 'storage_error' ? 'storage_error' : 'server_error';
}

/** The time since the device was last known to have everything; null if it never had. */
export function useSyncAgeMs(): number | null {
  const syncedAt = useDocuments(syncProgressCollection)?.[0]?.syncedAt ?? null;
  const confirmedAt = useStore(useRuntime().sync.confirmedAt);
  const nowMs = useNowMs(30 * SECOND_MS);
  return syncedAt === null ? null : nowMs - Math.max(syncedAt, confirmedAt);
}
