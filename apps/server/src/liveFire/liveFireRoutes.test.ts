import { heatFeed, weatherAlertFeed } from '@wildland/core/liveFire/liveFeeds';
import type { Position } from '@wildland/core/model/geometry';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { setUpTestServer, type TestUser } from '../testing/TestServer';

const DETECTION = { position: [-120.1, 38.1], detectedAt: 1000 };

const fetchHeatDetections = vi.fn();
const server = setUpTestServer({
  liveFireUpstream: {
    fetchHeatDetections,
    fetchFires: async () => [],
    fetchWeatherAlerts: async () => [],
  },
});
let user: TestUser;

beforeAll(async () => {
  user = await server.createUser();
});

beforeEach(async () => {
  fetchHeatDetections.mockReset().mockResolvedValue([DETECTION]);
  await server.db.deleteFrom('feedCopies').execute();
});

function requestHeat(position: Position = [-120, 38], requester = user) {
  return server.postRequest(requester, heatFeed.endpoint, { position });
}

test('nearby devices share one request to the provider', async () => {
  const responses = await Promise.all([requestHeat([-120.2, 38.1]), requestHeat([-119.9, 37.8])]);

  expect(responses.map(({ body }) => body.items)).toEqual([[DETECTION], [DETECTION]]);
  expect(fetchHeatDetections.mock.calls).toEqual([[[-121, 37, -119, 39]]]);
});

test('a failed refresh serves the last good copy with its age', async () => {
  await requestHeat();
  await server.clock.advanceTime(6 * MINUTE_MS);
  fetchHeatDetections.mockRejectedValue(new Error('Quota exhausted'));

  expect((await requestHeat()).body).toEqual({ items: [DETECTION], ageMs: 6 * MINUTE_MS });
  expect(fetchHeatDetections).toHaveBeenCalledTimes(2);
});

test('a failure with no copy is an error, not an empty list', async () => {
  fetchHeatDetections.mockRejectedValue(new Error('Quota exhausted'));

  expect(await requestHeat()).toEqual({ status: 502, body: { code: 'provider_failed' } });
});

test('a provider that failed is asked again only after a minute', async () => {
  fetchHeatDetections.mockRejectedValueOnce(new Error('Quota exhausted'));
  await requestHeat();

  expect((await requestHeat()).status).toBe(502);
  await server.clock.advanceTime(MINUTE_MS);
  expect((await requestHeat()).status).toBe(200);
});

test('overlays need a subscription', async () => {
  const freeUser = await server.createUser({ entitlementStatus: 'none' });

  expect((await requestHeat([-120, 38], freeUser)).status).toBe(402);
});

test('weather alerts need no account', async () => {
  const response = await server.postRequest(null, weatherAlertFeed.endpoint, {
    position: [-120, 38],
  });

  expect(response.status).toBe(200);
});
