import type { Geometry, Position } from '../model/geometry';

export function isClockwise(ring: Position[]): boolean {
  let doubledArea = 0;
  let previous = ring.at(-1);
  for (const position of ring) {
    if (previous) doubledArea += (position[0] - previous[0]) * (position[1] + previous[1]);
    previous = position;
  }
  return doubledArea > 0;
}

/** RFC 7946 requires a counterclockwise outer ring and clockwise holes. */
function orientRings(rings: Position[][]): Position[][] {
  return rings.map((ring, index) => (isClockwise(ring) === index > 0 ? ring : [...ring].reverse()));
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
