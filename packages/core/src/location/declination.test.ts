import { expect, test } from 'vitest';
import {
  convertMagneticToTrue,
  convertTrueToMagnetic,
  formatDeclination,
  getDeclinationDeg,
} from './declination';

// Expected values: the WMM2025 test values that NOAA NCEI publishes, at sea level.
test.each([
  { date: '2025-01-01T00:00Z', lat: 80, lon: 0, expectedDeg: 1.28 },
  { date: '2025-01-01T00:00Z', lat: 0, lon: 120, expectedDeg: -0.16 },
  { date: '2025-01-01T00:00Z', lat: -80, lon: -120, expectedDeg: 68.78 },
  { date: '2027-07-02T12:00Z', lat: 80, lon: 0, expectedDeg: 2.59 },
])('declination at $lat, $lon on $date is $expectedDeg°', ({ date, lat, lon, expectedDeg }) => {
  expect(getDeclinationDeg([lon, lat], Date.parse(date))).toBeCloseTo(expectedDeg, 2);
});

test('subtracts an east declination from a true bearing, wrapping through north', () => {
  expect(convertTrueToMagnetic(5, 12)).toBe(353);
});

test('adds an east declination to a magnetic bearing, wrapping through north', () => {
  expect(convertMagneticToTrue(353, 12)).toBe(5);
});

test.each([
  [12.34, '12.3° E'],
  [-8, '8.0° W'],
])('formats a declination of %d as %s', (declinationDeg, expected) => {
  expect(formatDeclination(declinationDeg)).toBe(expected);
});
