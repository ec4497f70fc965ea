import * as v from 'valibot';
import { expect, test } from 'vitest';
import { buildSquareRing } from '../testing/factories';
import { geometrySchema } from './geometry';

function getFirstIssue(geometry: unknown) {
  return v.safeParse(geometrySchema, geometry).issues?.[0].message;
}

test('accepts a position with an elevation', () => {
  expect(v.is(geometrySchema, { type: 'Point', coordinates: [-119.5, 37.7, 2115] })).toBe(true);
});

test.each([[[181, 0]], [[0, -91]], [['1', 2]], [[1]], [[Number.NaN, 0]]])(
  'rejects the position %j',
  (coordinates) => {
    expect(getFirstIssue({ type: 'Point', coordinates })).toMatch(/Latitude must be/);
  },
);

test('rejects a line with one vertex', () => {
  const line = { type: 'LineString', coordinates: [[0, 0]] };

  expect(getFirstIssue(line)).toBe('A line needs at least 2 points.');
});

test('rejects a polygon whose ring is not closed', () => {
  const polygon = { type: 'Polygon', coordinates: [buildSquareRing([0, 0], 1).slice(0, -1)] };

  expect(getFirstIssue(polygon)).toBe('A polygon must end where it starts.');
});
