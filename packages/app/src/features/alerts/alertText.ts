import type { AlertZone } from '@wildland/core/alerts/alertZones';
import { ALERT_RADIUS_UNITS, convertAlertRadius } from '@wildland/core/editing/featureForm';
import { containsPosition, getNearestPoint } from '@wildland/core/geo/nearestPoint';
import { formatDistanceAndDirection } from '@wildland/core/location/bearings';
import type { Geometry, Position } from '@wildland/core/model/geometry';
import { formatNumber, type UnitSystem } from '@wildland/core/units/quantities';

/** Says when `zone` alerts: "Within 300 ft". */
export function formatAlertRange({ alertRadiusM }: AlertZone, unitSystem: UnitSystem): string {
  if (alertRadiusM === 0) return 'Inside the area';
  const radius = formatNumber(convertAlertRadius(alertRadiusM, unitSystem));
  return `Within ${radius} ${ALERT_RADIUS_UNITS[unitSystem]}`;
}

/** Says where a zone's feature is from `position`: "180 ft NE of you". */
export function formatHazardLocation(
  geometry: Geometry,
  position: Position,
  unitSystem: UnitSystem,
): string {
  if (containsPosition(geometry, position)) return 'You’re inside it';
  const nearestPoint = getNearestPoint(geometry, position);
  return `${formatDistanceAndDirection(position, nearestPoint, unitSystem)} of you`;
}
