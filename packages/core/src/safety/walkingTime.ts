import { RADIANS_PER_DEGREE } from '../geo/sphere';
import { createFailure, createSuccess, type Result } from '../result';
import { sumValues } from '../sumValues';
import type { ElevationProfile } from '../terrain/elevationProfile';
import { MINUTE_MS, SECOND_MS } from '../time/durations';

/** Sullivan et al. 2020, low curve: the slowest third of loaded hotshot crews on trails. */
const SLOW_CREW_COEFFICIENTS = { a: -3.3717, b: 25.8255, c: 92.6594, d: -0.1624, e: 0.0019 };
/** 45°. The curve reaches zero speed at -51°. */
const MIN_UNTIMED_GRADE_PERCENT = 100;

type ProfileStep = ElevationProfile['steps'][number];

/** Each is rounded up to a whole minute. */
interface WalkingTimes {
  forwardMs: number;
  reverseMs: number;
}

/** `slopeDeg` is positive uphill. */
export function getWalkingSpeedMps(slopeDeg: number): number {
  const { a, b, c, d, e } = SLOW_CREW_COEFFICIENTS;
  return c / (Math.PI * b * (1 + ((slopeDeg - a) / b) ** 2)) + d + e * slopeDeg;
}

function getSurfaceLengthM({ from, to }: ProfileStep): number {
  return Math.hypot(to.distanceM - from.distanceM, to.elevationM - from.elevationM);
}

function getDurationMs(steps: ProfileStep[], direction: 1 | -1): number {
  const durationsS = steps.map((step) => {
    const slopeDeg = Math.atan((direction * step.gradePercent) / 100) / RADIANS_PER_DEGREE;
    return getSurfaceLengthM(step) / getWalkingSpeedMps(slopeDeg);
  });
  return Math.ceil((sumValues(durationsS) * SECOND_MS) / MINUTE_MS) * MINUTE_MS;
}

/** Fails with the total length of the steps of 45° or more, if there are any. */
export function estimateWalkingTimes(
  steps: ProfileStep[],
): Result<WalkingTimes, { steepLengthM: number }> {
  const steepSteps = steps.filter(
    ({ gradePercent }) => Math.abs(gradePercent) >= MIN_UNTIMED_GRADE_PERCENT,
  );
  return steepSteps.length > 0
    ? createFailure({ steepLengthM: sumValues(steepSteps.map(getSurfaceLengthM)) })
    : createSuccess({ forwardMs: getDurationMs(steps, 1), reverseMs: getDurationMs(steps, -1) });
}
