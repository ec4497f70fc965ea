import {
  getCenterForOffset,
  getPositionAtOffset,
  getScreenOffset,
  getUncoveredCenter,
  isUncovered,
} from '@wildland/core/geo/camera';
import { getNearestPoint } from '@wildland/core/geo/nearestPoint';
import type { Geometry } from '@wildland/core/model/geometry';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getFramingViewport } from '../../map/useCameraRequests';
import { useMap, useMapEvent, useMapState } from '../../map/useMap';

/** Keeps `geometry` clear of the sheet as its height changes, until the user moves the map. */
export function useKeepInView(geometry: Geometry, isFramed: boolean): void {
  const map = useMap();
  const { left, bottom } = useMapState((state) => state.sheetInsets);
  const hasUserMovedRef = useRef(false);
  useMapEvent('gesture', () => {
    hasUserMovedRef.current = true;
  });

  const revealGeometry = useEffectEvent(() => {
    const { camera, size } = map.state.getState();
    if (!size || hasUserMovedRef.current) return;
    if (isFramed) {
      map.showGeometry(geometry);
      return;
    }
    const viewport = getFramingViewport(size, map.state.getState());
    const center = getUncoveredCenter(viewport);
    const position = getNearestPoint(geometry, getPositionAtOffset(camera, center));
    const offset = getScreenOffset(camera, position);
    // The edge of a polygon that was pressed on the inside can be miles off the screen.
    const isOnScreen = Math.abs(offset.x) < size.width / 2 && Math.abs(offset.y) < size.height / 2;
    if (isOnScreen && !isUncovered(viewport, offset))
      map.moveCamera({ center: getCenterForOffset(camera, position, center) });
  });

  useEffect(() => {
    if (left + bottom > 0) revealGeometry();
  }, [left, bottom]);
}
