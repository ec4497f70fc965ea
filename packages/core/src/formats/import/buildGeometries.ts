import { MAX_VERTEX_COUNT } from '../../model/feature';
import { countVertices, isClosedRing, type Geometry, type Position } from '../../model/geometry';
import type { WarningKind } from './ImportWarnings';
import { isValidPosition, listPaths, type GeometryParts } from './sourceRecord';

type AddWarning = (kind: WarningKind) => void;

function closeRing(ring: Position[]): Position[] {
  return isClosedRing(ring) ? ring : [...ring, ...ring.slice(0, 1)];
}

function validatePath(path: Position[], addWarning: AddWarning): boolean {
  const isValid = path.every(isValidPosition);
  if (!isValid) addWarning('invalid-coordinates');
  return isValid;
}

/** Splits `line` into pieces within the vertex limit. Consecutive pieces share a vertex. */
function splitLine(line: Position[]): Position[][] {
  const pieces: Position[][] = [];
  for (let start = 0; start < line.length - 1; start += MAX_VERTEX_COUNT - 1) {
    pieces.push(line.slice(start, start + MAX_VERTEX_COUNT));
  }
  return pieces;
}

function buildLines(paths: Position[][], addWarning: AddWarning): Geometry[] {
  const lines = paths.filter((path) => {
    if (path.length < 2) addWarning('short-line');
    return path.length >= 2 && validatePath(path, addWarning);
  });
  if (lines.length > 1 && countVertices(lines) <= MAX_VERTEX_COUNT) {
    return [{ type: 'MultiLineString', coordinates: lines }];
  }
  return lines.flatMap(splitLine).map((coordinates) => ({ type: 'LineString', coordinates }));
}

/** Returns no rings for a polygon that cannot be imported. */
function buildRings(paths: Position[][], addWarning: AddWarning): Position[][] {
  if (!paths.every((path) => validatePath(path, addWarning))) return [];
  const closedRings = paths.map(closeRing);
  if (countVertices(closedRings) > MAX_VERTEX_COUNT) {
    addWarning('too-many-vertices');
    return [];
  }
  const rings = closedRings.filter((ring) => ring.length >= 4);
  if (rings.length < closedRings.length) addWarning('short-ring');
  return rings[0] === closedRings[0] ? rings : [];
}

function buildPolygons(parts: Position[][][], addWarning: AddWarning): Geometry[] {
  const polygons = parts
    .map((paths) => buildRings(paths, addWarning))
    .filter((rings) => rings.length > 0);
  if (polygons.length > 1 && countVertices(polygons.flat()) <= MAX_VERTEX_COUNT) {
    return [{ type: 'MultiPolygon', coordinates: polygons }];
  }
  return polygons.map((coordinates) => ({ type: 'Polygon', coordinates }));
}

/**
 * Builds valid geometries from `parts`, and reports each part that it leaves out. Every point
 * becomes a geometry of its own, so that a crew can navigate to it or delete it separately.
 */
export function buildGeometries(parts: GeometryParts, addWarning: AddWarning): Geometry[] {
  if (parts.points.length === 0 && countVertices(listPaths(parts)) === 0) {
    addWarning('no-coordinates');
    return [];
  }
  return parts.points
    .filter((position) => validatePath([position], addWarning))
    .map((coordinates): Geometry => ({ type: 'Point', coordinates }))
    .concat(buildLines(parts.lines, addWarning), buildPolygons(parts.polygons, addWarning));
}
