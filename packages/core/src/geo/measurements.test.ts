import { expect, test } from 'vitest';
import { buildLine, buildPolygon, buildSquareRing } from '../testing/factories';
import { getAreaM2, getLengthM } from './measurements';

const SQUARE_AREA_M2 = 1_236_434;
const squareRing = buildSquareRing([0, 0], 0.01);

test('computes the area of a 0.01° square on the equator', () => {
  expect(getAreaM2(buildPolygon(squareRing))).toBeCloseTo(SQUARE_AREA_M2, 0);
});

test('area does not depend on the winding order', () => {
  expect(getAreaM2(buildPolygon([...squareRing].reverse()))).toBeCloseTo(SQUARE_AREA_M2, 0);
});

test('area excludes holes', () => {
  const polygon = buildPolygon(squareRing, buildSquareRing([0.002, 0.002], 0.005));

  expect(getAreaM2(polygon)).toBeCloseTo(SQUARE_AREA_M2 * 0.75, 0);
});

test('computes the area of a polygon that crosses the antimeridian', () => {
  const polygon = buildPolygon(buildSquareRing([179.995, 0], 0.01));

  expect(getAreaM2(polygon)).toBeCloseTo(SQUARE_AREA_M2, 0);
});

test('length excludes the gap between the parts of a multi-part line', () => {
  const coordinates = [buildLine([0, 0], [0, 1]), buildLine([5, 0], [5, 1])].map(
    (line) => line.coordinates,
  );

  expect(getLengthM({ type: 'MultiLineString', coordinates })).toBeCloseTo(222_390, 0);
});
