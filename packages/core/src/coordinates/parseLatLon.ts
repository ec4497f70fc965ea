import { createFailure, createSuccess } from '../result';
import {
  findAngleError,
  getMagnitudeDeg,
  getSignedDeg,
  parseAngle,
  splitTokens,
  type Angle,
} from './parseAngle';
import type { CoordinatesResult } from './parsedCoordinates';

const SEPARATORS = [',', ';', '/', '|', 'X', 'BY'];
const FORMATS_BY_COMPONENT_COUNT = ['dd', 'ddm', 'dms'] as const;

/** Every way to read `tokens` as two angles. A single separator fixes the division. */
function listAnglePairs(tokens: string[]): [Angle, Angle][] {
  const angleTokens = tokens.filter((token) => !SEPARATORS.includes(token));
  const splitIndexes =
    tokens.length - angleTokens.length === 1
      ? [tokens.findIndex((token) => SEPARATORS.includes(token))]
      : [...angleTokens.keys()];

  return splitIndexes.flatMap((splitIndex): [Angle, Angle][] => {
    const first = parseAngle(angleTokens.slice(0, splitIndex));
    const second = parseAngle(angleTokens.slice(splitIndex));
    if (!first || !second) return [];
    const isSameFormat = first.components.length === second.components.length;
    return isSameFormat || (first.isDelimited && second.isDelimited) ? [[first, second]] : [];
  });
}

function isLongitudeFirst([first, second]: [Angle, Angle]): boolean {
  if (first.axis ?? second.axis) return first.axis === 'LON' || second.axis === 'LAT';
  return first.sign === '-' && getMagnitudeDeg(first) > 90 && getMagnitudeDeg(second) <= 90;
}

/** Whether the position lies in North America or Hawaii when its longitude is read as west. */
function isWestLikely(lat: number, lonMagnitudeDeg: number): boolean {
  return lat >= 17 && lonMagnitudeDeg >= 52 && lonMagnitudeDeg < 172;
}

function resolvePosition(latitude: Angle, longitude: Angle): CoordinatesResult {
  if (latitude.axis === 'LON' || longitude.axis === 'LAT') {
    return createFailure('Give one latitude (N or S) and one longitude (E or W).');
  }
  const angleError = findAngleError(latitude) ?? findAngleError(longitude);
  if (angleError) return createFailure(angleError);

  const lat = getSignedDeg(latitude);
  const lonMagnitudeDeg = getMagnitudeDeg(longitude);
  if (Math.abs(lat) > 90) return createFailure('Latitude must be 90° or less, and comes first.');
  if (lonMagnitudeDeg > 180) return createFailure('Longitude must be 180° or less.');

  const isWestAssumed =
    !longitude.sign && !longitude.hemisphere && isWestLikely(lat, lonMagnitudeDeg);
  const lon = isWestAssumed ? -lonMagnitudeDeg : getSignedDeg(longitude);
  const componentCount = Math.max(latitude.components.length, longitude.components.length);
  const format = FORMATS_BY_COMPONENT_COUNT[componentCount - 1] ?? 'dd';
  return createSuccess({ position: [lon, lat], format, isWestAssumed });
}

/** Parses normalized text as latitude and longitude in degrees, with or without subdivisions. */
export function parseLatLon(text: string): CoordinatesResult {
  if (/\.\d+\.\d/.test(text)) {
    return createFailure('A number has two decimal points. Put a space after the degrees.');
  }
  const tokens = splitTokens(text);
  const singleAngle = parseAngle(tokens);
  if (singleAngle && !findAngleError(singleAngle)) {
    return createFailure('Enter both the latitude and the longitude.');
  }

  const pairs = listAnglePairs(tokens);
  const pair = pairs.find((candidate) => !isLongitudeFirst(candidate)) ?? pairs[0];
  if (!pair) {
    return createFailure(
      'Enter latitude and longitude in the same format, such as 37 44.212 119 30.871, or UTM or USNG with its zone.',
    );
  }
  const [first, second] = pair;
  return isLongitudeFirst(pair) ? resolvePosition(second, first) : resolvePosition(first, second);
}
