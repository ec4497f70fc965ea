import * as v from 'valibot';
import type { Endpoint } from '../api/endpoint';
import { positionSchema, type Bounds, type Position } from '../model/geometry';
import { MINUTE_MS } from '../time/durations';
import { heatDetectionSchema, officialFireSchema, weatherAlertSchema } from './liveFireItems';

export const FEED_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
export const FEED_RETRY_INTERVAL_MS = MINUTE_MS;

const ERROR_STATUSES = { subscription_required: 402, rate_limited: 429, provider_failed: 502 };

export interface FeedResponse<Item> {
  items: Item[];
  /** The time since the provider was read. Unlike a timestamp, it holds on a device with a wrong clock. */
  ageMs: number;
}

interface FeedGrid {
  /** Positions are rounded to this grid, so that nearby devices share one cached copy. */
  cellsPerDegree: number;
  /** How far from its grid point a copy applies. */
  radiusDeg: number;
}

export interface LiveFeed<Item> extends FeedGrid {
  endpoint: Endpoint<{ position: Position }, FeedResponse<Item>, keyof typeof ERROR_STATUSES>;
}

function defineFeed<Item>(
  name: string,
  itemSchema: v.GenericSchema<unknown, Item>,
  grid: FeedGrid,
): LiveFeed<Item> {
  return {
    ...grid,
    endpoint: {
      path: `/live-fire/${name}`,
      requestSchema: v.object({ position: positionSchema }),
      responseSchema: v.object({ items: v.array(itemSchema), ageMs: v.number() }),
      errorStatuses: ERROR_STATUSES,
    },
  };
}

export const OVERLAY_GRID: FeedGrid = { cellsPerDegree: 1, radiusDeg: 1 };

export const fireFeed = defineFeed('fires', officialFireSchema, OVERLAY_GRID);
export const heatFeed = defineFeed('heat', heatDetectionSchema, OVERLAY_GRID);
export const weatherAlertFeed = defineFeed('weather-alerts', weatherAlertSchema, {
  cellsPerDegree: 100,
  radiusDeg: 0.25,
});

export function snapToGrid({ cellsPerDegree }: FeedGrid, [lon, lat]: Position): Position {
  const snapDegrees = (degrees: number): number =>
    Math.round(degrees * cellsPerDegree) / cellsPerDegree;
  return [snapDegrees(lon), snapDegrees(lat)];
}

export function getCoverage({ radiusDeg }: FeedGrid, [lon, lat]: Position): Bounds {
  return [
    Math.max(-180, lon - radiusDeg),
    Math.max(-90, lat - radiusDeg),
    Math.min(180, lon + radiusDeg),
    Math.min(90, lat + radiusDeg),
  ];
}
