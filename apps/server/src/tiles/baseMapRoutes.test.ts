import { getBaseMapUrlsEndpoint, listBaseMapsEndpoint } from '@wildland/core/api/baseMapEndpoints';
import { getForestServiceStyleEndpoint } from '@wildland/core/tiles/vectorStyle';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../testing/TestServer';

const server = setUpTestServer();

test('lists the offered base maps without a session', async () => {
  const { body } = await server.postRequest(null, listBaseMapsEndpoint, {});

  expect(body.baseMapIds).toEqual(expect.arrayContaining(['national-map', 'mapbox-outdoors']));
});

test('gives a subscriber the URL templates of hosted base maps', async () => {
  const { body } = await server.postRequest(await server.createUser(), getBaseMapUrlsEndpoint, {});

  expect(body.urlTemplates['mapbox-outdoors']).toContain('{z}/{x}/{y}');
});

test('gives a subscriber the Forest Service style', async () => {
  const { body } = await server.postRequest(
    await server.createUser(),
    getForestServiceStyleEndpoint,
    {},
  );

  expect(body.layers).toContainEqual(expect.objectContaining({ type: 'line' }));
});

test.each([getBaseMapUrlsEndpoint, getForestServiceStyleEndpoint])(
  '$path needs a subscription',
  async (endpoint) => {
    const user = await server.createUser({ entitlementStatus: 'expired' });

    const { body } = await server.postRequest<object, unknown>(user, endpoint, {});

    expect(body).toEqual({ code: 'subscription_required' });
  },
);
