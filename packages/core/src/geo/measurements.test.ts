import { expect, test } from 'vitest';
import type { Position } from '../model/geometry';
import { buildLine, buildPolygon, buildSquareRing } from '../testing/factories';
import { getAreaM2, getLengthM, isSelfIntersecting } from './measurements';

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

/** A polygon whose vertices are given in units of 0.01°. */
function buildGridPolygon(...vertices: Position[]) {
  return buildPolygon([...vertices, ...vertices.slice(0, 1)].map(([x, y]) => [x / 100, y / 100]));
}

const SELF_INTERSECTING_CASES = [
  {
    name: 'a bow tie',
    polygon: buildGridPolygon([0, 0], [1, 1], [1, 0], [0, 1]),
    squareCount: 0.5,
  },
  {
    name: 'a bow tie that crosses at a vertex',
    polygon: buildGridPolygon([0, 0], [1, 1], [2, 2], [2, 0], [1, 1], [0, 2]),
    squareCount: 2,
  },
  {
    name: 'a ring with an inner loop',
    polygon: buildGridPolygon([0, 0], [2, 0], [2, 2], [1, 2], [1, 1], [3, 1], [3, 3], [0, 3]),
    squareCount: 8,
  },
  {
    name: 'a ring that is traced twice',
    polygon: buildPolygon([...squareRing, ...squareRing]),
    squareCount: 1,
  },
  {
    name: 'a hole that crosses its outer ring',
    polygon: buildPolygon(squareRing, buildSquareRing([0.005, 0.005], 0.01)),
    squareCount: 0.75,
  },
];

test.each(SELF_INTERSECTING_CASES)(
  'computes the enclosed area of $name',
  ({ polygon, squareCount }) => {
    expect(getAreaM2(polygon) / SQUARE_AREA_M2).toBeCloseTo(squareCount, 5);
  },
);

test.each(SELF_INTERSECTING_CASES)('reports $name as self-intersecting', ({ polygon }) => {
  expect(isSelfIntersecting(polygon)).toBe(true);
});

test('a repeated vertex is not a self-intersection', () => {
  expect(isSelfIntersecting(buildGridPolygon([0, 0], [1, 0], [1, 0], [1, 1]))).toBe(false);
});

test('a hole that touches its outer ring is not a self-intersection', () => {
  const [hole = []] = buildGridPolygon([0, 0], [0.5, 0.2], [0.2, 0.5]).coordinates;

  expect(isSelfIntersecting(buildPolygon(squareRing, hole))).toBe(false);
});
