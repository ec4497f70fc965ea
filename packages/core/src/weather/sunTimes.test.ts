import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/durations';
import { getSunTimes } from './sunTimes';

test('at the equinox on the equator, the sun is up from about 0600 to 1800 solar time', () => {
  const solarMidnightMs = Date.UTC(2026, 2, 20, 8);
  const sunTimes = getSunTimes([-120, 0], solarMidnightMs + 20 * HOUR_MS);
  const hours = Object.values(sunTimes ?? {}).map((timeMs) => (timeMs - solarMidnightMs) / HOUR_MS);
  expect(hours).toEqual([expect.closeTo(6, 0), expect.closeTo(18, 0)]);
});

test('there are no times in the Arctic summer', () => {
  expect(getSunTimes([-156.8, 71.3], Date.UTC(2026, 5, 21))).toBeNull();
});
