import { containsPoint } from '@wildland/core/geo/rectangles';
import {
  FEED_REFRESH_INTERVAL_MS,
  getCoverage,
  snapToGrid,
  type LiveFeed,
} from '@wildland/core/liveFire/liveFeeds';
import type { Position } from '@wildland/core/model/geometry';
import type { Collection } from '../../data/database/collection';
import type { DataLayer } from '../../data/dataLayer';

const MAX_COPIES_PER_FEED = 12;

/** The last good response of one feed for one grid point. */
export interface FeedCopy<Item = unknown> {
  feedPath: string;
  gridPoint: Position;
  items: Item[];
  /** When the server read the provider, on this device's clock. */
  fetchedAt: number;
}

export const feedCopyCollection: Collection<FeedCopy> = {
  name: 'feedCopies',
  getId: ({ feedPath, gridPoint }) => `${feedPath}/${gridPoint.join()}`,
  getPartition: ({ feedPath }) => feedPath,
};

function compareNewestFirst(a: FeedCopy, b: FeedCopy): number {
  return b.fetchedAt - a.fetchedAt;
}

/**
 * The newest copy that covers `position`. The one for its own grid point is preferred only while
 * it is as recent, so that an old copy never hides a warning that was received nearby.
 */
export function findCopy<Item>(
  feed: LiveFeed<Item>,
  copies: FeedCopy[],
  position: Position,
): FeedCopy<Item> | null {
  const coveringCopies = (copies as FeedCopy<Item>[])
    .filter(({ gridPoint }) => containsPoint(getCoverage(feed, gridPoint), position))
    .sort(compareNewestFirst);
  const [newestCopy] = coveringCopies;
  if (!newestCopy) return null;

  const gridKey = snapToGrid(feed, position).join();
  const exactCopy = coveringCopies.find(
    ({ gridPoint, fetchedAt }) =>
      gridPoint.join() === gridKey && newestCopy.fetchedAt - fetchedAt <= FEED_REFRESH_INTERVAL_MS,
  );
  return exactCopy ?? newestCopy;
}

/** Stores the server's copy and resolves to true. A failed request changes nothing. */
export async function refreshCopy<Item>(
  { api, clock, documents }: DataLayer,
  { endpoint }: LiveFeed<Item>,
  gridPoint: Position,
  signal: AbortSignal,
): Promise<boolean> {
  const result = await api.callEndpoint(endpoint, { position: gridPoint }, signal);
  if (!result.ok) return false;

  const { items, ageMs } = result.value;
  const copy = { feedPath: endpoint.path, gridPoint, items, fetchedAt: clock.getTimeMs() - ageMs };
  await documents.writeBatch(async (batch) => {
    const storedCopies = await documents.readDocuments(feedCopyCollection, endpoint.path);
    for (const oldCopy of storedCopies.sort(compareNewestFirst).slice(MAX_COPIES_PER_FEED - 1)) {
      batch.removeDocument(feedCopyCollection, feedCopyCollection.getId(oldCopy));
    }
    batch.putDocument(feedCopyCollection, copy);
  });
  return true;
}
