import { getBounds } from '../../../geo/bounds';
import { getAreaM2 } from '../../../geo/measurements';
import { containsPosition } from '../../../geo/nearestPoint';
import type { Position } from '../../../model/geometry';
import { isClockwise } from '../../ringOrientation';

const SAMPLE_VERTEX_COUNT = 3;

function toPolygon(ring: Position[]): { type: 'Polygon'; coordinates: Position[][] } {
  return { type: 'Polygon', coordinates: [ring] };
}

/** Several vertices are tested, because a hole may touch its outer ring at one of them. */
function containsRing(polygon: ReturnType<typeof toPolygon>, ring: Position[]): boolean {
  const [west, south, east, north] = getBounds(polygon);
  return (
    ring.every(([x, y]) => x >= west && x <= east && y >= south && y <= north) &&
    ring.slice(0, SAMPLE_VERTEX_COUNT).some((vertex) => containsPosition(polygon, vertex))
  );
}

/**
 * Groups WGS 84 rings into polygons. A shapefile lists them in any order, outer rings clockwise.
 * A counterclockwise ring is a hole of the smallest ring around it, or else a polygon itself.
 */
export function groupRings(rings: Position[][]): Position[][][] {
  if (rings.length < 2) return [rings];

  const shapes = rings.map((ring) => {
    const polygon = toPolygon(ring);
    return { ring, polygon, areaM2: getAreaM2(polygon), holes: [] as Position[][] };
  });
  const outerShapes: typeof shapes = [];
  for (const shape of shapes.sort((a, b) => b.areaM2 - a.areaM2)) {
    const parent = isClockwise(shape.ring)
      ? undefined
      : outerShapes.findLast(({ polygon }) => containsRing(polygon, shape.ring));
    if (parent) parent.holes.push(shape.ring);
    else outerShapes.push(shape);
  }
  return outerShapes.map(({ ring, holes }) => [ring, ...holes]);
}
