import fc from 'fast-check';
import { expect, test } from 'vitest';
import { containsPosition, getNearestPoint } from '../geo/nearestPoint';
import { getDistanceM } from '../geo/sphere';
import type { Geometry, Position } from '../model/geometry';
import { buildPoint } from '../testing/factories';
import { getOffsetPosition } from '../testing/locationFactories';
import { isPositionNear } from './proximity';

const offsetM = fc.integer({ min: -3000, max: 3000 });
const position = fc.tuple(offsetM, offsetM).map((offsets) => getOffsetPosition(...offsets));
const path = fc.array(position, { minLength: 3, maxLength: 50, size: 'max' });
const ring = path.map((positions) => [...positions, ...positions.slice(0, 1)]);
const geometry: fc.Arbitrary<Geometry> = fc.oneof(
  path.map((coordinates) => ({ type: 'MultiPoint' as const, coordinates })),
  path.map((coordinates) => ({ type: 'LineString' as const, coordinates })),
  fc
    .array(fc.array(ring, { minLength: 1, maxLength: 2 }), { minLength: 1, maxLength: 3 })
    .map((coordinates) => ({ type: 'MultiPolygon' as const, coordinates })),
);

function scanEveryVertex(shape: Geometry, origin: Position, radiusM: number): boolean {
  const distanceM = getDistanceM(origin, getNearestPoint(shape, origin));
  return containsPosition(shape, origin) || distanceM <= radiusM;
}

test('the index agrees with a scan of every vertex', () => {
  // Half a meter keeps the radius off the whole-meter distances between the generated positions.
  const radiusM = fc.integer({ min: 0, max: 300 }).map((value) => value + 0.5);

  fc.assert(
    fc.property(geometry, position, radiusM, (...input) => {
      expect(isPositionNear(...input)).toBe(scanEveryVertex(...input));
    }),
    { numRuns: 1000 },
  );
});

test('finds a point on the other side of the antimeridian', () => {
  expect(isPositionNear(buildPoint([179.9999, 52]), [-179.9999, 52], 20)).toBe(true);
});
