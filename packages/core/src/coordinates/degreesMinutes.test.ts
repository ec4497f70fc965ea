import { expect, test } from 'vitest';
import { formatDegreesMinutes } from './degreesMinutes';

test('formats a position with hemisphere letters and three decimals', () => {
  expect(formatDegreesMinutes([-147.60437, 64.84052])).toEqual(['N 64° 50.431′', 'W 147° 36.262′']);
});

test('carries minutes that round to 60 into the degrees', () => {
  expect(formatDegreesMinutes([0, 37.9999999])[0]).toBe('N 38° 00.000′');
});
