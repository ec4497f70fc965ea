import type { FeatureFields } from '../../model/feature';
import { positionSchema, type Position } from '../../model/geometry';

const MAX_ELEVATION_M = 100_000;

/** How ArcGIS writes a null value in KML and in copied tables. */
export const ARCGIS_NULL_TEXT = '<Null>';

/** The parts of a geometry of any type, not yet validated. An unreadable number is NaN. */
export interface GeometryParts {
  points: Position[];
  lines: Position[][];
  polygons: Position[][][];
}

export type Attributes = FeatureFields['attributes'];

/** One row, placemark, track or feature of a file. Every reader produces these. */
export interface SourceRecord {
  /** Identifies the record in a warning, such as "Row 4". */
  label: string;
  parts: GeometryParts;
  attributes: Attributes;
  /** These are set where the format defines them; otherwise they come from `attributes`. */
  name?: string;
  notes?: string;
  color?: string;
  time?: string;
  /** The name if no attribute gives one. */
  fallbackName?: string;
  /** The shapefile or KML folder that holds the record. */
  layerName?: string;
}

export function createGeometryParts(parts: Partial<GeometryParts> = {}): GeometryParts {
  return { points: parts.points ?? [], lines: parts.lines ?? [], polygons: parts.polygons ?? [] };
}

export function listPaths(parts: GeometryParts): Position[][] {
  return [parts.points, ...parts.lines, ...parts.polygons.flat()];
}

export function isValidPosition(position: Position): boolean {
  return positionSchema.check(position);
}

export function hasValidPosition(parts: GeometryParts): boolean {
  return listPaths(parts).some((path) => path.some(isValidPosition));
}

/** For an unknown elevation, most writers use 0, ATAK uses 9999999, and Garmin uses 1e25. */
export function isMeasuredElevation(elevationM: number): boolean {
  return elevationM !== 0 && Math.abs(elevationM) < MAX_ELEVATION_M;
}

export function createPosition(lon: number, lat: number, elevationM = NaN): Position {
  return isMeasuredElevation(elevationM) ? [lon, lat, elevationM] : [lon, lat];
}

/** Returns NaN for blank `text`, which `Number` reads as 0 and would place on the equator. */
export function parseNumber(text: string | undefined): number {
  const value = Number(text);
  return value === 0 && !text?.trim() ? NaN : value;
}

/** Lowercase letters and digits only, so that `Fire_Name` and `fire name` compare equal. */
export function normalizeKey(key: string): string {
  return key.toLowerCase().replace(/[^a-z\d]/g, '');
}
