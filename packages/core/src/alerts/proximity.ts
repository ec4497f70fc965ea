import { getBounds } from '../geo/bounds';
import { getNearestPoint, getWindingNumber, isInsideRings } from '../geo/nearestPoint';
import { getSearchBounds } from '../geo/rectangles';
import { doSegmentsCross, type Segment } from '../geo/segmentCrossing';
import { getDistanceM } from '../geo/sphere';
import { getPaths, getPolygons, type Geometry, type Position } from '../model/geometry';
import { createBoundsIndex, type BoundsIndex } from './boundsIndex';

const SEGMENTS_PER_CHUNK = 16;

interface PathChunk {
  path: Position[];
  /** The polygon of a MultiPolygon that the chunk belongs to; otherwise 0. */
  partIndex: number;
  ringIndex: number;
}

// Geometries are immutable, so object identity is a valid cache key.
const chunkIndexCache = new WeakMap<Geometry, BoundsIndex<PathChunk>>();

function splitIntoChunks(geometry: Geometry): PathChunk[] {
  const parts = geometry.type === 'MultiPolygon' ? geometry.coordinates : [getPaths(geometry)];
  const chunks: PathChunk[] = [];
  for (const [partIndex, paths] of parts.entries()) {
    for (const [ringIndex, path] of paths.entries()) {
      for (let start = 0; start < path.length; start += SEGMENTS_PER_CHUNK) {
        chunks.push({
          path: path.slice(start, start + SEGMENTS_PER_CHUNK + 1),
          partIndex,
          ringIndex,
        });
      }
    }
  }
  return chunks;
}

/** Built on first use, so a geometry that the device never comes near costs nothing. */
function getChunkIndex(geometry: Geometry): BoundsIndex<PathChunk> {
  const index =
    chunkIndexCache.get(geometry) ??
    createBoundsIndex(splitIntoChunks(geometry), ({ path }) =>
      getBounds({ type: 'LineString', coordinates: path }),
    );
  chunkIndexCache.set(geometry, index);
  return index;
}

function findNearbyPaths(geometry: Geometry, [lon, lat]: Position, radiusM: number): Position[][] {
  return getChunkIndex(geometry)
    .findIntersecting(getSearchBounds([lon, lat, lon, lat], radiusM))
    .map(({ path }) => path);
}

function getDistanceToPathM(path: Position[], position: Position): number {
  return getDistanceM(
    position,
    getNearestPoint({ type: 'LineString', coordinates: path }, position),
  );
}

/** A winding number counts the edges east of the position, so it needs only those chunks. */
function isInsidePolygon(geometry: Geometry, position: Position): boolean {
  if (getPolygons(geometry).length === 0) return false;

  const [lon, lat] = position;
  const chunks = getChunkIndex(geometry).findIntersecting([lon, lat, 180, lat]);
  const windingNumbersByPart = new Map<number, number[]>();
  for (const { path, partIndex, ringIndex } of chunks) {
    const windingNumbers = windingNumbersByPart.get(partIndex) ?? [];
    windingNumbers[ringIndex] = (windingNumbers[ringIndex] ?? 0) + getWindingNumber(path, position);
    windingNumbersByPart.set(partIndex, windingNumbers);
  }
  return [...windingNumbersByPart.values()].some(isInsideRings);
}

/** Whether `position` is inside a polygon, or within `radiusM` of a point, segment or edge. */
export function isPositionNear(geometry: Geometry, position: Position, radiusM: number): boolean {
  return (
    isInsidePolygon(geometry, position) ||
    findNearbyPaths(geometry, position, radiusM).some(
      (path) => getDistanceToPathM(path, position) <= radiusM,
    )
  );
}

/** Whether `segment`, whose ends are both farther than `radiusM` from `geometry`, comes that near. */
export function doesSegmentPassNear(
  geometry: Geometry,
  segment: Segment,
  radiusM: number,
): boolean {
  const [start, end] = segment;
  const searchRadiusM = radiusM + getDistanceM(start, end);
  return findNearbyPaths(geometry, end, searchRadiusM)
    .filter((path) => getDistanceToPathM(path, end) <= searchRadiusM)
    .some((path) =>
      path.some(
        (vertex, index) =>
          getDistanceToPathM(segment, vertex) <= radiusM ||
          doSegmentsCross(segment, [path[index - 1] ?? vertex, vertex]),
      ),
    );
}
