import { getPaths, getPolygons, type Geometry, type Position } from '../model/geometry';
import { EARTH_RADIUS_M, getDistanceM, RADIANS_PER_DEGREE } from './sphere';

function sumSegments(path: Position[], getValue: (from: Position, to: Position) => number): number {
  let sum = 0;
  let previous: Position | undefined;
  for (const position of path) {
    if (previous) sum += getValue(previous, position);
    previous = position;
  }
  return sum;
}

/** The signed area, in steradians, between a great-circle segment and the equator. */
function getSphericalExcess(from: Position, to: Position): number {
  const fromTangent = Math.tan((from[1] * RADIANS_PER_DEGREE) / 2);
  const toTangent = Math.tan((to[1] * RADIANS_PER_DEGREE) / 2);
  const lonTangent = Math.tan(((to[0] - from[0]) * RADIANS_PER_DEGREE) / 2);
  return 2 * Math.atan2(lonTangent * (fromTangent + toTangent), 1 + fromTangent * toTangent);
}

function getRingAreaM2(ring: Position[]): number {
  return Math.abs(sumSegments(ring, getSphericalExcess)) * EARTH_RADIUS_M ** 2;
}

/** Spherical area without holes; 0 for points and lines. */
export function getAreaM2(geometry: Geometry): number {
  let areaM2 = 0;
  for (const [outerRing = [], ...holes] of getPolygons(geometry)) {
    areaM2 += getRingAreaM2(outerRing);
    for (const hole of holes) areaM2 -= getRingAreaM2(hole);
  }
  return areaM2;
}

/** The length of a line, or of all rings of a polygon; 0 for points. */
export function getLengthM(geometry: Geometry): number {
  return getPaths(geometry).reduce((sum, path) => sum + sumSegments(path, getDistanceM), 0);
}
