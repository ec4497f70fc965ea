import { expect, test } from 'vitest';
import { buildFix, getOffsetPosition, ORIGIN } from '../testing/locationFactories';
import { MINUTE_MS } from '../time/durations';
import { buildReport } from './report';
import { canPrefillLocation, findDisplacementM } from './reportLocation';

const REPORT = buildReport('report', 'medical', 0);

function buildLocation(accuracyM: number | null) {
  return { position: ORIGIN, accuracyM, timeMs: 0 };
}

test('a fix 2 minutes into a report fills in its location, even an inaccurate one', () => {
  expect(canPrefillLocation(REPORT, buildFix({ accuracyM: 900 }), 2 * MINUTE_MS)).toBe(true);
});

test('a later fix does not fill in the location', () => {
  expect(canPrefillLocation(REPORT, buildFix(), 2 * MINUTE_MS + 1)).toBe(false);
});

test('an accurate fix replaces an inaccurate location', () => {
  const report = { ...REPORT, location: buildLocation(51) };

  expect(canPrefillLocation(report, buildFix({ accuracyM: 50 }), 0)).toBe(true);
});

test.each([
  ['an accurate location', 50, 3],
  ['a typed location', null, 3],
  ['an inaccurate location while it is inaccurate too', 900, 51],
])('a fix does not replace %s', (_name, locationAccuracyM, accuracyM) => {
  const report = { ...REPORT, location: buildLocation(locationAccuracyM) };

  expect(canPrefillLocation(report, buildFix({ accuracyM }), 0)).toBe(false);
});

test('a fix within the error of an inaccurate location is no displacement', () => {
  const fix = buildFix({ position: getOffsetPosition(150) });

  expect(findDisplacementM(buildLocation(200), fix)).toBeNull();
});

test('a fix beyond the error of an inaccurate location is a displacement', () => {
  const fix = buildFix({ position: getOffsetPosition(1000) });

  expect(findDisplacementM(buildLocation(200), fix)).toBeCloseTo(1000, 0);
});
