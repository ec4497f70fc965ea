import { getBearingDeg, getDistanceM, normalizeBearingDeg } from '../geo/sphere';
import type { Position } from '../model/geometry';
import {
  formatQuantity,
  getDistanceQuantity,
  type Quantity,
  type UnitSystem,
} from '../units/quantities';
import { NAMED_COMPASS_POINTS } from './compassPointNames';

export type NorthReference = 'true' | 'magnetic';

function formatDegrees(bearingDeg: number): string {
  return `${String(normalizeBearingDeg(Math.round(bearingDeg))).padStart(3, '0')}°`;
}

/** For a stat: "035°" with the unit "true" or "mag". */
export function getBearingQuantity(bearingDeg: number, reference: NorthReference): Quantity {
  return { value: formatDegrees(bearingDeg), unit: reference === 'true' ? 'true' : 'mag' };
}

/** For running text: "035° T" or "023° M". */
export function formatBearing(bearingDeg: number, reference: NorthReference): string {
  return `${formatDegrees(bearingDeg)} ${reference === 'true' ? 'T' : 'M'}`;
}

/** The nearest of the eight compass points: "NE". */
export function formatCompassPoint(bearingDeg: number): string {
  // Bearings from 337.5° round to index 8, which is north again.
  return NAMED_COMPASS_POINTS[Math.round(normalizeBearingDeg(bearingDeg) / 45)] ?? 'N';
}

/** Where `to` is as seen from `from`: "2.4 mi NE". */
export function formatDistanceAndDirection(
  from: Position,
  to: Position,
  unitSystem: UnitSystem,
): string {
  const distance = getDistanceQuantity(getDistanceM(from, to), unitSystem);
  return `${formatQuantity(distance)} ${formatCompassPoint(getBearingDeg(from, to))}`;
}
