import type { Position } from '../model/geometry';
import { createFailure, createSuccess } from '../result';
import { isLatitudeBand, isNearLatitudeBand } from './latitudeBands';
import type { CoordinatesResult } from './parsedCoordinates';
import { listUtmCandidates } from './usng';
import { convertFromUtm, type UtmPosition } from './utm';

const UTM_PATTERN =
  /^(\d{1,2})(?: ?([A-Z])[ ,]*|[ ,]+)(?:E ?)?(0?\d{6}(?:\.\d+)?)(?: ?M)?(?: ?E[ ,]*|[ ,]+)(?:N ?)?(\d{1,8}(?:\.\d+)?)(?: ?M)?(?: ?N)?$/;
const USNG_PATTERN = /^(\d{1,2}) ?([A-Z]) ?([A-Z]{2}) ?(\d+)(?:[ ,]+(\d+))?$/;
const MAX_NORTHING_M = 10_000_000;

function findZoneError(zone: number, band: string): string | undefined {
  if (zone < 1 || zone > 60) return `The zone must be from 1 to 60, not ${zone}.`;
  return isLatitudeBand(band) ? undefined : `${band} is not a zone letter.`;
}

function convertInBand(utm: Omit<UtmPosition, 'hemisphere'>, band: string): Position {
  return convertFromUtm({ ...utm, hemisphere: band >= 'N' ? 'N' : 'S' });
}

/** Parses normalized text as UTM. Undefined if the text does not have that form. */
export function parseUtm(text: string): CoordinatesResult | undefined {
  const match = UTM_PATTERN.exec(text);
  if (!match) return undefined;
  const [, zoneDigits, band = 'N', easting, northing = ''] = match;
  const zone = Number(zoneDigits);
  const zoneError = findZoneError(zone, band);
  if (zoneError) return createFailure(zoneError);

  const eastingM = Number(easting);
  const northingM = Number(northing);
  if (eastingM < 100_000 || eastingM > 900_000) {
    return createFailure('The easting must be from 100000 to 900000.');
  }
  if (!/^\d{7}/.test(northing) || northingM > MAX_NORTHING_M) {
    return createFailure('The northing needs 7 digits.');
  }
  const position = convertInBand({ zone, eastingM, northingM }, band);
  // N also stands for the northern hemisphere. S is always the band, which crosses the US.
  if (band !== 'N' && !isNearLatitudeBand(position[1], band)) {
    return createFailure(`Northing ${northing} is not in zone ${zone}${band}. Check both.`);
  }
  return createSuccess({ position, format: 'utm', isWestAssumed: false });
}

/**
 * Parses normalized text as USNG or MGRS and returns the center of the referenced cell.
 * Undefined if the text does not have that form.
 */
export function parseUsng(text: string): CoordinatesResult | undefined {
  const match = USNG_PATTERN.exec(text);
  if (!match) return undefined;
  const [, zoneDigits, band = '', square = '', firstDigits = '', secondDigits = ''] = match;
  const zone = Number(zoneDigits);
  const zoneError = findZoneError(zone, band);
  if (zoneError) return createFailure(zoneError);

  const digits = firstDigits + secondDigits;
  const precision = secondDigits ? secondDigits.length : Math.floor(digits.length / 2);
  if (digits.length !== 2 * precision || precision > 5) {
    return createFailure('The easting and northing need the same number of digits, up to 5 each.');
  }

  const cellSizeM = 10 ** (5 - precision);
  const eastingM = (Number(digits.slice(0, precision)) + 0.5) * cellSizeM;
  const northingM = (Number(digits.slice(precision)) + 0.5) * cellSizeM;
  const position = listUtmCandidates(zone, { square, eastingM, northingM })
    .map((utm) => convertInBand(utm, band))
    .find(([, lat]) => isNearLatitudeBand(lat, band));
  return position
    ? createSuccess({ position, format: 'usng', isWestAssumed: false })
    : createFailure(`Zone ${zone}${band} has no square ${square}.`);
}
