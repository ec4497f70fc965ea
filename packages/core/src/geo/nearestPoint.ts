import { getPaths, getPolygons, type Geometry, type Position } from '../model/geometry';
import { normalizeSignedDeg, RADIANS_PER_DEGREE } from './sphere';

/**
 * The position on `geometry` nearest to `origin`; for a polygon, on its edge.
 * Segments are compared in an equirectangular projection centered on `origin`.
 */
export function getNearestPoint(geometry: Geometry, origin: Position): Position {
  const lonScale = Math.cos(origin[1] * RADIANS_PER_DEGREE);
  let nearestX = Infinity;
  let nearestY = Infinity;

  for (const path of getPaths(geometry)) {
    let previousX: number | undefined;
    let previousY: number | undefined;
    for (const position of path) {
      const x = normalizeSignedDeg(position[0] - origin[0]) * lonScale;
      const y = position[1] - origin[1];
      const deltaX = (previousX ?? x) - x;
      const deltaY = (previousY ?? y) - y;
      const squaredLength = deltaX * deltaX + deltaY * deltaY;
      const projection = squaredLength === 0 ? 0 : -(x * deltaX + y * deltaY) / squaredLength;
      const fraction = Math.min(1, Math.max(0, projection));
      const candidateX = x + fraction * deltaX;
      const candidateY = y + fraction * deltaY;
      if (candidateX ** 2 + candidateY ** 2 < nearestX ** 2 + nearestY ** 2) {
        nearestX = candidateX;
        nearestY = candidateY;
      }
      previousX = x;
      previousY = y;
    }
  }
  return [normalizeSignedDeg(origin[0] + nearestX / lonScale), origin[1] + nearestY];
}

/** Even-odd rule, so a position in a hole is outside. False for points and lines. */
export function containsPosition(geometry: Geometry, [lon, lat]: Position): boolean {
  return getPolygons(geometry).some((rings) => {
    let isInside = false;
    for (const ring of rings) {
      let from: Position | undefined;
      for (const to of ring) {
        if (from && from[1] > lat !== to[1] > lat) {
          const crossingLon = from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]);
          if (crossingLon > lon) isInside = !isInside;
        }
        from = to;
      }
    }
    return isInside;
  });
}
