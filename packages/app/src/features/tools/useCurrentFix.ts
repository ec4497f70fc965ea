import { isFixCurrent, type LocationFix } from '@wildland/core/location/locationFix';
import { SECOND_MS } from '@wildland/core/time/durations';
import { useNowMs } from '../../runtime/useNowMs';
import { useGpsWhileFocused } from '../location/useGpsWhileFocused';
import { useOwnFix } from '../location/useOwnFix';

/** Runs the GPS, and returns its fix unless that is too old to be the device's position. */
export function useCurrentFix(): LocationFix | null {
  useGpsWhileFocused();
  const fix = useOwnFix();
  const nowMs = useNowMs(10 * SECOND_MS);
  return fix && isFixCurrent(fix, nowMs) ? fix : null;
}
