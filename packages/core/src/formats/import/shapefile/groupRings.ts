import { getBounds } from '../../../geo/bounds';
import { containsPosition } from '../../../geo/nearestPoint';
import type { Position } from '../../../model/geometry';
import { getSignedArea } from '../../ringOrientation';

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
 * Groups rings, which a shapefile lists in any order, into polygons. A ring is a hole of the
 * smallest outer ring around it that winds the other way; writers differ on which way that is.
 */
export function groupRings(rings: Position[][]): Position[][][] {
  if (rings.length < 2) return [rings];

  const shapes = rings.map((ring) => ({
    ring,
    polygon: toPolygon(ring),
    signedArea: getSignedArea(ring),
    holes: [] as Position[][],
  }));
  const outerShapes: typeof shapes = [];
  for (const shape of shapes.sort((a, b) => Math.abs(b.signedArea) - Math.abs(a.signedArea))) {
    const parent = outerShapes.findLast(
      ({ polygon, signedArea }) =>
        signedArea * shape.signedArea < 0 && containsRing(polygon, shape.ring),
    );
    if (parent) parent.holes.push(shape.ring);
    else outerShapes.push(shape);
  }
  return outerShapes.map(({ ring, holes }) => [ring, ...holes]);
}
