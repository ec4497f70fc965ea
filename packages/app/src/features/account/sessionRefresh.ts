import { refreshSessionEndpoint } from '@wildland/core/api/authEndpoints';
import { HOUR_MS } from '@wildland/core/time/durations';
import type { DataLayer } from '../../data/dataLayer';

const REFRESH_INTERVAL_MS = HOUR_MS;

/**
 * Extends the session at most once an hour, until the returned function is called. It follows a
 * completed sync, which shows that the server is reachable.
 */
export function startSessionRefresh({ api, clock, sync }: DataLayer): () => void {
  let refreshedAt = -Infinity;

  async function refreshSession(): Promise<void> {
    // The absolute value allows for a clock that was set back.
    if (Math.abs(clock.getTimeMs() - refreshedAt) < REFRESH_INTERVAL_MS) return;
    refreshedAt = clock.getTimeMs();
    const result = await api.callEndpoint(refreshSessionEndpoint, {});
    if (!result.ok) refreshedAt = -Infinity;
  }

  return sync.state.subscribe(({ status }, previous) => {
    if (previous.status.phase === 'syncing' && status.phase === 'idle') void refreshSession();
  });
}
