import { expect, test } from 'vitest';
import { buildPoint, buildPolygon, buildSquareRing } from '../testing/factories';
import { findFeaturesAt } from './hitTest';

const perimeter = { geometry: buildPolygon(buildSquareRing([0, 0], 1)) };
const waypoint = { geometry: buildPoint([0.5, 0.5]) };

test('ranks a point above the polygon that contains it', () => {
  expect(findFeaturesAt([perimeter, waypoint], [0.5, 0.5005], 100)).toEqual([waypoint, perimeter]);
});

test('ignores a point beyond the tolerance', () => {
  expect(findFeaturesAt([waypoint], [0.5, 0.5005], 50)).toEqual([]);
});
