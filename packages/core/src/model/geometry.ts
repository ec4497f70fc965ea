import * as v from 'valibot';

/** WGS 84 degrees, in GeoJSON order. */
export type Position = [lon: number, lat: number, ...elevationM: number[]];

export type Bounds = [west: number, south: number, east: number, north: number];

function isPosition(input: unknown): boolean {
  if (!Array.isArray(input) || input.length < 2 || input.length > 3) return false;
  if (!input.every(Number.isFinite)) return false;
  const position = input as Position;
  return Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90;
}

// A predicate validates in place; a tuple schema would copy each vertex of a large perimeter.
export const positionSchema = v.custom<Position>(
  isPosition,
  'Latitude must be within ±90° and longitude within ±180°.',
);

const lineSchema = v.pipe(
  v.array(positionSchema),
  v.minLength(2, 'A line needs at least 2 points.'),
);

const ringSchema = v.pipe(
  v.array(positionSchema),
  v.minLength(4, 'A polygon needs at least 3 points.'),
  v.check(isClosedRing, 'A polygon must end where it starts.'),
);

const polygonSchema = v.pipe(v.array(ringSchema), v.nonEmpty('A polygon needs at least 3 points.'));

const EMPTY_GEOMETRY_MESSAGE = 'The shape has no points.';

export const geometrySchema = v.variant('type', [
  v.object({ type: v.literal('Point'), coordinates: positionSchema }),
  v.object({ type: v.literal('LineString'), coordinates: lineSchema }),
  v.object({ type: v.literal('Polygon'), coordinates: polygonSchema }),
  v.object({
    type: v.literal('MultiPoint'),
    coordinates: v.pipe(v.array(positionSchema), v.nonEmpty(EMPTY_GEOMETRY_MESSAGE)),
  }),
  v.object({
    type: v.literal('MultiLineString'),
    coordinates: v.pipe(v.array(lineSchema), v.nonEmpty(EMPTY_GEOMETRY_MESSAGE)),
  }),
  v.object({
    type: v.literal('MultiPolygon'),
    coordinates: v.pipe(v.array(polygonSchema), v.nonEmpty(EMPTY_GEOMETRY_MESSAGE)),
  }),
]);

export type Geometry = v.InferOutput<typeof geometrySchema>;

export function isClosedRing(ring: Position[]): boolean {
  const first = ring[0];
  const last = ring[ring.length - 1];
  return first?.[0] === last?.[0] && first?.[1] === last?.[1];
}

/** Returns each vertex sequence: a point as a sequence of one, a line part, or a polygon ring. */
export function getPaths(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
  }
}

export function countVertices(paths: Position[][]): number {
  return paths.reduce((vertexCount, path) => vertexCount + path.length, 0);
}

/** Returns each polygon as its outer ring followed by its holes; empty for points and lines. */
export function getPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}
