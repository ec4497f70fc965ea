import { expect, test } from 'vitest';
import { parsePath } from '../editing/testing/draftFactories';
import { buildPolygon, buildSquareRing } from '../testing/factories';
import { splitIntoSimpleLoops } from './simpleLoops';

test('cuts a bow tie into two triangles', () => {
  const bowTie = buildPolygon(parsePath('0 0, 2 2, 2 0, 0 2, 0 0'));

  expect(splitIntoSimpleLoops(bowTie).coordinates).toEqual([
    [parsePath('0 0, 1 1, 0 2, 0 0')],
    [parsePath('1 1, 2 2, 2 0, 1 1')],
  ]);
});

test('returns a simple polygon itself', () => {
  const square = buildPolygon(buildSquareRing([0, 0], 1));

  expect(splitIntoSimpleLoops(square)).toBe(square);
});
