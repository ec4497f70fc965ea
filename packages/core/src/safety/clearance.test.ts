import { expect, test } from 'vitest';
import type { Geometry } from '../model/geometry';
import { buildPolygon } from '../testing/factories';
import { getOffsetPosition } from '../testing/locationFactories';
import { buildRectangleRing } from '../testing/rectangleRing';
import { findMaxClearancePosition, getClearanceM } from './clearance';

function getMaxClearanceM(geometry: Geometry) {
  const position = findMaxClearancePosition(geometry);
  return position && getClearanceM(geometry, position);
}

test('a long, narrow polygon clears half its width', () => {
  expect(getMaxClearanceM(buildPolygon(buildRectangleRing(1000, 40)))).toBeCloseTo(20, 0);
});

test('a hole reduces the clearance', () => {
  const polygon = buildPolygon(buildRectangleRing(200, 200), buildRectangleRing(100, 100));
  expect(getMaxClearanceM(polygon)).toBeCloseTo(29.3, 0);
});

test('a multipolygon is measured in its widest part', () => {
  const coordinates = [[buildRectangleRing(40, 1000)], [buildRectangleRing(100, 100, 500)]];
  expect(getMaxClearanceM({ type: 'MultiPolygon', coordinates })).toBeCloseTo(50, 0);
});

test('a position outside the polygon has no clearance', () => {
  expect(getClearanceM(buildPolygon(buildRectangleRing(100, 100)), getOffsetPosition(500))).toBe(0);
});
