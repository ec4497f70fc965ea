import type { Geometry, Position } from '../model/geometry';

/** The planar area in square degrees; positive for a clockwise ring. */
export function getSignedArea(ring: Position[]): number {
  let doubledArea = 0;
  let previous = ring.at(-1);
  for (const position of ring) {
    if (previous) doubledArea += (position[0] - previous[0]) * (position[1] + previous[1]);
    previous = position;
  }
  return doubledArea / 2;
}

/** RFC 7946 requires a counterclockwise outer ring and clockwise holes. */
function orientRings(rings: Position[][]): Position[][] {
  return rings.map((ring, index) => {
    const isClockwise = getSignedArea(ring) > 0;
    const isHole = index > 0;
    return isClockwise === isHole ? ring : [...ring].reverse();
  });
}

export function orientGeometry(geometry: Geometry): Geometry {
  switch (geometry.type) {
    case 'Polygon':
      return { type: 'Polygon', coordinates: orientRings(geometry.coordinates) };
    case 'MultiPolygon':
      return { type: 'MultiPolygon', coordinates: geometry.coordinates.map(orientRings) };
    default:
      return geometry;
  }
}
