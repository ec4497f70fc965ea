import { getDestination, normalizeSignedDeg } from '../geo/sphere';
import type { Position } from '../model/geometry';

const SEGMENT_COUNT = 180;

/** The closed ring of positions `radiusM` from `center` on the ground, clockwise from north. */
export function buildDistanceRing(center: Position, radiusM: number): Position[] {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const [lon, lat] = getDestination(
      center,
      (360 * (index % SEGMENT_COUNT)) / SEGMENT_COUNT,
      radiusM,
    );
    // Longitudes continue past the antimeridian, or the map would draw a line around the world.
    return [center[0] + normalizeSignedDeg(lon - center[0]), lat];
  });
}
