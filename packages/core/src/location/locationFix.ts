import type { Position } from '../model/geometry';
import { SECOND_MS } from '../time/durations';

/** Below this speed the reported course is GPS noise, and Android reports 0 for an unknown one. */
const MIN_COURSE_SPEED_MPS = 0.5;
const MAX_CURRENT_FIX_AGE_MS = 30 * SECOND_MS;
const MAX_CONTINUOUS_INTERVAL_MS = 60 * SECOND_MS;

/** One reading of the device's own location. */
export interface LocationFix {
  position: Position;
  /** The radius of horizontal uncertainty. */
  accuracyM: number;
  /** The direction of travel, clockwise from true north; null while stationary. */
  courseDeg: number | null;
  /** When the GPS took the reading, which can be minutes before it is delivered. */
  timeMs: number;
}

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
