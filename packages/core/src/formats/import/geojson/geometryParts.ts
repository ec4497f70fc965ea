import type { Position } from '../../../model/geometry';
import {
  createGeometryParts,
  createPosition,
  parseNumber,
  type GeometryParts,
} from '../sourceRecord';

export type JsonObject = Record<string, unknown>;

export function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}

export function toArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function toNumber(value: unknown): number {
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? parseNumber(value) : NaN;
}

function toPosition(value: unknown): Position {
  const values = toArray(value);
  return createPosition(toNumber(values[0]), toNumber(values[1]), toNumber(values[2]));
}

function toPath(value: unknown): Position[] {
  return toArray(value).map(toPosition);
}

function toPaths(value: unknown): Position[][] {
  return toArray(value).map(toPath);
}

/** Splits an unvalidated GeoJSON geometry into its parts. */
export function getGeometryParts(geometry: unknown): GeometryParts {
  const { type, coordinates, geometries } = toObject(geometry);
  switch (type) {
    case 'Point':
      return createGeometryParts({ points: [toPosition(coordinates)] });
    case 'MultiPoint':
      return createGeometryParts({ points: toPath(coordinates) });
    case 'LineString':
      return createGeometryParts({ lines: [toPath(coordinates)] });
    case 'MultiLineString':
      return createGeometryParts({ lines: toPaths(coordinates) });
    case 'Polygon':
      return createGeometryParts({ polygons: [toPaths(coordinates)] });
    case 'MultiPolygon':
      return createGeometryParts({ polygons: toArray(coordinates).map(toPaths) });
    case 'GeometryCollection': {
      const members = toArray(geometries).map(getGeometryParts);
      return {
        points: members.flatMap((member) => member.points),
        lines: members.flatMap((member) => member.lines),
        polygons: members.flatMap((member) => member.polygons),
      };
    }
    default:
      return createGeometryParts();
  }
}
