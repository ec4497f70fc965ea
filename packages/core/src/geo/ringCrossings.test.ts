import { expect, test } from 'vitest';
import type { Position } from '../model/geometry';
import { buildSquareRing } from '../testing/factories';
import { findRingCrossings } from './ringCrossings';
import { getDestination } from './sphere';

/** Connects every `step`th of `vertexCount` points on a circle, crossing `step - 1` times a vertex. */
function buildStarRing(vertexCount: number, step: number, center: Position = [-119, 37]) {
  return Array.from({ length: vertexCount + 1 }, (_, index) =>
    getDestination(center, (((index * step) % vertexCount) * 360) / vertexCount, 1000),
  );
}

test('finds no crossing in a circle of 10,000 vertices', () => {
  expect(findRingCrossings([buildStarRing(10_000, 1)])).toEqual({
    latitudes: [],
    isConclusive: true,
  });
});

test('finds every crossing of a star polygon', () => {
  expect(findRingCrossings([buildStarRing(101, 4)]).latitudes).toHaveLength(303);
});

test('finds the crossings of a ring on the antimeridian', () => {
  expect(findRingCrossings([buildStarRing(5, 2, [180, 52])]).latitudes).toHaveLength(5);
});

test('returns the latitudes at which two rings cross', () => {
  const { latitudes } = findRingCrossings([buildSquareRing([0, 0], 2), buildSquareRing([1, 1], 2)]);

  expect(latitudes.sort()).toEqual([1, 2]);
});

test('stops searching a ring with millions of crossings', () => {
  expect(findRingCrossings([buildStarRing(5001, 2500)]).isConclusive).toBe(false);
});
