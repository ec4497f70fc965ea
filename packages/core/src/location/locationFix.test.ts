import { expect, test } from 'vitest';
import { buildFix } from '../testing/locationFactories';
import {
  isFixCurrent,
  parseLocationFix,
  selectNewFixes,
  type PlatformLocation,
} from './locationFix';

function buildPlatformLocation(coords: Partial<PlatformLocation['coords']> = {}): PlatformLocation {
  return {
    timestamp: 1000.4,
    coords: { latitude: 37.7, longitude: -119.5, accuracy: 4, heading: 90, speed: 1.2, ...coords },
  };
}

test('converts a platform location, rounding its fractional timestamp', () => {
  expect(parseLocationFix(buildPlatformLocation())).toEqual({
    position: [-119.5, 37.7],
    accuracyM: 4,
    courseDeg: 90,
    timeMs: 1000,
  });
});

test.each([
  ['iOS', { heading: -1, speed: -1 }],
  ['Android', { heading: 0, speed: 0 }],
  ['a browser', { heading: NaN, speed: null }],
])('has no course when %s reports a stationary device', (_platform, coords) => {
  expect(parseLocationFix(buildPlatformLocation(coords))?.courseDeg).toBeNull();
});

test('discards a location with negative accuracy', () => {
  expect(parseLocationFix(buildPlatformLocation({ accuracy: -1 }))).toBeNull();
});

test('treats a fix as current for 30 s', () => {
  const fix = buildFix({ timeMs: 0 });

  expect([isFixCurrent(fix, 30_000), isFixCurrent(fix, 30_001)]).toEqual([true, false]);
});

test('orders a batch and drops the fixes that were already handled', () => {
  const batch = [4000, 1000, 3000, 2000].map((timeMs) => buildFix({ timeMs }));

  const fixes = selectNewFixes(batch, buildFix({ timeMs: 2000 }), 5000);

  expect(fixes.map(({ timeMs }) => timeMs)).toEqual([3000, 4000]);
});

test('accepts new fixes after the clock is set back', () => {
  const batch = [buildFix({ timeMs: 1000 })];

  expect(selectNewFixes(batch, buildFix({ timeMs: 3_600_000 }), 1000)).toEqual(batch);
});
