import { getLengthM } from '../geo/measurements';
import { getNearestLocation } from '../geo/nearestPoint';
import { getDistanceM } from '../geo/sphere';
import { getPaths, type Geometry, type Position } from '../model/geometry';
import { buildLineGeometry, SAME_POSITION_TOLERANCE_M } from './shape';

export interface LineSplit {
  position: Position;
  head: Geometry;
  tail: Geometry;
}

function omitEmptyParts(parts: Position[][]): Position[][] {
  return parts.filter((part) => getLengthM(buildLineGeometry([part])) > 0);
}

/** Splits a line at its point nearest to `target`; null when that is its first or last vertex. */
export function splitLine(line: Geometry, target: Position): LineSplit | null {
  const parts = getPaths(line);
  const { position, pathIndex, vertexIndex } = getNearestLocation(parts, target);
  const vertices = parts[pathIndex]?.slice() ?? [];

  const existingIndex = [vertexIndex, vertexIndex - 1].find((index) => {
    const vertex = vertices[index];
    return vertex && getDistanceM(vertex, position) < SAME_POSITION_TOLERANCE_M;
  });
  if (existingIndex === undefined) vertices.splice(vertexIndex, 0, position);
  const splitIndex = existingIndex ?? vertexIndex;

  const headParts = omitEmptyParts([
    ...parts.slice(0, pathIndex),
    vertices.slice(0, splitIndex + 1),
  ]);
  const tailParts = omitEmptyParts([vertices.slice(splitIndex), ...parts.slice(pathIndex + 1)]);
  if (headParts.length === 0 || tailParts.length === 0) return null;
  return { position, head: buildLineGeometry(headParts), tail: buildLineGeometry(tailParts) };
}
