import { getMetersPerPoint, type Camera } from '../geo/camera';
import { METERS_PER_DEGREE, normalizeSignedDeg, RADIANS_PER_DEGREE } from '../geo/sphere';
import type { Position } from '../model/geometry';
import type { Shape } from './shape';

const MIN_SPACING_PT = { drawnPath: 14, densePath: 44 };
const MAX_DRAWN_VERTEX_COUNT = 200;

/**
 * The vertices within `radiusPt` of the camera's center that get a handle. A handle that would
 * crowd the previous one is left out, so a dense perimeter shows more of them as the map zooms in.
 */
export function getHandlePositions(shape: Shape, camera: Camera, radiusPt: number): Position[] {
  const [centerLon, centerLat] = camera.center;
  const pointsPerLatDegree = METERS_PER_DEGREE / getMetersPerPoint(camera);
  const pointsPerLonDegree = pointsPerLatDegree * Math.cos(centerLat * RADIANS_PER_DEGREE);

  return shape.paths.flatMap(({ vertices }) => {
    const spacingPt =
      vertices.length > MAX_DRAWN_VERTEX_COUNT
        ? MIN_SPACING_PT.densePath
        : MIN_SPACING_PT.drawnPath;
    let previous = { x: Infinity, y: Infinity };
    return vertices.filter((vertex, index) => {
      const x = normalizeSignedDeg(vertex[0] - centerLon) * pointsPerLonDegree;
      const y = (vertex[1] - centerLat) * pointsPerLatDegree;
      const isCrowded = (x - previous.x) ** 2 + (y - previous.y) ** 2 < spacingPt ** 2;
      if (x * x + y * y > radiusPt ** 2 || (isCrowded && index < vertices.length - 1)) return false;
      previous = { x, y };
      return true;
    });
  });
}
