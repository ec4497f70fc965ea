import { buildElevationTile } from '@wildland/core/testing/elevationTiles';
import sharp from 'sharp';
import { assert, expect, test, vi } from 'vitest';
import { buildImage, startLocalProvider, type ProviderHandler } from './testing/localProvider';
import { TILE_MAX_AGE_MS } from './TileCache';
import type { TileResult } from './upstream/TileUpstream';

const TILE = { z: 14, x: 2752, y: 6335 };
const TRANSPARENT = [0, 0, 0, 0];
const GREEN = [0, 128, 0, 255];

async function readFirstPixel(result: TileResult) {
  assert(result.ok);
  return [...(await sharp(result.value).ensureAlpha().raw().toBuffer()).subarray(0, 4)];
}

test('equal requests share one upstream request', async () => {
  const { tileService, requestedUrls } = await startLocalProvider(() => buildImage());

  await Promise.all(Array.from({ length: 20 }, () => tileService.getTile('national-map', TILE)));

  expect(requestedUrls).toHaveLength(1);
});

test('serves a later request from the cache', async () => {
  const { tileService, requestedUrls } = await startLocalProvider(() => buildImage());
  await tileService.getTile('national-map', TILE);

  const result = await tileService.getTile('national-map', TILE);

  expect(await readFirstPixel(result)).toEqual(GREEN);
  expect(requestedUrls).toHaveLength(1);
});

test('replaces an expired tile', async () => {
  const handleRequest = vi.fn(() => buildImage('green')).mockReturnValueOnce(buildImage('blue'));
  const { tileService, clock } = await startLocalProvider(handleRequest);
  await tileService.getTile('national-map', TILE);
  await clock.advanceTime(TILE_MAX_AGE_MS);

  const result = await tileService.getTile('national-map', TILE);

  expect(await readFirstPixel(result)).toEqual(GREEN);
});

test.each([503, 404])('serves an expired tile when the provider answers %i', async (status) => {
  const handleRequest = vi.fn<ProviderHandler>((_url, reply) => reply.code(status).send());
  const { tileService, clock } = await startLocalProvider(
    handleRequest.mockReturnValueOnce(buildImage()),
  );
  await tileService.getTile('national-map', TILE);
  await clock.advanceTime(TILE_MAX_AGE_MS);

  const result = await tileService.getTile('national-map', TILE);

  expect(await readFirstPixel(result)).toEqual(GREEN);
});

test('neither serves nor caches an error inside status 200', async () => {
  const handleRequest = vi.fn<ProviderHandler>(() => buildImage());
  const { tileService } = await startLocalProvider(
    handleRequest.mockReturnValueOnce({ error: { code: 500 } }),
  );

  expect(await tileService.getTile('national-map', TILE)).toMatchObject({ error: 'unavailable' });
  expect(await readFirstPixel(await tileService.getTile('national-map', TILE))).toEqual(GREEN);
});

test('public land is transparent where the provider has no tile', async () => {
  const { tileService } = await startLocalProvider((_url, reply) => reply.code(404).send());

  expect(await readFirstPixel(await tileService.getTile('public-land', TILE))).toEqual(TRANSPARENT);
});

test('private land is what only the map of all land draws', async () => {
  const { tileService } = await startLocalProvider((url) =>
    buildImage(url.includes('without_PriUnk') ? 'transparent' : 'white'),
  );

  const [, , , alpha] = await readFirstPixel(await tileService.getTile('private-land', TILE));

  expect(alpha).toBe(255);
});

test('private land leaves out public land', async () => {
  const { tileService } = await startLocalProvider(() => buildImage('green'));

  expect(await readFirstPixel(await tileService.getTile('private-land', TILE))).toEqual(
    TRANSPARENT,
  );
});

test('does not show land as private while the public land service is down', async () => {
  const { tileService } = await startLocalProvider((url, reply) =>
    url.includes('without_PriUnk') ? reply.code(500).send() : buildImage(),
  );

  expect(await tileService.getTile('private-land', TILE)).toMatchObject({ error: 'unavailable' });
});

function serveOneElevationTile(statusOfOthers: number): ProviderHandler {
  return (url, reply) =>
    url.endsWith('/14/2752/6335.png')
      ? buildElevationTile(TILE, () => 2000)
      : reply.code(statusOfOthers).send();
}

test('draws no cliff where the elevation data ends', async () => {
  const { tileService } = await startLocalProvider(serveOneElevationTile(404));

  expect(await readFirstPixel(await tileService.getTile('slope', TILE))).toEqual(TRANSPARENT);
});

test('derives no tile while a neighboring elevation tile fails to load', async () => {
  const { tileService } = await startLocalProvider(serveOneElevationTile(503));

  expect(await tileService.getTile('slope', TILE)).toMatchObject({ error: 'unavailable' });
});

test('derives no tile from elevation tiles of another size', async () => {
  const { tileService } = await startLocalProvider(async () =>
    sharp(await buildImage())
      .resize(512)
      .toBuffer(),
  );

  expect(await tileService.getTile('slope', TILE)).toMatchObject({ error: 'unavailable' });
});
