import { expect, test } from 'vitest';
import { selectHeading, unwrapAngleDeg } from './heading';

const CALIBRATED = { magneticHeadingDeg: 100, needsCalibration: false };
const UNCALIBRATED = { magneticHeadingDeg: 100, needsCalibration: true };

test('corrects a calibrated compass for declination and prefers it to the course', () => {
  expect(selectHeading(CALIBRATED, 40, 12)).toEqual({ trueHeadingDeg: 112, source: 'compass' });
});

test.each([null, UNCALIBRATED])(
  'falls back to the GPS course when the compass is %o',
  (compass) => {
    expect(selectHeading(compass, 40, 12)).toEqual({ trueHeadingDeg: 40, source: 'course' });
  },
);

test('uses an uncalibrated compass while stationary', () => {
  expect(selectHeading(UNCALIBRATED, null, 12)?.source).toBe('compass');
});

test('has no heading while stationary without a compass', () => {
  expect(selectHeading(null, null, 12)).toBeNull();
});

test.each([
  [350, 10, 370],
  [10, 350, -10],
  [725, 355, 715],
])('unwraps from %d° to %d° through north as %d°', (previousDeg, angleDeg, expected) => {
  expect(unwrapAngleDeg(previousDeg, angleDeg)).toBe(expected);
});
