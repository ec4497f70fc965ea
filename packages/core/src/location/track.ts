import { buildLineGeometry, convertToGeometry } from '../editing/shape';
import { getAreaM2, getLengthM } from '../geo/measurements';
import { getDistanceM } from '../geo/sphere';
import type { Geometry, Position } from '../model/geometry';
import { SECOND_MS } from '../time/durations';
import { isFixGap, type LocationFix } from './locationFix';

export const MAX_TRACK_ACCURACY_M = 30;
/** Faster than a helicopter that maps a perimeter, so only a position jump exceeds it. */
const MAX_SPEED_MPS = 100;
const MIN_VERTEX_SPACING_M = 5;
/** Points stored while stationary distinguish standing still from a gap in fixes. */
const STATIONARY_INTERVAL_MS = 20 * SECOND_MS;
/** The part of a loop's perimeter that must have been walked. */
const MIN_WALKED_FRACTION = 0.85;
/** Area over perimeter squared, as for a rectangle about 20 times as long as it is wide. */
const MIN_LOOP_COMPACTNESS = 0.01;

export interface TrackPoint extends Omit<LocationFix, 'courseDeg'> {
  /** How many times the recording had been paused before this point. */
  pauseCount: number;
}

/** A displacement within the fix's uncertainty is jitter, which would inflate the length. */
function hasMoved(from: Position, to: TrackPoint): boolean {
  return getDistanceM(from, to.position) >= Math.max(MIN_VERTEX_SPACING_M, to.accuracyM);
}

export function shouldStorePoint(previous: TrackPoint | undefined, point: TrackPoint): boolean {
  if (point.accuracyM > MAX_TRACK_ACCURACY_M) return false;
  if (previous?.pauseCount !== point.pauseCount) return true;

  const elapsedMs = Math.max(SECOND_MS, Math.abs(point.timeMs - previous.timeMs));
  const speedMps = getDistanceM(previous.position, point.position) / (elapsedMs / SECOND_MS);
  if (speedMps > MAX_SPEED_MPS) return false;
  return hasMoved(previous.position, point) || elapsedMs >= STATIONARY_INTERVAL_MS;
}

/** The paths that were walked. A pause or a gap in fixes ends a path. */
export function buildTrackPaths(points: TrackPoint[]): Position[][] {
  const paths: Position[][] = [];
  let path: Position[] = [];
  let previous: TrackPoint | undefined;
  for (const point of points) {
    if (previous?.pauseCount !== point.pauseCount || isFixGap(previous, point)) {
      path = [];
      paths.push(path);
    }
    const lastVertex = path.at(-1);
    if (!lastVertex || hasMoved(lastVertex, point)) path.push(point.position);
    previous = point;
  }
  return paths.filter(({ length }) => length >= 2);
}

/** Null when nothing was walked. */
export function buildTrackLine(paths: Position[][]): Geometry | null {
  return paths.length > 0 ? buildLineGeometry(paths) : null;
}

/** Joins the paths in the order walked, and the end to the start. Null below 3 vertices. */
export function buildTrackPolygon(paths: Position[][]): Geometry | null {
  return convertToGeometry({ kind: 'polygon', paths: [{ vertices: paths.flat(), isHole: false }] });
}

/** Whether the track goes around an area, unlike one that ends elsewhere or retraces itself. */
export function isTrackLoop(paths: Position[][]): boolean {
  const polygon = buildTrackPolygon(paths);
  if (!polygon) return false;
  const perimeterM = getLengthM(polygon);
  return (
    getLengthM(buildLineGeometry(paths)) >= MIN_WALKED_FRACTION * perimeterM &&
    getAreaM2(polygon) >= MIN_LOOP_COMPACTNESS * perimeterM ** 2
  );
}
