import { expect, test, vi } from 'vitest';
import { unprojectPoint } from '../geo/mercator';
import type { Position } from '../model/geometry';
import { buildElevationTile, buildPlane } from '../testing/elevationTiles';
import { ElevationSampler, type ElevationTileLoader } from './ElevationSampler';
import { samplePointTerrain } from './pointTerrain';

const POSITION: Position = [-119.5145, 37.7369];

function createPlaneLoader(origin: Position, grades = {}) {
  return vi.fn<ElevationTileLoader>((tile) => buildElevationTile(tile, buildPlane(origin, grades)));
}

function samplePlane(position: Position, grades = {}) {
  return samplePointTerrain(new ElevationSampler(createPlaneLoader(position, grades)), position);
}

test('interpolates the elevation between pixel centers', async () => {
  const terrain = await samplePlane(POSITION, { eastGrade: 0.6, northGrade: 0.8 });

  expect(terrain?.elevationM).toBeCloseTo(2000, 1);
});

test.each([0, 37.7, 65])('a 100%% slope is 45 degrees at latitude %d', async (lat) => {
  const terrain = await samplePlane([-147.7, lat], { eastGrade: 0.6, northGrade: 0.8 });

  expect(terrain?.slopePercent).toBeCloseTo(100, 0);
  expect(terrain?.slopeDeg).toBeCloseTo(45, 1);
});

test.each([
  [{ northGrade: 0.3 }, 180],
  [{ eastGrade: 0.3 }, 270],
  [{ eastGrade: -0.3, northGrade: -0.3 }, 45],
])('ground that rises by %o faces %i degrees', async (grades, expectedAspectDeg) => {
  const terrain = await samplePlane(POSITION, grades);

  expect(terrain?.aspectDeg).toBeCloseTo(expectedAspectDeg, 0);
});

test('flat ground has no aspect', async () => {
  const terrain = await samplePlane(POSITION);

  expect(terrain?.aspectDeg).toBeNull();
});

test('reads across the corner where four tiles meet', async () => {
  const corner = unprojectPoint({ x: 2752 / 2 ** 14, y: 6335 / 2 ** 14 });

  const terrain = await samplePlane(corner, { eastGrade: 0.3, northGrade: 0.4 });

  expect(terrain?.slopePercent).toBeCloseTo(50, 0);
});

test('returns null for a corrupt tile', async () => {
  const sampler = new ElevationSampler(async () => new Uint8Array(40));

  expect(await samplePointTerrain(sampler, POSITION)).toBeNull();
});

test('loads a tile once for repeated lookups', async () => {
  const loadTile = createPlaneLoader(POSITION);
  const sampler = new ElevationSampler(loadTile);

  await samplePointTerrain(sampler, POSITION);
  await samplePointTerrain(sampler, POSITION);

  expect(loadTile).toHaveBeenCalledTimes(1);
});

test('uses a tile that was missing at an earlier lookup', async () => {
  const sampler = new ElevationSampler(createPlaneLoader(POSITION).mockResolvedValueOnce(null));

  expect(await samplePointTerrain(sampler, POSITION)).toBeNull();
  expect(await samplePointTerrain(sampler, POSITION)).not.toBeNull();
});
