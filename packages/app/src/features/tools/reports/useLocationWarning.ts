import type { LocationFix } from '@wildland/core/location/locationFix';
import type { ReportLocation } from '@wildland/core/reports/report';
import { findDisplacementM, isLocationInaccurate } from '@wildland/core/reports/reportLocation';
import { formatQuantity } from '@wildland/core/units/quantities';
import { useMeasurementFormat } from '../../editor/useMeasurementFormat';

/** The message for a `location` that is missing, far from the current `fix`, or inaccurate. */
export function useLocationWarning(
  location: ReportLocation | null,
  fix: LocationFix | null,
): string | null {
  const { getLength } = useMeasurementFormat();
  if (!location) {
    return fix
      ? 'No position yet. If you’re at the scene, tap Use GPS.'
      : 'No GPS fix yet. Type the coordinates, or describe the location.';
  }
  const displacementM = fix && findDisplacementM(location, fix);
  if (displacementM !== null) {
    return `You’re now ${formatQuantity(getLength(displacementM))} from this position.`;
  }
  if (!isLocationInaccurate(location)) return null;
  return fix && !isLocationInaccurate(fix)
    ? 'This is a rough GPS fix. Tap Use GPS for a better one.'
    : 'This is a rough GPS fix. Take it again under open sky.';
}
