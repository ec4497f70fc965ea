import {
  getCenterForOffset,
  getPositionAtOffset,
  getUncoveredCenter,
  type Camera,
  type ScreenOffset,
} from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { MapState } from '../../map/MapController';
import { getUncoveredViewport } from '../../map/useCameraRequests';
import { useMap, useMapEvent, useMapState } from '../../map/useMap';

const MIN_SHEET_CLEARANCE = 36;
const CAMERA_IDLE_DELAY_MS = 100;

/** The crosshair ignores the height of the sheet unless that would cover it, so it holds its aim. */
export function getCrosshairOffset({
  size,
  sheetInsets,
}: Pick<MapState, 'size' | 'sheetInsets'>): ScreenOffset {
  if (!size) return { x: 0, y: 0 };
  const { x, y } = getUncoveredCenter(getUncoveredViewport(size, { ...sheetInsets, bottom: 0 }));
  const maxY = size.height / 2 - sheetInsets.bottom - MIN_SHEET_CLEARANCE;
  return { x, y: Math.min(y, maxY) };
}

export function getCrosshairPosition(state: MapState): Position {
  return getPositionAtOffset(state.camera, getCrosshairOffset(state));
}

interface CrosshairControls {
  getPosition: () => Position;
  /** Pans the map until `position` is under the crosshair. */
  aimAt: (position: Position) => void;
}

export function useCrosshair(): CrosshairControls {
  const map = useMap();
  return useMemo(
    () => ({
      getPosition: () => getCrosshairPosition(map.state.getState()),
      aimAt(position) {
        const state = map.state.getState();
        map.moveCamera({
          center: getCenterForOffset(state.camera, position, getCrosshairOffset(state)),
        });
      },
    }),
    [map],
  );
}

/** Aims at `target`, and again whenever the sheet displaces the crosshair, until the user moves the map. */
export function useInitialAim(target: Position | undefined): void {
  const crosshair = useCrosshair();
  const { x, y } = useMapState(useShallow(getCrosshairOffset));
  const abandonedTargetRef = useRef<Position>(undefined);
  useMapEvent('gesture', () => {
    abandonedTargetRef.current = target;
  });
  useEffect(() => {
    if (target && target !== abandonedTargetRef.current) crosshair.aimAt(target);
  }, [crosshair, target, x, y]);
}

interface Aim {
  camera: Camera;
  position: Position;
}

function getAim(state: MapState): Aim {
  return { camera: state.camera, position: getCrosshairPosition(state) };
}

/** Where the crosshair last came to rest, for work that is too slow to repeat on every frame. */
export function useIdleAim(): Aim {
  const map = useMap();
  const [aim, setAim] = useState(() => getAim(map.state.getState()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = map.state.subscribe((state, previous) => {
      if (state.camera === previous.camera && state.sheetInsets === previous.sheetInsets) return;
      clearTimeout(timer);
      timer = setTimeout(() => setAim(getAim(state)), CAMERA_IDLE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [map]);
  return aim;
}
