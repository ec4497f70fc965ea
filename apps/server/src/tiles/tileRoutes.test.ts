import sharp from 'sharp';
import { expect, test } from 'vitest';
import { setUpTestServer, type TestUser } from '../testing/TestServer';

const TILE_PATH = '14/2752/6335';

const server = setUpTestServer();

function getTile(path: string, user?: TestUser) {
  const headers = user && { authorization: `Bearer ${user.token}` };
  return fetch(`${server.url}/tiles/${path}`, { headers });
}

test('serves the free base map without a session, for any cache to keep', async () => {
  const response = await getTile(`national-map/${TILE_PATH}`);

  expect(response.status).toBe(200);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(response.headers.get('cache-control')).toBe('public, max-age=604800');
});

test('renders the Terrain map at twice its drawn size', async () => {
  const response = await getTile(`terrain/${TILE_PATH}`, await server.createUser());

  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
});

test('keeps premium tiles out of shared caches', async () => {
  const response = await getTile(`usgs-imagery/${TILE_PATH}`, await server.createUser());

  expect(response.headers.get('cache-control')).toBe('private, max-age=604800');
});

test('refuses a premium layer without a session', async () => {
  const response = await getTile(`terrain/${TILE_PATH}`);

  expect(response.status).toBe(401);
});

test('refuses a premium layer after the subscription has expired', async () => {
  const user = await server.createUser({ entitlementStatus: 'expired' });

  const response = await getTile(`terrain/${TILE_PATH}`, user);

  expect(response.status).toBe(402);
  expect(await response.json()).toEqual({ code: 'subscription_required' });
});

test.each([
  ['a layer that is not in the catalog', 'constructor/1/0/0'],
  ['a commercial layer', 'mapbox-outdoors/1/0/0'],
  ['a zoom beyond the layer’s last', 'national-map/17/0/0'],
  ['a column beyond the world', 'national-map/2/4/0'],
  ['a negative row', 'national-map/2/0/-1'],
  ['a fractional column', 'national-map/2/1.5/0'],
  ['a path in place of a row', 'national-map/2/0/..%2F..%2Fsecret'],
])('refuses %s', async (_description, path) => {
  const response = await getTile(path);

  expect(response.status).toBe(400);
});
