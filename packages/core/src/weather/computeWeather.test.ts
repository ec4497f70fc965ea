import { expect, test } from 'vitest';
import { buildWeatherInput } from '../testing/weatherFactories';
import { computeWeather } from './computeWeather';

test('computes all four figures for an August afternoon on a south slope', () => {
  expect(computeWeather(buildWeatherInput())).toEqual({
    humidityPercent: 17,
    dewPointF: 35,
    fuelMoisturePercent: 3,
    ignitionPercent: 90,
  });
});

test.each([
  [7, 7],
  [8, 6],
  [19, 6],
  [20, 7],
])('at hour %d, reference moisture 2 becomes %d', (hour, expectedPercent) => {
  expect(computeWeather(buildWeatherInput({ hour })).fuelMoisturePercent).toBe(expectedPercent);
});

test('needs no aspect or slope at night', () => {
  const input = buildWeatherInput({ hour: 23, aspect: null, slopePercent: null });
  expect(computeWeather(input).ignitionPercent).toBe(50);
});

test.each([
  ['missingReadings', { wetBulbF: null }],
  ['missingElevation', { elevationFt: null }],
  ['missingTerrain', { aspect: null }],
  ['elevationAboveTable', { elevationFt: 11_001 }],
  ['wetBulbAboveDryBulb', { wetBulbF: 86 }],
  ['wetBulbTooLow', { wetBulbF: 40 }],
  ['temperatureBelowMoistureTable', { dryBulbF: 9, wetBulbF: 8 }],
  ['temperatureBelowIgnitionTable', { dryBulbF: 29, wetBulbF: 25 }],
  ['moistureBelowIgnitionTable', { dryBulbF: 100, wetBulbF: 56, month: 7, slopePercent: 0 }],
  ['moistureAboveIgnitionTable', { dryBulbF: 50, wetBulbF: 50, hour: 2 }],
])('reports %s and no probability of ignition', (expectedProblem, overrides) => {
  const { problem, ignitionPercent } = computeWeather(buildWeatherInput(overrides));
  expect([problem, ignitionPercent]).toEqual([expectedProblem, undefined]);
});
