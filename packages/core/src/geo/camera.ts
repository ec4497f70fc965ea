import type { Bounds, Position } from '../model/geometry';
import { getMetersPerMercatorUnit, projectPosition, unprojectPoint } from './mercator';
import { normalizeSignedDeg, RADIANS_PER_DEGREE } from './sphere';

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

/** Points to the right of and below the center of the map view. */
export interface ScreenOffset {
  x: number;
  y: number;
}

export const NO_OFFSET: ScreenOffset = { x: 0, y: 0 };

export function addOffsets(a: ScreenOffset, b: ScreenOffset): ScreenOffset {
  return { x: a.x + b.x, y: a.y + b.y };
}

function getWorldSizePt(zoom: number): number {
  return WORLD_SIZE_PT * 2 ** zoom;
}

export function getMetersPerPoint(camera: Camera): number {
  return getMetersPerMercatorUnit(camera.center[1]) / getWorldSizePt(camera.zoom);
}

function rotateClockwise({ x, y }: ScreenOffset, angleDeg: number): ScreenOffset {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Where `camera` draws `position`, in the copy of the world nearest to its center. */
export function getScreenOffset(camera: Camera, position: Position): ScreenOffset {
  const worldSizePt = getWorldSizePt(camera.zoom);
  const northUpOffset = {
    x: (normalizeSignedDeg(position[0] - camera.center[0]) / 360) * worldSizePt,
    y: (projectPosition(position).y - projectPosition(camera.center).y) * worldSizePt,
  };
  return rotateClockwise(northUpOffset, -camera.bearingDeg);
}

/** The position that `camera` draws at `offset`. */
export function getPositionAtOffset(camera: Camera, offset: ScreenOffset): Position {
  const worldSizePt = getWorldSizePt(camera.zoom);
  const center = projectPosition(camera.center);
  const { x, y } = rotateClockwise(offset, camera.bearingDeg);
  const [lon, lat] = unprojectPoint({
    x: center.x + x / worldSizePt,
    y: center.y + y / worldSizePt,
  });
  return [normalizeSignedDeg(lon), lat];
}

/** The center at which `camera` would draw `position` at `offset`. */
export function getCenterForOffset(
  camera: Camera,
  position: Position,
  offset: ScreenOffset,
): Position {
  return getPositionAtOffset({ ...camera, center: position }, { x: -offset.x, y: -offset.y });
}

export function getUncoveredCenter({ padding }: Viewport): ScreenOffset {
  return { x: (padding.left - padding.right) / 2, y: (padding.top - padding.bottom) / 2 };
}

export function isUncovered({ width, height, padding }: Viewport, offset: ScreenOffset): boolean {
  const [x, y] = [offset.x + width / 2, offset.y + height / 2];
  return (
    x >= padding.left &&
    x <= width - padding.right &&
    y >= padding.top &&
    y <= height - padding.bottom
  );
}

/** The north-up camera that centers `bounds` in the uncovered part of `viewport`. */
export function fitCameraToBounds(bounds: Bounds, viewport: Viewport, maxZoom: number): Camera {
  const { top, right, bottom, left } = viewport.padding;
  const northwest = projectPosition([bounds[0], bounds[3]]);
  const southeast = projectPosition([bounds[2], bounds[1]]);
  const worldSizePt = Math.min(
    Math.max(1, viewport.width - left - right) / (southeast.x - northwest.x),
    Math.max(1, viewport.height - top - bottom) / (southeast.y - northwest.y),
    getWorldSizePt(maxZoom),
  );
  const center = unprojectPoint({
    x: (northwest.x + southeast.x + (right - left) / worldSizePt) / 2,
    y: (northwest.y + southeast.y + (bottom - top) / worldSizePt) / 2,
  });
  return { center, zoom: Math.max(0, Math.log2(worldSizePt / WORLD_SIZE_PT)), bearingDeg: 0 };
}
