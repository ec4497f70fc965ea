import { getPaths, getPolygons, type Geometry, type Position } from '../model/geometry';
import { getCoveredAreaM2 } from './coveredArea';
import { findRingCrossings } from './ringCrossings';
import { EARTH_RADIUS_M, getDistanceM, RADIANS_PER_DEGREE } from './sphere';

/** Larger than the error of `getCoveredAreaM2`, whose edges are not great circles. */
const MIN_OVERLAP_FRACTION = 0.002;

interface AreaMeasurement {
  areaM2: number;
  isSelfIntersecting: boolean;
}

// Geometries are immutable, so object identity is a valid cache key.
const areaCache = new WeakMap<Geometry, AreaMeasurement>();
const lengthCache = new WeakMap<Geometry, number>();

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

export function sumRingAreasM2(polygons: Position[][][]): number {
  let areaM2 = 0;
  for (const [outerRing = [], ...holes] of polygons) {
    areaM2 += getRingAreaM2(outerRing);
    for (const hole of holes) areaM2 -= getRingAreaM2(hole);
  }
  return areaM2;
}

function measurePolygons(polygons: Position[][][]): AreaMeasurement {
  const simpleMeasurement = { areaM2: sumRingAreasM2(polygons), isSelfIntersecting: false };
  const { latitudes, isConclusive } = findRingCrossings(polygons.flat());
  if (latitudes.length === 0 && isConclusive) return simpleMeasurement;

  // The ring formula subtracts a lobe that winds the other way, and counts an overlap twice.
  const areaM2 = getCoveredAreaM2(polygons, latitudes);
  const hasOverlap = Math.abs(areaM2 - simpleMeasurement.areaM2) > areaM2 * MIN_OVERLAP_FRACTION;
  return latitudes.length > 0 || hasOverlap
    ? { areaM2, isSelfIntersecting: true }
    : simpleMeasurement;
}

function measureArea(geometry: Geometry): AreaMeasurement {
  const measurement = areaCache.get(geometry) ?? measurePolygons(getPolygons(geometry));
  areaCache.set(geometry, measurement);
  return measurement;
}

/** The spherical area that a polygon encloses, without its holes; 0 for points and lines. */
export function getAreaM2(geometry: Geometry): number {
  return measureArea(geometry).areaM2;
}

/** Whether a polygon's rings cross themselves or each other; false for points and lines. */
export function isSelfIntersecting(geometry: Geometry): boolean {
  return measureArea(geometry).isSelfIntersecting;
}

/** The length of a line, or of all rings of a polygon; 0 for points. */
export function getLengthM(geometry: Geometry): number {
  const lengthM =
    lengthCache.get(geometry) ??
    getPaths(geometry).reduce((sum, path) => sum + sumSegments(path, getDistanceM), 0);
  lengthCache.set(geometry, lengthM);
  return lengthM;
}
