import {
  getMetersPerMercatorUnit,
  projectPosition,
  unprojectPoint,
  type MercatorPoint,
} from '../geo/mercator';
import type { Bounds, Position } from '../model/geometry';
import type { Point } from '../pdf/affine';
import { formatNumber } from '../units/quantities';
import type { Rectangle } from './pageSetup';

const PAPER_METERS_PER_POINT = 0.0254 / 72;
const MIN_SCALE = 1000;
/** Beyond this, Web Mercator's scale varies by several percent from the top of a page to its bottom. */
const MAX_SCALE = 1_000_000;

/** Each scale is the denominator of its ratio: 24,000 for 1:24,000. */
export const FIXED_SCALES = [6000, 12_000, 24_000, 50_000, 63_360, 100_000];

/** The ground that a page's map frame shows: north up, in Web Mercator. */
export interface PrintArea {
  frame: Rectangle;
  bounds: Bounds;
  /** On the ground, at the center of the frame. */
  metersPerPoint: number;
  worldSizePt: number;
  toPagePoint: (point: MercatorPoint) => Point;
}

export function getPrintArea(frame: Rectangle, center: Position, scale: number): PrintArea {
  const metersPerPoint = scale * PAPER_METERS_PER_POINT;
  const worldSizePt = getMetersPerMercatorUnit(center[1]) / metersPerPoint;
  const [width, height] = [frame.width / worldSizePt, frame.height / worldSizePt];
  const centerPoint = projectPosition(center);
  // A georeference cannot cross the 180th meridian.
  const left = Math.max(0, Math.min(1 - width, centerPoint.x - width / 2));
  const top = centerPoint.y - height / 2;
  const [west, north] = unprojectPoint({ x: left, y: top });
  const [east, south] = unprojectPoint({ x: left + width, y: top + height });
  return {
    frame,
    bounds: [west, south, east, north],
    metersPerPoint,
    worldSizePt,
    toPagePoint: ({ x, y }) => [
      frame.x + (x - left) * worldSizePt,
      frame.y + (y - top) * worldSizePt,
    ],
  };
}

/** The printable scale, to three digits, at which a point on paper covers `metersPerPoint`. */
export function getNearestScale(metersPerPoint: number): number {
  const scale = Number((metersPerPoint / PAPER_METERS_PER_POINT).toPrecision(3));
  return Math.max(MIN_SCALE, Math.min(MAX_SCALE, scale));
}

export function formatScale(scale: number): string {
  return `1:${formatNumber(scale)}`;
}
