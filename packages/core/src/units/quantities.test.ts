import { expect, test } from 'vitest';
import {
  formatCount,
  formatQuantity,
  getAreaQuantity,
  getChainsQuantity,
  getDistanceQuantity,
} from './quantities';

test.each([
  [500, 'us', '1,640 ft'],
  [1448.4, 'us', '0.9 mi'],
  [500, 'metric', '500 m'],
  [12_340, 'metric', '12.3 km'],
] as const)('formats %d m in %s units as "%s"', (distanceM, unitSystem, expectedText) => {
  expect(formatQuantity(getDistanceQuantity(distanceM, unitSystem))).toBe(expectedText);
});

test.each([
  [1_542_968_358, 'us', '381,276 ac'],
  [1012, 'us', '0.25 ac'],
  [25_000, 'metric', '2.5 ha'],
] as const)('formats %d m² in %s units as "%s"', (areaM2, unitSystem, expectedText) => {
  expect(formatQuantity(getAreaQuantity(areaM2, unitSystem))).toBe(expectedText);
});

test('a mile is 80 chains', () => {
  expect(formatQuantity(getChainsQuantity(1609.344))).toBe('80 ch');
});

test.each([
  [1, '1 feature'],
  [1200, '1,200 features'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'feature')).toBe(expectedText);
});
