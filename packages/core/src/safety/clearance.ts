import polylabel from 'polylabel';
import { containsPosition, getNearestPoint } from '../geo/nearestPoint';
import { getBearingDeg, getDestination, getDistanceM, RADIANS_PER_DEGREE } from '../geo/sphere';
import { getPolygons, type Geometry, type Position } from '../model/geometry';

const PRECISION_M = 0.25;

/** The distance from `position` to the nearest edge of a polygon; 0 outside the polygon. */
export function getClearanceM(geometry: Geometry, position: Position): number {
  return containsPosition(geometry, position)
    ? getDistanceM(position, getNearestPoint(geometry, position))
    : 0;
}

/** Searches in an azimuthal equidistant projection, in which a circle on the ground stays round. */
function findPoleOfInaccessibility(rings: Position[][], origin: Position): Position {
  const projectedRings = rings.map((ring) =>
    ring.map((position): [eastM: number, northM: number] => {
      const distanceM = getDistanceM(origin, position);
      const bearingRad = getBearingDeg(origin, position) * RADIANS_PER_DEGREE;
      return [distanceM * Math.sin(bearingRad), distanceM * Math.cos(bearingRad)];
    }),
  );
  const [eastM, northM] = polylabel(projectedRings, PRECISION_M);
  const bearingDeg = Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
  return getDestination(origin, bearingDeg, Math.hypot(eastM, northM));
}

/** The center of the largest circle inside a polygon; undefined for points and lines. */
export function findMaxClearancePosition(geometry: Geometry): Position | undefined {
  const candidates = getPolygons(geometry).flatMap((rings) => {
    const origin = rings[0]?.[0];
    if (!origin) return [];
    const position = findPoleOfInaccessibility(rings, origin);
    const clearanceM = getClearanceM({ type: 'Polygon', coordinates: rings }, position);
    return [{ position, clearanceM }];
  });
  return candidates.sort((a, b) => b.clearanceM - a.clearanceM)[0]?.position;
}
