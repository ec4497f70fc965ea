import type { Bounds, Position } from '../model/geometry';
import { getMetersPerMercatorUnit, projectPosition, unprojectPoint } from './mercator';

/** Mapbox and MapLibre both draw the world 512 points wide at zoom 0. */
const WORLD_SIZE_PT = 512;

export interface Camera {
  center: Position;
  zoom: number;
  /** The compass direction at the top of the screen. */
  bearingDeg: number;
}

/** The size of the map view and the margins that controls cover, in points. */
export interface Viewport {
  width: number;
  height: number;
  padding: { top: number; right: number; bottom: number; left: number };
}

export function getMetersPerPoint(camera: Camera): number {
  return getMetersPerMercatorUnit(camera.center[1]) / (WORLD_SIZE_PT * 2 ** camera.zoom);
}

/** The north-up camera that centers `bounds` in the uncovered part of `viewport`. */
export function fitCameraToBounds(bounds: Bounds, viewport: Viewport, maxZoom: number): Camera {
  const { top, right, bottom, left } = viewport.padding;
  const northwest = projectPosition([bounds[0], bounds[3]]);
  const southeast = projectPosition([bounds[2], bounds[1]]);
  const worldSizePt = Math.min(
    Math.max(1, viewport.width - left - right) / (southeast.x - northwest.x),
    Math.max(1, viewport.height - top - bottom) / (southeast.y - northwest.y),
    WORLD_SIZE_PT * 2 ** maxZoom,
  );
  const center = unprojectPoint({
    x: (northwest.x + southeast.x + (right - left) / worldSizePt) / 2,
    y: (northwest.y + southeast.y + (bottom - top) / worldSizePt) / 2,
  });
  return { center, zoom: Math.max(0, Math.log2(worldSizePt / WORLD_SIZE_PT)), bearingDeg: 0 };
}
