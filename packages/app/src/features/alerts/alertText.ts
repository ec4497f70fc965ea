import type { AlertZone } from '@wildland/core/alerts/alertZones';
import { ALERT_RADIUS_UNITS, convertAlertRadius } from '@wildland/core/editing/featureForm';
import { containsPosition, getNearestPoint } from '@wildland/core/geo/nearestPoint';
import { getDistanceM } from '@wildland/core/geo/sphere';
import { formatDistanceAndDirection } from '@wildland/core/location/bearings';
import type { Geometry, Position } from '@wildland/core/model/geometry';
import { formatNumber, type UnitSystem } from '@wildland/core/units/quantities';

/** Nearer than a phone's best GPS accuracy, a direction is noise. */
const MIN_DIRECTION_DISTANCE_M = 3;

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
  if (getDistanceM(position, nearestPoint) < MIN_DIRECTION_DISTANCE_M) return 'Right where you are';
  return `${formatDistanceAndDirection(position, nearestPoint, unitSystem)} of you`;
}
