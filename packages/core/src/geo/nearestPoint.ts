import { getPaths, getPolygons, type Geometry, type Position } from '../model/geometry';
import { normalizeSignedDeg, RADIANS_PER_DEGREE } from './sphere';

/** A position on one of several paths. */
export interface PathLocation {
  position: Position;
  pathIndex: number;
  /** The vertex that ends the segment containing `position`; 0 at the start of the path. */
  vertexIndex: number;
}

/** Segments are compared in an equirectangular projection centered on `origin`. */
export function getNearestLocation(paths: Position[][], origin: Position): PathLocation {
  const lonScale = Math.cos(origin[1] * RADIANS_PER_DEGREE);
  let nearest = { x: Infinity, y: Infinity, pathIndex: 0, vertexIndex: 0 };

  paths.forEach((path, pathIndex) => {
    let previousX: number | undefined;
    let previousY: number | undefined;
    path.forEach((position, vertexIndex) => {
      const x = normalizeSignedDeg(position[0] - origin[0]) * lonScale;
      const y = position[1] - origin[1];
      const deltaX = (previousX ?? x) - x;
      const deltaY = (previousY ?? y) - y;
      const squaredLength = deltaX * deltaX + deltaY * deltaY;
      const projection = squaredLength === 0 ? 0 : -(x * deltaX + y * deltaY) / squaredLength;
      const fraction = Math.min(1, Math.max(0, projection));
      const candidateX = x + fraction * deltaX;
      const candidateY = y + fraction * deltaY;
      if (candidateX ** 2 + candidateY ** 2 < nearest.x ** 2 + nearest.y ** 2) {
        nearest = { x: candidateX, y: candidateY, pathIndex, vertexIndex };
      }
      previousX = x;
      previousY = y;
    });
  });

  const { x, y, ...indexes } = nearest;
  return { position: [normalizeSignedDeg(origin[0] + x / lonScale), origin[1] + y], ...indexes };
}

/** The position on `geometry` nearest to `origin`; for a polygon, on its edge. */
export function getNearestPoint(geometry: Geometry, origin: Position): Position {
  return getNearestLocation(getPaths(geometry), origin).position;
}

/** How many times `ring` circles the position. It is the sum over the ring's consecutive sections. */
export function getWindingNumber(ring: Position[], [lon, lat]: Position): number {
  let windingNumber = 0;
  let from: Position | undefined;
  for (const to of ring) {
    if (from && from[1] > lat !== to[1] > lat) {
      const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
      if (crossingLon > lon) windingNumber += Math.sign(to[1] - from[1]);
    }
    from = to;
  }
  return windingNumber;
}

/**
 * Whether a position with these winding numbers, one for each ring of a polygon, is inside it.
 * Ground that one ring circles twice is inside, as it is for the area. A hole is outside.
 */
export function isInsideRings(windingNumbers: number[]): boolean {
  return windingNumbers.filter((windingNumber) => windingNumber !== 0).length % 2 === 1;
}

/** False for points and lines. */
export function containsPosition(geometry: Geometry, position: Position): boolean {
  return getPolygons(geometry).some((rings) =>
    isInsideRings(rings.map((ring) => getWindingNumber(ring, position))),
  );
}
