import { getPositionAtOffset, type Camera } from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import { useEffect, useMemo } from 'react';
import type { MapState } from '../../map/MapController';
import { useIdleCamera } from '../../map/useIdleCamera';
import { useMap, useMapState } from '../../map/useMap';
import { getPressToleranceM } from '../pressTolerance';

/** The position under the mouse or, without one, at the camera's center, where the reticle is. */
export function getCrosshairPosition({
  camera,
  mouseOffset,
}: Pick<MapState, 'camera' | 'mouseOffset'>): Position {
  return mouseOffset ? getPositionAtOffset(camera, mouseOffset) : camera.center;
}

interface CrosshairControls {
  getPosition: () => Position;
  /** Pans the map until `position` is under the reticle. */
  setPosition: (position: Position) => void;
}

export function useCrosshair(): CrosshairControls {
  const map = useMap();
  return {
    getPosition: () => getCrosshairPosition(map.state.getState()),
    setPosition: (center) => map.moveCamera({ center }),
  };
}

/** Pans each new `position` under the reticle. Does nothing while `mouseOffset` is set. */
export function useInitialCrosshairPosition(position: Position | undefined): void {
  const map = useMap();
  useEffect(() => {
    if (position && !map.state.getState().mouseOffset) map.moveCamera({ center: position });
  }, [map, position]);
}

interface CrosshairState {
  camera: Camera;
  position: Position;
  toleranceM: number;
}

/** Updates on each mouse move, and when the camera becomes idle. */
export function useIdleCrosshair(): CrosshairState {
  const camera = useIdleCamera();
  const mouseOffset = useMapState((state) => state.mouseOffset);
  return useMemo(
    () => ({
      camera,
      position: getCrosshairPosition({ camera, mouseOffset }),
      toleranceM: getPressToleranceM({ camera, mouseOffset }),
    }),
    [camera, mouseOffset],
  );
}
