import type { Bounds } from '../model/geometry';
import { getMetersPerPoint, getPositionAtOffset, type Camera, type Viewport } from './camera';
import { getMetersPerMercatorUnit, projectPosition, unprojectPoint } from './mercator';
import { intersectBounds, WORLD_BOUNDS } from './rectangles';
import { RADIANS_PER_DEGREE } from './sphere';

/** A camera and the ground that it shows. */
export interface MapView {
  camera: Camera;
  bounds: Bounds;
}

/** The bounds around what `viewport` shows inside its padding, which may be negative. */
export function getViewportBounds(camera: Camera, viewport: Viewport): Bounds {
  const { top, right, bottom, left } = viewport.padding;
  const width = Math.max(1, viewport.width - left - right);
  const height = Math.max(1, viewport.height - top - bottom);
  const center = projectPosition(
    getPositionAtOffset(camera, { x: (left - right) / 2, y: (top - bottom) / 2 }),
  );

  const unitsPerPoint = getMetersPerPoint(camera) / getMetersPerMercatorUnit(camera.center[1]);
  const sine = Math.abs(Math.sin(camera.bearingDeg * RADIANS_PER_DEGREE));
  const cosine = Math.abs(Math.cos(camera.bearingDeg * RADIANS_PER_DEGREE));
  const halfWidth = ((width * cosine + height * sine) * unitsPerPoint) / 2;
  const halfHeight = ((width * sine + height * cosine) * unitsPerPoint) / 2;

  const [west, north] = unprojectPoint({ x: center.x - halfWidth, y: center.y - halfHeight });
  const [east, south] = unprojectPoint({ x: center.x + halfWidth, y: center.y + halfHeight });
  return intersectBounds([west, south, east, north], WORLD_BOUNDS) ?? WORLD_BOUNDS;
}
