import { createFailure } from '../result';
import { normalizeCoordinateText } from './normalizeCoordinateText';
import { findAngleError, getSignedDeg, parseAngle, splitTokens } from './parseAngle';
import type { CoordinatesResult } from './parsedCoordinates';
import { parseUsng, parseUtm } from './parseGridReference';
import { parseLatLon } from './parseLatLon';

const MAX_TEXT_LENGTH = 200;

/** Parses a position as people type or paste it, in any `CoordinateInputFormat`. */
export function parseCoordinates(text: string): CoordinatesResult {
  if (text.length > MAX_TEXT_LENGTH) {
    return createFailure(`Coordinates can be at most ${MAX_TEXT_LENGTH} characters.`);
  }
  if (/NAD[\s-]*27/i.test(text)) {
    return createFailure('NAD 27 positions can be hundreds of feet off. Ask for WGS 84.');
  }
  const normalizedText = normalizeCoordinateText(text);
  return parseUtm(normalizedText) ?? parseUsng(normalizedText) ?? parseLatLon(normalizedText);
}

/** Parses one latitude or longitude, such as a spreadsheet cell. The caller checks its range. */
export function parseSingleAngle(
  text: string,
): { angleDeg: number; hemisphere: string | undefined } | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const angle = parseAngle(splitTokens(normalizeCoordinateText(text).replace(',', '.')));
  if (!angle || findAngleError(angle)) return undefined;
  return { angleDeg: getSignedDeg(angle), hemisphere: angle.hemisphere };
}
