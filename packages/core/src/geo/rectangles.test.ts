import { expect, test } from 'vitest';
import type { Bounds } from '../model/geometry';
import {
  containsPoint,
  expandBounds,
  getBoundsSizeM,
  getSearchBounds,
  subtractBounds,
} from './rectangles';
import { getDestination } from './sphere';

const WEST_HALF: Bounds = [0, 0, 5, 10];
const EAST_HALF: Bounds = [5, 0, 10, 10];

test('two adjacent rectangles together cover one that spans both', () => {
  expect(subtractBounds([2, 2, 8, 8], [WEST_HALF, EAST_HALF])).toEqual([]);
});

test('leaves the part that sticks out', () => {
  expect(subtractBounds([2, 2, 8, 8], [WEST_HALF])).toEqual([[5, 2, 8, 8]]);
});

test('leaves four parts around a hole', () => {
  expect(subtractBounds([0, 0, 3, 3], [[1, 1, 2, 2]])).toEqual([
    [0, 0, 1, 3],
    [2, 0, 3, 3],
    [1, 0, 2, 1],
    [1, 2, 2, 3],
  ]);
});

test('keeps a point that lies outside', () => {
  expect(subtractBounds([7, 7, 7, 7], [WEST_HALF])).toEqual([[7, 7, 7, 7]]);
});

test('expands a point into a square on the ground', () => {
  const size = getBoundsSizeM(expandBounds([-147, 65, -147, 65], 1000));

  expect(size).toEqual({ widthM: expect.closeTo(2000, -1), heightM: expect.closeTo(2000) });
});

test('stops expanding at the antimeridian', () => {
  expect(expandBounds([179.999, 52, 179.999, 52], 1000)[2]).toBe(180);
});

test('expands tall bounds by the whole margin at their poleward edge', () => {
  const position = getDestination([0, 70], 90, 999);

  expect(containsPoint(expandBounds([0, 40, 0, 70], 1000), position)).toBe(true);
});

test('search bounds reach across the antimeridian', () => {
  const bounds = getSearchBounds([179.999, 52, 179.999, 52], 1000);

  expect(containsPoint(bounds, [-179.999, 52])).toBe(true);
});
