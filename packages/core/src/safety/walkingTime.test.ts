import { expect, test } from 'vitest';
import { createFailure, createSuccess } from '../result';
import { MINUTE_MS } from '../time/durations';
import { estimateWalkingTimes, getWalkingSpeedMps } from './walkingTime';

function buildStep(distanceM: number, riseM: number) {
  return {
    from: { distanceM: 0, elevationM: 0 },
    to: { distanceM, elevationM: riseM },
    gradePercent: (100 * riseM) / distanceM,
  };
}

test.each([
  [-30, 0.334],
  [0, 0.961],
  [15, 0.624],
])('the speed on a slope of %d° is %d m/s', (slopeDeg, expectedMps) => {
  expect(getWalkingSpeedMps(slopeDeg)).toBeCloseTo(expectedMps, 3);
});

test('rounds 17.3 minutes on level ground up to 18', () => {
  expect(estimateWalkingTimes([buildStep(1000, 0)])).toEqual(
    createSuccess({ forwardMs: 18 * MINUTE_MS, reverseMs: 18 * MINUTE_MS }),
  );
});

test('a 15° climb takes longer than its descent', () => {
  expect(estimateWalkingTimes([buildStep(1000, 268)])).toEqual(
    createSuccess({ forwardMs: 28 * MINUTE_MS, reverseMs: 23 * MINUTE_MS }),
  );
});

test.each([20, -20])('a line with a 45° step that rises %d m has no time', (riseM) => {
  expect(estimateWalkingTimes([buildStep(1000, 0), buildStep(20, riseM)])).toEqual(
    createFailure({ steepLengthM: expect.closeTo(28.28) }),
  );
});
