import type { Bounds, Geometry, Position } from '../model/geometry';
import { getBoundsCenter } from './bounds';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from './sphere';

/** The part of the Earth that a Web Mercator map shows. */
export const WORLD_BOUNDS: Bounds = [-180, -85, 180, 85];

/** Null when the two do not touch. */
export function intersectBounds(a: Bounds, b: Bounds): Bounds | null {
  const [west, south] = [Math.max(a[0], b[0]), Math.max(a[1], b[1])];
  const [east, north] = [Math.min(a[2], b[2]), Math.min(a[3], b[3])];
  return west <= east && south <= north ? [west, south, east, north] : null;
}

export function containsPoint([west, south, east, north]: Bounds, [lon, lat]: Position): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function buildBoundsPolygon([west, south, east, north]: Bounds): Geometry {
  return {
    type: 'Polygon',
    coordinates: [
      [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ],
    ],
  };
}

function subtractOneBounds(bounds: Bounds, cover: Bounds): Bounds[] {
  const overlap = intersectBounds(bounds, cover);
  if (!overlap) return [bounds];

  const [west, south, east, north] = bounds;
  const remainders: Bounds[] = [];
  if (west < overlap[0]) remainders.push([west, south, overlap[0], north]);
  if (east > overlap[2]) remainders.push([overlap[2], south, east, north]);
  if (south < overlap[1]) remainders.push([overlap[0], south, overlap[2], overlap[1]]);
  if (north > overlap[3]) remainders.push([overlap[0], overlap[3], overlap[2], north]);
  return remainders;
}

/** The parts of `bounds`, which may be a point or a line, that lie outside all of `covers`. */
export function subtractBounds(bounds: Bounds, covers: Bounds[]): Bounds[] {
  return covers.reduce<Bounds[]>(
    (parts, cover) => parts.flatMap((part) => subtractOneBounds(part, cover)),
    [bounds],
  );
}

function getMetersPerLonDegree(lat: number): number {
  return METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function getBoundsSizeM(bounds: Bounds): { widthM: number; heightM: number } {
  return {
    widthM: (bounds[2] - bounds[0]) * getMetersPerLonDegree(getBoundsCenter(bounds)[1]),
    heightM: (bounds[3] - bounds[1]) * METERS_PER_DEGREE,
  };
}

/** Adds at least `marginM` on each side, up to the antimeridian and the poles. */
export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const south = Math.max(-90, bounds[1] - marginM / METERS_PER_DEGREE);
  const north = Math.min(90, bounds[3] + marginM / METERS_PER_DEGREE);
  const lonMargin = marginM / getMetersPerLonDegree(Math.max(-south, north));
  return [
    Math.max(-180, bounds[0] - lonMargin),
    south,
    Math.min(180, bounds[2] + lonMargin),
    north,
  ];
}

/** Bounds that contain every position within `distanceM` of `bounds`, also across the antimeridian. */
export function getSearchBounds(bounds: Bounds, distanceM: number): Bounds {
  const expanded = expandBounds(bounds, distanceM);
  const reachesAntimeridian = expanded[0] === -180 || expanded[2] === 180;
  return reachesAntimeridian ? [-180, expanded[1], 180, expanded[3]] : expanded;
}
