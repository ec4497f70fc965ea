import {
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  union,
  type Path64,
  type Point64,
} from 'clipper2-ts';
import simplify from 'simplify-js';
import { getBounds, getBoundsCenter } from '../geo/bounds';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/sphere';
import { getPaths, getPolygons, type Position } from '../model/geometry';
import type { AlertZone } from './alertZones';

/** Clipper works on integers. */
const UNITS_PER_METER = 10;
/** The simplification tolerance, as a fraction of the radius. */
const RELATIVE_TOLERANCE = 0.05;
/** Offsetting more vertices than this would block the JavaScript thread noticeably. */
const MAX_VERTEX_COUNT = 3000;

/**
 * The rings that bound `zone`, for drawing only. Returns the feature's own paths when the radius is
 * 0, or is too small to simplify a very detailed shape.
 */
export function buildZoneOutline({ geometry, alertRadiusM }: AlertZone): Position[][] {
  if (alertRadiusM === 0) return getPaths(geometry);

  const [centerLon, centerLat] = getBoundsCenter(getBounds(geometry));
  const yScale = METERS_PER_DEGREE * UNITS_PER_METER;
  const xScale = yScale * Math.cos(centerLat * RADIANS_PER_DEGREE);
  const radius = alertRadiusM * UNITS_PER_METER;

  function projectPath(path: Position[]): Path64 {
    const points = path.map((position) => ({
      x: Math.round((position[0] - centerLon) * xScale),
      y: Math.round((position[1] - centerLat) * yScale),
    }));
    const simplifiedPoints = simplify(points, radius * RELATIVE_TOLERANCE);
    // A ring that is smaller than the tolerance would collapse.
    return simplifiedPoints.length < 4 ? points : simplifiedPoints;
  }

  function unprojectPoint({ x, y }: Point64): Position {
    return [centerLon + x / xScale, centerLat + y / yScale];
  }

  const isPolygon = getPolygons(geometry).length > 0;
  const parts = isPolygon ? getPolygons(geometry) : [getPaths(geometry)];
  const projectedParts = parts.map((paths) => paths.map(projectPath));
  if (projectedParts.flat(2).length > MAX_VERTEX_COUNT) return getPaths(geometry);

  // The union gives outer rings and holes the opposite windings that offsetting requires.
  const paths = projectedParts.flatMap((part) =>
    isPolygon ? union(part, FillRule.EvenOdd) : part,
  );
  const rings = inflatePaths(
    paths,
    radius,
    JoinType.Round,
    isPolygon ? EndType.Polygon : EndType.Round,
  );
  return rings.map((ring) => [...ring, ...ring.slice(0, 1)].map(unprojectPoint));
}
