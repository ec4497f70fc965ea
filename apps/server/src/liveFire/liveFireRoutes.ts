import {
  fireFeed,
  getCoverage,
  heatFeed,
  weatherAlertFeed,
  type LiveFeed,
} from '@wildland/core/liveFire/liveFeeds';
import type { Bounds } from '@wildland/core/model/geometry';
import { createFailure } from '@wildland/core/result';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wildland/core/time/durations';
import { readCapabilities } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { scheduleJob } from '../db/scheduleJob';
import { createRateLimiter } from '../http/rateLimiter';
import { registerEndpoint, registerPublicEndpoint } from '../http/registerEndpoint';
import { FeedCache } from './FeedCache';

const UNUSED_COPY_RETENTION_MS = 3 * DAY_MS;
const USER_LIMIT = { maxAttemptCount: 60, windowMs: 5 * MINUTE_MS };
// A whole fire camp can share one IP address.
const IP_LIMIT = { maxAttemptCount: 2000, windowMs: 5 * MINUTE_MS };

function registerOverlayFeed<Item>(
  context: ServerContext,
  feed: LiveFeed<Item>,
  fetchItems: (bounds: Bounds) => Promise<Item[]>,
): void {
  const cache = new FeedCache(context, feed, (point) => fetchItems(getCoverage(feed, point)));
  const limiter = createRateLimiter(context.pool, { ...USER_LIMIT, name: feed.endpoint.path });
  registerEndpoint(context, feed.endpoint, async ({ body, session }) => {
    const { canUseOverlays } = await readCapabilities(context, session.userId);
    if (!canUseOverlays) return createFailure('subscription_required');
    if (!(await limiter.consumeAttempt(session.userId))) return createFailure('rate_limited');
    return cache.readCopy(body.position);
  });
}

/** Weather alerts are a safety function, so they need no account. */
function registerWeatherAlertFeed(context: ServerContext): void {
  const { endpoint } = weatherAlertFeed;
  const cache = new FeedCache(
    context,
    weatherAlertFeed,
    context.liveFireUpstream.fetchWeatherAlerts,
  );
  const limiter = createRateLimiter(context.pool, { ...IP_LIMIT, name: endpoint.path });
  registerPublicEndpoint(context, endpoint, async ({ body, ipAddress }) => {
    if (!(await limiter.consumeAttempt(ipAddress))) return createFailure('rate_limited');
    return cache.readCopy(body.position);
  });
}

export function registerLiveFireRoutes(context: ServerContext): void {
  const { db, clock, liveFireUpstream } = context;
  registerOverlayFeed(context, fireFeed, liveFireUpstream.fetchFires);
  registerOverlayFeed(context, heatFeed, liveFireUpstream.fetchHeatDetections);
  registerWeatherAlertFeed(context);
  scheduleJob(context, {
    name: 'purge-feed-copies',
    intervalMs: HOUR_MS,
    run: () =>
      db
        .deleteFrom('feedCopies')
        .where('refreshAt', '<', new Date(clock.getTimeMs() - UNUSED_COPY_RETENTION_MS))
        .execute(),
  });
}
