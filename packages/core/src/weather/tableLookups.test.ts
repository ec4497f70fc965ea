import { expect, test } from 'vitest';
import { buildWeatherInput } from '../testing/weatherFactories';
import {
  findIgnitionPercent,
  findMoistureCorrectionPercent,
  findReferenceMoisturePercent,
} from './tableLookups';

// Each pair of cases lies on the two sides of a boundary between rows, columns or tables.

test.each([
  [69, 5, 2],
  [70, 5, 1],
  [85, 19, 2],
  [85, 20, 3],
  [109, 100, 13],
  [110, 100, 12],
])('%d °F at humidity %d gives reference moisture %d', (dryBulbF, humidityPercent, expected) => {
  expect(findReferenceMoisturePercent(dryBulbF, humidityPercent)).toBe(expected);
});

test.each([
  [{ slopePercent: 30 }, 1],
  [{ slopePercent: 31 }, 3],
  [{ month: 7 }, 1],
  [{ month: 8 }, 3],
  [{ slopePercent: 0, hour: 15 }, 1],
  [{ slopePercent: 0, hour: 16 }, 2],
])('a north slope with %j is corrected by %d', (overrides, expected) => {
  const site = buildWeatherInput({ aspect: 'N', ...overrides });
  expect(findMoistureCorrectionPercent(site)).toBe(expected);
});

test.each([
  [79, 3, 80],
  [80, 3, 90],
  [80, 17, 10],
  [80, 18, undefined],
])('%d °F at moisture %d gives ignition %s', (dryBulbF, fuelMoisturePercent, expected) => {
  expect(findIgnitionPercent(dryBulbF, fuelMoisturePercent, 'unshaded')).toBe(expected);
});
