import type { Position } from '../../../model/geometry';
import { createPosition, isMeasuredElevation, parseNumber } from '../sourceRecord';

// Some writers append a measure to longitude, latitude and altitude.
const MAX_TUPLE_SIZE = 4;

function readTuple(values: string[], offset: number, tupleSize: number): Position {
  const elevationM = tupleSize > 2 ? parseNumber(values[offset + 2]) : NaN;
  return createPosition(parseNumber(values[offset]), parseNumber(values[offset + 1]), elevationM);
}

/** The tuple size under which the second vertex lies closer to the first. */
function inferTupleSize(values: string[]): number {
  if (values.length % 3 !== 0) return 2;
  if (values.length % 2 !== 0) return 3;
  const [lon = 0, lat = 0, third = 0, fourth = 0, fifth = 0] = values.slice(0, 5).map(Number);
  return Math.hypot(third - lon, fourth - lat) < Math.hypot(fourth - lon, fifth - lat) ? 2 : 3;
}

/** Accepts spaces inside tuples, and the commas between tuples of infrared flight products. */
function parseIrregularPath(text: string): Position[] {
  const compactText = /\s,|,\s/.test(text)
    ? text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',')
    : text;
  const tokens = compactText.match(/\S+/g) ?? [];
  const positions: Position[] = [];
  for (const token of tokens) {
    const values = token.split(',');
    if (token.endsWith(',')) values.pop();
    // Without any decimal point, the extra commas may be decimal commas.
    if (values.length > 3 && !token.includes('.')) return [[NaN, NaN]];
    const isOneTuple = values.length <= (tokens.length > 1 ? MAX_TUPLE_SIZE : 3);
    const tupleSize = isOneTuple ? values.length : inferTupleSize(values);
    for (let offset = 0; offset < values.length; offset += tupleSize) {
      positions.push(readTuple(values, offset, tupleSize));
    }
  }
  return positions;
}

/** A well-formed path differs from JSON only in separators, and the native parser is far faster. */
function parseRegularPath(text: string): Position[] | null {
  try {
    const positions = JSON.parse(`[[${text.replace(/\s+/g, '],[')}]]`) as Position[];
    for (const position of positions) {
      if (position.length > 3) return null;
      if (position[2] !== undefined && !isMeasuredElevation(position[2])) position.pop();
    }
    return positions;
  } catch {
    return null;
  }
}

export function parseCoordinates(text: string): Position[] {
  return text ? (parseRegularPath(text) ?? parseIrregularPath(text)) : [];
}

/** Parses the single tuple of a `Point` or `gx:coord`. */
export function parseCoordinate(text: string): Position {
  const values = text
    .trim()
    .replace(/,$/, '')
    .split(/\s*,\s*|\s+/);
  // More values than a tuple holds come from decimal commas, which make the position ambiguous.
  return values.length > 3 ? [NaN, NaN] : readTuple(values, 0, values.length);
}
