import { expect, test } from 'vitest';
import { getDistanceM } from '../geo/sphere';
import { isClosedRing, type Position } from '../model/geometry';
import { buildDistanceRing } from './distanceRings';

const FAIRBANKS: Position = [-147.72, 64.84];

test('every vertex is at the radius on the ground, also far north', () => {
  for (const position of buildDistanceRing(FAIRBANKS, 80_000)) {
    expect(getDistanceM(FAIRBANKS, position)).toBeCloseTo(80_000, 3);
  }
});

test('the ring is closed', () => {
  expect(isClosedRing(buildDistanceRing(FAIRBANKS, 400))).toBe(true);
});

test('stays continuous across the antimeridian', () => {
  const longitudes = buildDistanceRing([179.99, 52], 5000).map(([lon]) => lon);

  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(1);
});
