import { expect, test } from 'vitest';
import { getNearestPoint } from '../geo/nearestPoint';
import { getDistanceM } from '../geo/sphere';
import {
  buildFeature,
  buildLine,
  buildPoint,
  buildPolygon,
  buildSquareRing,
} from '../testing/factories';
import { getOffsetPosition, ORIGIN } from '../testing/locationFactories';
import { buildZoneOutline } from './zoneOutline';

const OUTER_RING = buildSquareRing(ORIGIN, 0.03);
const HOLE = buildSquareRing(getOffsetPosition(500, 500), 0.01);

test.each([
  ['a waypoint', buildPoint(ORIGIN), 1],
  ['a line', buildLine(ORIGIN, getOffsetPosition(900), getOffsetPosition(900, 700)), 1],
  ['a polygon with a hole', buildPolygon(OUTER_RING, HOLE), 2],
  ['a polygon smaller than the tolerance', buildPolygon(buildSquareRing(ORIGIN, 0.00001)), 1],
])('outlines %s at the alert radius', (_kind, geometry, expectedRingCount) => {
  const rings = buildZoneOutline({ ...buildFeature({ geometry }), alertRadiusM: 100 });

  expect(rings).toHaveLength(expectedRingCount);
  for (const vertex of rings.flat()) {
    expect(getDistanceM(vertex, getNearestPoint(geometry, vertex))).toBeCloseTo(100, 0);
  }
});
