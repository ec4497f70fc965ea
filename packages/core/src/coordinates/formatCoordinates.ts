import type { Position } from '../model/geometry';
import { preventWrapping } from '../text/preventWrapping';
import { formatDegreesMinutes } from './degreesMinutes';
import { findLatitudeBand } from './latitudeBands';
import { convertToSquare } from './usng';
import { convertToUtm } from './utm';

export const COORDINATE_FORMATS = ['ddm', 'dd', 'utm', 'usng'] as const;

export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

/** The formats that the parser reads; degrees, minutes and seconds is input only. */
export type CoordinateInputFormat = CoordinateFormat | 'dms';

export const COORDINATE_FORMAT_NAMES: Record<CoordinateInputFormat, string> = {
  ddm: 'Degrees and minutes',
  dd: 'Decimal degrees',
  dms: 'Degrees, minutes, seconds',
  utm: 'UTM',
  usng: 'US National Grid',
};

function formatDecimalDegrees(angleDeg: number): string {
  // Rounding first drops the sign of a value that rounds to zero.
  return Number(angleDeg.toFixed(5)).toFixed(5);
}

function padDigits(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** The groups that are read out one at a time, such as latitude and then longitude. */
export function formatCoordinateParts(position: Position, format: CoordinateFormat): string[] {
  if (format === 'dd') return [position[1], position[0]].map(formatDecimalDegrees);

  // Without rounding, floating-point error at the equator can pair a band with the wrong hemisphere.
  const lat = Number(position[1].toFixed(10));
  const band = findLatitudeBand(lat);
  if (format === 'ddm' || !band) return formatDegreesMinutes(position);

  const utm = convertToUtm([position[0], lat]);
  if (format === 'utm') {
    const northing = padDigits(Math.round(utm.northingM), 7);
    return [`${utm.zone}${band}`, `${Math.round(utm.eastingM)}E`, `${northing}N`];
  }
  // USNG names a cell, so its digits are truncated rather than rounded.
  const { square, eastingM, northingM } = convertToSquare(utm);
  const digits = [eastingM, northingM].map((offsetM) => padDigits(Math.floor(offsetM), 5));
  return [`${utm.zone}${band} ${square}`, digits.join(' ')];
}

function joinParts(parts: string[], format: CoordinateFormat): string {
  return parts.join(format === 'dd' ? ', ' : ' ');
}

/** One line on WGS 84. Polar positions have no UTM or USNG form and use degrees and minutes. */
export function formatCoordinates(position: Position, format: CoordinateFormat): string {
  return joinParts(formatCoordinateParts(position, format), format);
}

/** Wraps only between the groups. Text that is copied or stored uses `formatCoordinates`. */
export function formatCoordinatesForDisplay(position: Position, format: CoordinateFormat): string {
  return joinParts(formatCoordinateParts(position, format).map(preventWrapping), format);
}
