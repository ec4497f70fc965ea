import { setTimeout } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { assert, expect, test } from 'vitest';
import { buildImage, startLocalProvider, type ProviderHandler } from '../testing/localProvider';
import { MAX_CONCURRENT_REQUESTS_PER_HOST } from './httpTileUpstream';

const TILE = { z: 14, x: 2752, y: 6335 };
const UNAVAILABLE = { ok: false, error: 'unavailable' };
const ARCGIS_ERROR = { error: { code: 499, message: 'Token Required', details: [] } };

test.each([
  ['national-map', '/USGSTopo/MapServer/tile/14/6335/2752'],
  ['usgs-imagery', '/USGSImageryOnly/MapServer/tile/14/6335/2752'],
  ['usgs-imagery-topo', '/USGSImageryTopo/MapServer/tile/14/6335/2752'],
  ['public-land', '/BLM_Natl_SMA_Cached_without_PriUnk/MapServer/tile/14/6335/2752'],
  ['all-land', '/BLM_Natl_SMA_Cached_with_PriUnk/MapServer/tile/14/6335/2752'],
  ['forest-service', '/VectorTileServer/tile/14/6335/2752.pbf'],
  ['elevation', '/terrarium/14/2752/6335.png'],
] as const)('requests %s at %s', async (providerId, expectedPath) => {
  const { upstream, requestedUrls } = await startLocalProvider(() => buildImage());

  await upstream.fetchTile(providerId, TILE);

  expect(requestedUrls).toEqual([expect.stringContaining(expectedPath)]);
});

test('asks the Toporama WMS for the tile’s bounding box in meters', async () => {
  const { upstream, requestedUrls } = await startLocalProvider(() => buildImage());

  await upstream.fetchTile('canada-toporama', { z: 2, x: 0, y: 1 });

  expect(requestedUrls[0]).toContain('BBOX=-20037508.34,0.00,-10018754.17,10018754.17');
});

test('decompresses a vector tile', async () => {
  const bytes = Uint8Array.of(0x1a, 0);
  const { upstream } = await startLocalProvider((_url, reply) =>
    reply.header('content-encoding', 'gzip').send(gzipSync(bytes)),
  );

  expect(await upstream.fetchTile('forest-service', TILE)).toEqual({ ok: true, value: bytes });
});

test('reports a 404 page as a missing tile', async () => {
  const { upstream } = await startLocalProvider((_url, reply) => reply.code(404).send('<html>'));

  expect(await upstream.fetchTile('national-map', TILE)).toEqual({ ok: false, error: 'not_found' });
});

test.each<[string, ProviderHandler]>([
  ['an ArcGIS error with status 200', () => ARCGIS_ERROR],
  [
    'a WMS exception labeled as an image',
    (_url, reply) => reply.type('image/png').send('<ServiceExceptionReport/>'),
  ],
  ['an empty body', () => ''],
  ['a truncated image', async () => (await buildImage()).subarray(0, 100)],
  ['a rate limit', async (_url, reply) => reply.code(429).send(await buildImage())],
  ['a dropped connection', (_url, reply) => reply.hijack().raw.destroy()],
])('reports %s as unavailable', async (_description, handleRequest) => {
  const { upstream } = await startLocalProvider(handleRequest);

  expect(await upstream.fetchTile('national-map', TILE)).toEqual(UNAVAILABLE);
});

test('rejects an ArcGIS error in place of a vector tile', async () => {
  const { upstream } = await startLocalProvider(() => ARCGIS_ERROR);

  expect(await upstream.fetchTile('forest-service', TILE)).toEqual(UNAVAILABLE);
});

test('times out on a provider that never responds', async () => {
  const { upstream } = await startLocalProvider(() => new Promise(() => {}), 50);

  expect(await upstream.fetchTile('national-map', TILE)).toEqual(UNAVAILABLE);
});

test('limits the requests in flight to one host', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;
  const { upstream } = await startLocalProvider(async () => {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    await setTimeout(50);
    activeCount--;
    return '';
  });

  await Promise.all(
    Array.from({ length: 60 }, (_, x) => upstream.fetchTile('elevation', { ...TILE, x })),
  );

  expect(maxActiveCount).toBeLessThanOrEqual(MAX_CONCURRENT_REQUESTS_PER_HOST);
});

const serveForestServiceStyle: ProviderHandler = (url) => {
  if (url.endsWith('/sprites/sprite@2x.png')) return buildImage();
  if (url.endsWith('/sprites/sprite@2x.json')) {
    return { Campground: { x: 10, y: 20, width: 30, height: 40, pixelRatio: 2 } };
  }
  const layer = { type: 'symbol', source: 'esri', 'source-layer': 'Sites' };
  return {
    version: 8,
    glyphs: '../fonts/{fontstack}/{range}.pbf',
    sprite: '../sprites/sprite',
    sources: { esri: { type: 'vector', url: '../../' } },
    layers: [
      { id: 'background', type: 'background' },
      { ...layer, id: 'invalid', layout: { 'text-sparkle': true } },
      { ...layer, id: 'hidden', layout: { visibility: 'none' } },
      { ...layer, id: 'sites', filter: ['==', '_symbol', 3], layout: { 'text-field': '{_name}' } },
    ],
  };
};

test('converts the valid, visible layers of the Forest Service style to expressions', async () => {
  const { upstream } = await startLocalProvider(serveForestServiceStyle);

  const style = await upstream.fetchForestServiceStyle();

  assert(style.ok);
  expect(style.value.layers).toEqual([
    {
      id: 'sites',
      type: 'symbol',
      'source-layer': 'Sites',
      filter: ['==', ['get', '_symbol'], 3],
      layout: { 'text-field': ['to-string', ['get', '_name']] },
      paint: {},
    },
  ]);
});

test('cuts the Forest Service sprite into images', async () => {
  const { upstream } = await startLocalProvider(serveForestServiceStyle);

  const style = await upstream.fetchForestServiceStyle();

  assert(style.ok);
  const [{ name, dataUrl }] = style.value.images;
  const { width, height } = await sharp(await (await fetch(dataUrl)).arrayBuffer()).metadata();
  expect({ name, width, height }).toEqual({ name: 'Campground', width: 30, height: 40 });
});

test('rejects an ArcGIS error in place of a style', async () => {
  const { upstream } = await startLocalProvider(() => ARCGIS_ERROR);

  expect(await upstream.fetchForestServiceStyle()).toEqual(UNAVAILABLE);
});
