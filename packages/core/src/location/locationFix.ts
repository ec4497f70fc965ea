import { dequal as isEqual } from 'dequal/lite';
import * as v from 'valibot';
import { positionSchema } from '../model/geometry';
import { SECOND_MS } from '../time/durations';

/** Below this speed the reported course is GPS noise, and Android reports 0 for an unknown one. */
const MIN_COURSE_SPEED_MPS = 0.5;
const MAX_CURRENT_FIX_AGE_MS = 30 * SECOND_MS;
const MAX_CONTINUOUS_INTERVAL_MS = 60 * SECOND_MS;

/** One reading of the device's own location. */
export const locationFixSchema = v.object({
  position: positionSchema,
  /** The radius of horizontal uncertainty. */
  accuracyM: v.number(),
  /** The direction of travel, clockwise from true north; null while stationary. */
  courseDeg: v.nullable(v.number()),
  /** When the GPS took the reading, which can be minutes before it is delivered. */
  timeMs: v.number(),
});

export type LocationFix = v.InferOutput<typeof locationFixSchema>;

/** The fields that expo-location and the Geolocation API have in common. */
export interface PlatformLocation {
  timestamp: number;
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    heading: number | null;
    speed: number | null;
  };
}

/** Returns null for a reading without a valid position. iOS marks invalid values as negative. */
export function parseLocationFix({ coords, timestamp }: PlatformLocation): LocationFix | null {
  const { accuracy, heading, speed } = coords;
  if (accuracy === null || accuracy < 0) return null;

  const hasCourse = heading !== null && heading >= 0 && (speed ?? 0) >= MIN_COURSE_SPEED_MPS;
  return {
    position: [coords.longitude, coords.latitude],
    accuracyM: accuracy,
    courseDeg: hasCourse ? heading % 360 : null,
    timeMs: Math.round(timestamp),
  };
}

/** Whether `fix` is recent enough to stand for where the device is at `nowMs`. */
export function isFixCurrent(fix: LocationFix, nowMs: number): boolean {
  return nowMs - fix.timeMs <= MAX_CURRENT_FIX_AGE_MS;
}

/** Whether two fixes are too far apart in time for a straight line to stand for the route between. */
export function isFixGap(
  from: Pick<LocationFix, 'timeMs'>,
  to: Pick<LocationFix, 'timeMs'>,
): boolean {
  return Math.abs(to.timeMs - from.timeMs) > MAX_CONTINUOUS_INTERVAL_MS;
}

/**
 * The fixes of `batch` that follow `previousFix`, oldest first. The foreground subscription and the
 * background task deliver the same fixes.
 */
export function selectNewFixes(
  batch: LocationFix[],
  previousFix: LocationFix | null,
  nowMs: number,
): LocationFix[] {
  // After the clock is set back, `previousFix` is in the future and must not block new fixes.
  const minTimeMs =
    previousFix && previousFix.timeMs <= nowMs + MAX_CURRENT_FIX_AGE_MS
      ? previousFix.timeMs
      : -Infinity;
  return batch
    .filter((fix) => fix.timeMs >= minTimeMs && !isEqual(fix, previousFix))
    .sort((a, b) => a.timeMs - b.timeMs);
}
