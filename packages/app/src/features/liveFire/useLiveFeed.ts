import { skipToken, useQuery } from '@tanstack/react-query';
import {
  FEED_REFRESH_INTERVAL_MS,
  FEED_RETRY_INTERVAL_MS,
  snapToGrid,
  type LiveFeed,
} from '@wildland/core/liveFire/liveFeeds';
import type { Position } from '@wildland/core/model/geometry';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { formatAge } from '@wildland/core/time/formatDuration';
import { useStore } from 'zustand';
import { useDocuments } from '../../runtime/useDocuments';
import { useNowMs } from '../../runtime/useNowMs';
import { useRuntime } from '../../runtime/useRuntime';
import { feedCopyCollection, findCopy, refreshCopy, type FeedCopy } from './feedCopies';

// The server's cache and the device's polling each add up to one refresh interval.
const MAX_CURRENT_AGE_MS = 3 * FEED_REFRESH_INTERVAL_MS;

export interface FeedState<Item = unknown> {
  copy: FeedCopy<Item> | null;
  status: 'loading' | 'unavailable' | 'current' | 'stale';
  /** "3 min ago", or why there is no copy. */
  ageText: string;
}

/** The stored copy of `feed` for `position`, refreshed while mounted. Null disables the feed. */
export function useLiveFeed<Item>(
  feed: LiveFeed<Item>,
  position: Position | null,
): FeedState<Item> {
  const runtime = useRuntime();
  const nowMs = useNowMs(MINUTE_MS);
  const isOnline = useStore(runtime.sync.state, (state) => state.isOnline);
  const copies = useDocuments(feedCopyCollection, feed.endpoint.path);
  const gridPoint = position && snapToGrid(feed, position);
  const { isPending } = useQuery({
    // With `isOnline` in the key, a device that reconnects refreshes at once.
    queryKey: [feed.endpoint.path, gridPoint, isOnline],
    queryFn: gridPoint ? ({ signal }) => refreshCopy(runtime, feed, gridPoint, signal) : skipToken,
    staleTime: FEED_RETRY_INTERVAL_MS,
    refetchInterval: ({ state }) =>
      state.data ? FEED_REFRESH_INTERVAL_MS : FEED_RETRY_INTERVAL_MS,
  });

  const copy = position && findCopy(feed, copies ?? [], position);
  if (copy) {
    const ageMs = nowMs - copy.fetchedAt;
    return {
      copy,
      status: ageMs > MAX_CURRENT_AGE_MS ? 'stale' : 'current',
      ageText: formatAge(ageMs),
    };
  }
  return isPending || !copies
    ? { copy, status: 'loading', ageText: 'loading…' }
    : { copy, status: 'unavailable', ageText: 'unavailable' };
}
