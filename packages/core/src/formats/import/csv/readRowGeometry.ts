import { wktToGeoJSON } from 'betterknown';
import { parseCoordinates } from '../../../coordinates/parseCoordinates';
import type { ParsedCoordinates } from '../../../coordinates/parsedCoordinates';
import { getGeometryParts } from '../geojson/geometryParts';
import { createGeometryParts, parseNumber, type GeometryParts } from '../sourceRecord';
import type { CsvColumns } from './csvLayout';

export interface RowGeometry {
  parts: GeometryParts;
  /** Set when the longitude has no sign or letter, and would lie in North America if west. */
  unsignedCoordinates?: ParsedCoordinates;
}

export function joinCells(row: string[], indexes: number[]): string {
  return indexes
    .map((index) => row[index])
    .join(' ')
    .trim();
}

function createPoint(lon: number, lat: number): RowGeometry {
  return { parts: createGeometryParts({ points: [[lon, lat]] }) };
}

function readWkt(text: string): RowGeometry {
  try {
    return { parts: getGeometryParts(wktToGeoJSON(text)) };
  } catch {
    return createPoint(NaN, NaN);
  }
}

function readPosition(text: string): RowGeometry {
  const result = parseCoordinates(text);
  if (!result.ok) return createPoint(NaN, NaN);
  const parts = createGeometryParts({ points: [result.value.position] });
  return { parts, unsignedCoordinates: result.value.isWestAssumed ? result.value : undefined };
}

/** Undoes spreadsheet notation: `'1` and `="1"` for text, `(1)` for -1, and decimal commas. */
function normalizeNumberText(text: string): string {
  return text
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^\(([\d.,]+)\)$/, '-$1')
    .replace(',', '.');
}

/** Removes thousands separators and exponents, and restores the leading zeros of a numeric cell. */
function normalizeMeters(text: string, digitCount: number): string {
  const separator = /^\d{1,3}([\s,.'’])\d{3}(\1\d{3})?((?!\1)[.,]\d+)?$/.exec(text)?.[1];
  const digits = separator ? text.replaceAll(separator, '') : text;
  const meters = parseNumber(normalizeNumberText(digits));
  return Number.isNaN(meters) ? text : meters.toFixed(3).padStart(digitCount + '.000'.length, '0');
}

/** Several `indexes` are those of a UTM zone, an optional band, an easting and a northing. */
function joinPositionCells(row: string[], indexes: number[]): string {
  const [easting, northing] = indexes.slice(-2).map((index) => row[index]);
  if (!easting || !northing) return joinCells(row, indexes);
  const zone = joinCells(row, indexes.slice(0, -2));
  return `${zone} ${normalizeMeters(easting, 6)} ${normalizeMeters(northing, 7)}`;
}

function readLatLon(latText: string, lonText: string): RowGeometry {
  const lat = parseNumber(latText);
  const lon = parseNumber(lonText);
  const isUnambiguous = !Number.isNaN(lat + lon) && Math.min(lat, lon) < 1;
  return isUnambiguous ? createPoint(lon, lat) : readPosition(`LAT ${latText}; LON ${lonText}`);
}

function readRowPoint(row: string[], columns: CsvColumns): RowGeometry {
  const latText = joinCells(row, columns.latitude);
  const lonText = joinCells(row, columns.longitude);
  if (latText && lonText) {
    return readLatLon(normalizeNumberText(latText), normalizeNumberText(lonText));
  }

  const positionText = joinPositionCells(row, columns.position);
  return positionText ? readPosition(positionText) : { parts: createGeometryParts() };
}

export function readRowGeometry(row: string[], columns: CsvColumns): RowGeometry {
  const wkt = joinCells(row, columns.geometry);
  if (!wkt.includes('(')) return readRowPoint(row, columns);

  // Someone who moves a point in a spreadsheet edits its latitude and longitude, not its WKT.
  const shape = readWkt(wkt);
  const isMoved = [columns.longitude, columns.latitude]
    .map((indexes) => joinCells(row, indexes))
    .some((text, axis) => text !== '' && Number(text) !== shape.parts.points[0]?.[axis]);
  return isMoved && /^point/i.test(wkt) ? readRowPoint(row, columns) : shape;
}
