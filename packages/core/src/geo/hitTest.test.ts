import { expect, test } from 'vitest';
import { buildPoint, buildPolygon, buildSquareRing } from '../testing/factories';
import { findFeaturesAt } from './hitTest';

const perimeter = { geometry: buildPolygon(buildSquareRing([0, 0], 1)) };
const waypoint = { geometry: buildPoint([0.5, 0.5]) };

test('finds only the point, not the polygon that contains it', () => {
  expect(findFeaturesAt([perimeter, waypoint], [0.5, 0.5005], 100)).toEqual([waypoint]);
});

test('finds a polygon from the inside', () => {
  expect(findFeaturesAt([perimeter, waypoint], [0.2, 0.2], 100)).toEqual([perimeter]);
});

test('ranks a point above a polygon whose edge is nearer', () => {
  const edgePoint = { geometry: buildPoint([0.5, 0.0005]) };

  expect(findFeaturesAt([perimeter, edgePoint], [0.5, 0], 100)).toEqual([edgePoint, perimeter]);
});

test('ignores a point beyond the tolerance', () => {
  expect(findFeaturesAt([waypoint], [0.5, 0.5005], 50)).toEqual([]);
});
