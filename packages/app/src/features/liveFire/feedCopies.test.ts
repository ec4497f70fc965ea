import { weatherAlertFeed } from '@wildland/core/liveFire/liveFeeds';
import type { Position } from '@wildland/core/model/geometry';
import { DAY_MS, MINUTE_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import { findCopy, type FeedCopy } from './feedCopies';

const POSITION: Position = [-119.5, 37.7];
const NEARBY_POSITION: Position = [-119.51, 37.7];

function buildCopy(gridPoint: Position, fetchedAt: number): FeedCopy {
  return { feedPath: weatherAlertFeed.endpoint.path, gridPoint, items: [], fetchedAt };
}

test('of two recent copies, the one for the position is used', () => {
  const copies = [buildCopy(POSITION, 0), buildCopy(NEARBY_POSITION, MINUTE_MS)];

  expect(findCopy(weatherAlertFeed, copies, POSITION)).toBe(copies[0]);
});

test('an old copy for the position does not hide a new one from nearby', () => {
  const copies = [buildCopy(POSITION, 0), buildCopy(NEARBY_POSITION, DAY_MS)];

  expect(findCopy(weatherAlertFeed, copies, POSITION)).toBe(copies[1]);
});

test('a copy from far away is not used', () => {
  expect(findCopy(weatherAlertFeed, [buildCopy([-120, 37.7], 0)], POSITION)).toBeNull();
});
