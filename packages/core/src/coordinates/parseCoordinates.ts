import { createFailure } from '../result';
import { normalizeCoordinateText } from './normalizeCoordinateText';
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
