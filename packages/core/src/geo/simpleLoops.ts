import type { Geometry, Position } from '../model/geometry';
import { isSelfIntersecting } from './measurements';
import { getCrossProduct } from './ringCrossings';
import { doSegmentsCross } from './segmentCrossing';

/** Covers hand-drawn polygons. The search takes quadratic time. */
const MAX_VERTEX_COUNT = 50;

function findCrossing(a: Position, b: Position, c: Position, d: Position): Position | undefined {
  if (!doSegmentsCross([a, b], [c, d])) return undefined;
  const [aSide, bSide] = [getCrossProduct(c, d, a), getCrossProduct(c, d, b)];

  const fraction = aSide / (aSide - bSide);
  return [a[0] + fraction * (b[0] - a[0]), a[1] + fraction * (b[1] - a[1])];
}

function splitRing(ring: Position[]): Position[][] {
  for (const [firstIndex, b] of ring.entries()) {
    for (const [secondIndex, d] of ring.entries()) {
      const [a, c] = [ring[firstIndex - 1], ring[secondIndex - 1]];
      const crossing = a && c && secondIndex > firstIndex && findCrossing(a, b, c, d);
      if (!crossing) continue;
      const loop = [crossing, ...ring.slice(firstIndex, secondIndex), crossing];
      const remainder = [...ring.slice(0, firstIndex), crossing, ...ring.slice(secondIndex)];
      return [remainder, loop].flatMap(splitRing);
    }
  }
  return [ring];
}

/**
 * Cuts a small self-intersecting polygon into loops, for display only. Map engines fill such a ring
 * wrongly, and omit it when the signed areas of its lobes cancel. Other geometries are returned as is.
 */
export function splitIntoSimpleLoops(geometry: Geometry): Geometry {
  if (geometry.type !== 'Polygon') return geometry;
  const [ring = [], ...holes] = geometry.coordinates;
  if (holes.length > 0 || ring.length > MAX_VERTEX_COUNT || !isSelfIntersecting(geometry))
    return geometry;
  return { type: 'MultiPolygon', coordinates: splitRing(ring).map((loop) => [loop]) };
}
