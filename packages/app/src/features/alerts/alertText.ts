import type { AlertZone } from '@wildland/core/alerts/alertZones';
import {
  formatQuantity,
  getDistanceQuantity,
  type UnitSystem,
} from '@wildland/core/units/quantities';

/** Says when `zone` alerts: "Within 330 ft". */
export function formatAlertRange({ alertRadiusM }: AlertZone, unitSystem: UnitSystem): string {
  if (alertRadiusM === 0) return 'Inside the area';
  return `Within ${formatQuantity(getDistanceQuantity(alertRadiusM, unitSystem))}`;
}
