import { getMetersPerPoint, type Camera } from '../geo/camera';
import { METERS_PER_DEGREE, normalizeSignedDeg, RADIANS_PER_DEGREE } from '../geo/sphere';
import type { Position } from '../model/geometry';
import type { Shape } from './shape';

const MIN_HANDLE_SPACING_PT = 18;

/**
 * The vertices within `radiusPt` of the camera's center that get a handle. A handle that would
 * overlap the previous one is left out, so a dense perimeter shows more of them as the map zooms in.
 */
export function getHandlePositions(shape: Shape, camera: Camera, radiusPt: number): Position[] {
  const [centerLon, centerLat] = camera.center;
  const pointsPerLatDegree = METERS_PER_DEGREE / getMetersPerPoint(camera);
  const pointsPerLonDegree = pointsPerLatDegree * Math.cos(centerLat * RADIANS_PER_DEGREE);

  return shape.paths.flatMap(({ vertices }) => {
    let previous = { x: Infinity, y: Infinity };
    return vertices.filter((vertex, index) => {
      const x = normalizeSignedDeg(vertex[0] - centerLon) * pointsPerLonDegree;
      const y = (vertex[1] - centerLat) * pointsPerLatDegree;
      const isOverlapping =
        (x - previous.x) ** 2 + (y - previous.y) ** 2 < MIN_HANDLE_SPACING_PT ** 2;
      if (x * x + y * y > radiusPt ** 2 || (isOverlapping && index < vertices.length - 1))
        return false;
      previous = { x, y };
      return true;
    });
  });
}
