import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/useRuntime';

/** True without a connection, and on one that does not reach the server. */
export function useIsOffline(): boolean {
  return useStore(
    useRuntime().sync.state,
    ({ isOnline, status }) =>
      !isOnline || (status.phase === 'failed' && status.error === 'unreachable'),
  );
}
