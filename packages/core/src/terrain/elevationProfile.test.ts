import { expect, test, vi } from 'vitest';
import { getDestination, METERS_PER_DEGREE } from '../geo/sphere';
import type { Geometry, Position } from '../model/geometry';
import { buildElevationTile } from '../testing/elevationTiles';
import { sampleElevationProfile } from './elevationProfile';
import { ElevationSampler, type ElevationTileLoader } from './ElevationSampler';

const ORIGIN: Position = [-119.5145, 37.7369];

/** Rises at 20% to a ridge 1,000 m north of the origin, then falls at 50% to a plain. */
function getRidgeElevationM([, lat]: Position) {
  const northM = (lat - ORIGIN[1]) * METERS_PER_DEGREE;
  return Math.max(0, Math.min(2000 + 0.2 * northM, 2200 - 0.5 * (northM - 1000)));
}

const loadRidgeTile: ElevationTileLoader = (tile) => buildElevationTile(tile, getRidgeElevationM);

function buildPath(...distancesNorthM: number[]) {
  return distancesNorthM.map((distanceM) => getDestination(ORIGIN, 0, distanceM));
}

function sampleProfile(paths: Position[][], loadTile = loadRidgeTile) {
  const geometry: Geometry = { type: 'MultiLineString', coordinates: paths };
  return sampleElevationProfile(new ElevationSampler(loadTile), geometry);
}

test('counts the climb and descent over a ridge between two vertices', async () => {
  const profile = await sampleProfile([buildPath(0, 1200)]);

  expect(profile?.climbM).toBeCloseTo(200, -1);
  expect(profile?.descentM).toBeCloseTo(100, -1);
});

test('runs from the first vertex to the last', async () => {
  const profile = await sampleProfile([buildPath(0, 7, 333, 1200)]);

  expect(profile?.start).toEqual({ distanceM: 0, elevationM: expect.closeTo(2000, 1) });
  expect(profile?.end).toEqual({
    distanceM: expect.closeTo(1200),
    elevationM: expect.closeTo(2100, 1),
  });
});

test('finds the steepest part, also downhill', async () => {
  const profile = await sampleProfile([buildPath(0, 1200)]);

  expect(profile?.steepestStep.gradePercent).toBeCloseTo(-50, 0);
  expect(profile?.steepestStep.to.distanceM).toBeGreaterThan(1000);
});

test('does not count the gap between two parts as a climb', async () => {
  const profile = await sampleProfile([buildPath(0, 100), buildPath(800, 900)]);

  expect(profile?.climbM).toBeCloseTo(40, 0);
});

test('returns null when part of the line has no tile', async () => {
  const loadTile = vi.fn(loadRidgeTile).mockResolvedValueOnce(null);

  expect(await sampleProfile([buildPath(0, 5000)], loadTile)).toBeNull();
});

test('returns null for a line without length', async () => {
  expect(await sampleProfile([[ORIGIN, ORIGIN]])).toBeNull();
});

test('loads few tiles for a 500 km line', async () => {
  const loadTile = vi.fn(loadRidgeTile);

  const profile = await sampleProfile([buildPath(0, 500_000)], loadTile);

  expect(profile?.steps).toHaveLength(2000);
  expect(loadTile.mock.calls.length).toBeLessThanOrEqual(16);
});
