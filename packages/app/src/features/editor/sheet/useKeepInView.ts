import {
  getCenterForOffset,
  getPositionAtOffset,
  getScreenOffset,
  getUncoveredCenter,
  isUncovered,
} from '@wildland/core/geo/camera';
import { getNearestPoint } from '@wildland/core/geo/nearestPoint';
import type { Geometry } from '@wildland/core/model/geometry';
import type { MapController } from '../../map/MapController';
import { useAutoFraming } from '../../map/useAutoFraming';
import { useMap } from '../../map/useMap';
import { getUncoveredViewport } from '../../map/viewport';

/** Pans the map, if a sheet or a banner covers the nearest point of `geometry`. */
function revealGeometry(map: MapController, geometry: Geometry): void {
  const { camera } = map.state.getState();
  const viewport = getUncoveredViewport(map.state.getState());
  const center = getUncoveredCenter(viewport);
  const position = getNearestPoint(geometry, getPositionAtOffset(camera, center));
  const offset = getScreenOffset(camera, position);
  // The edge of a polygon that was pressed on the inside can be miles off the screen.
  const isOnCanvas =
    Math.abs(offset.x) < viewport.width / 2 && Math.abs(offset.y) < viewport.height / 2;
  if (isOnCanvas && !isUncovered(viewport, offset))
    map.moveCamera({ center: getCenterForOffset(camera, position, center) });
}

/**
 * Keeps `geometry` clear of the sheet until the user moves the map. `isFramed` fits all of it,
 * instead of moving the map as little as possible.
 */
export function useKeepInView(geometry: Geometry, isFramed: boolean): void {
  const map = useMap();
  useAutoFraming(() => (isFramed ? map.showGeometry(geometry) : revealGeometry(map, geometry)));
}
