import { expect, test } from 'vitest';
import { formatAge, formatDuration } from './formatDuration';

test.each([
  [-2000, '0 s'],
  [59_999, '59 s'],
  [180_000, '3 min'],
  [3_600_000, '1 h'],
  [4_320_000, '1 h 12 min'],
  [200_000_000, '2 d'],
])('formats a duration of %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [59_000, 'just now'],
  [60_000, '1 min ago'],
])('formats an age of %i ms as "%s"', (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});
