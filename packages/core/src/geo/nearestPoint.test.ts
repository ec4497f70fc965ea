import { expect, test } from 'vitest';
import { buildLine, buildPolygon, buildSquareRing } from '../testing/factories';
import { containsPosition, getNearestPoint } from './nearestPoint';

const line = buildLine([0, 0], [2, 0]);
const polygonWithHole = buildPolygon(buildSquareRing([0, 0], 3), buildSquareRing([1, 1], 1));

test('the nearest point can lie between two vertices', () => {
  expect(getNearestPoint(line, [1, 0.5])).toEqual([expect.closeTo(1), expect.closeTo(0)]);
});

test('the nearest point beyond the end of a line is its last vertex', () => {
  expect(getNearestPoint(line, [3, 0.5])).toEqual([expect.closeTo(2), expect.closeTo(0)]);
});

test('a polygon contains a position between its outer ring and its hole', () => {
  expect(containsPosition(polygonWithHole, [0.5, 1.5])).toBe(true);
});

test('a polygon contains a position that its outline circles twice', () => {
  const ring = buildSquareRing([0, 0], 3);

  expect(containsPosition(buildPolygon([...ring, ...ring]), [1.5, 1.5])).toBe(true);
});

test('a polygon does not contain a position in its hole', () => {
  expect(containsPosition(polygonWithHole, [1.5, 1.5])).toBe(false);
});
