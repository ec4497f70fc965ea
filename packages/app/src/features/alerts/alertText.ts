import type { AlertZone } from '@wildland/core/alerts/alertZones';
import { ALERT_RADIUS_UNITS, convertAlertRadius } from '@wildland/core/editing/featureForm';
import { formatNumber, type UnitSystem } from '@wildland/core/units/quantities';

/** Says when `zone` alerts: "Within 300 ft". */
export function formatAlertRange({ alertRadiusM }: AlertZone, unitSystem: UnitSystem): string {
  if (alertRadiusM === 0) return 'Inside the area';
  const radius = formatNumber(convertAlertRadius(alertRadiusM, unitSystem));
  return `Within ${radius} ${ALERT_RADIUS_UNITS[unitSystem]}`;
}
