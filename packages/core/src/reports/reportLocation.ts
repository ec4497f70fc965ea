import { getDistanceM } from '../geo/sphere';
import type { LocationFix } from '../location/locationFix';
import { MINUTE_MS } from '../time/durations';
import type { Report, ReportLocation } from './report';

/** A rescuer who is farther than this from the position may not see the patient. */
const MAX_POSITION_ERROR_M = 50;
/** Later than this after `startedAt`, the device may have left the scene to get radio contact. */
const MAX_PREFILL_DELAY_MS = 2 * MINUTE_MS;

export function isLocationInaccurate({ accuracyM }: ReportLocation): boolean {
  return accuracyM !== null && accuracyM > MAX_POSITION_ERROR_M;
}

/** Whether `fix` may become the report's location without the user's confirmation. */
export function canPrefillLocation(
  { location, startedAt }: Report,
  fix: LocationFix,
  nowMs: number,
): boolean {
  if (nowMs - startedAt > MAX_PREFILL_DELAY_MS) return false;
  // A phone's first fix is often from a cell tower, and its satellite fix follows within seconds.
  return !location || (isLocationInaccurate(location) && !isLocationInaccurate(fix));
}

/** The distance from `location` to `fix`; null if their errors can account for it. */
export function findDisplacementM(location: ReportLocation, fix: LocationFix): number | null {
  const distanceM = getDistanceM(fix.position, location.position);
  const maxErrorM = Math.max(MAX_POSITION_ERROR_M, location.accuracyM ?? 0) + fix.accuracyM;
  return distanceM > maxErrorM ? distanceM : null;
}
