import {
  getCenterForOffset,
  getPositionAtOffset,
  getUncoveredCenter,
  type Camera,
  type ScreenOffset,
} from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import { useEffect, useMemo, useRef } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { MapState } from '../../map/MapController';
import { getUncoveredViewport } from '../../map/useCameraRequests';
import { useIdleMapState } from '../../map/useIdleMapState';
import { useMap, useMapEvent, useMapState } from '../../map/useMap';
import { getPressToleranceM } from '../pressTolerance';

const MIN_SHEET_CLEARANCE = 72;

/** Where the reticle rests. It ignores the height of the sheet unless that would cover it, so it holds its aim. */
export function getCrosshairOffset({
  size,
  sheetInsets,
}: Pick<MapState, 'size' | 'sheetInsets'>): ScreenOffset {
  if (!size) return { x: 0, y: 0 };
  const { x, y } = getUncoveredCenter(getUncoveredViewport(size, { ...sheetInsets, bottom: 0 }));
  const maxY = size.height / 2 - sheetInsets.bottom - MIN_SHEET_CLEARANCE;
  return { x, y: Math.min(y, maxY) };
}

/** The position under the mouse or, without one, under the reticle. */
export function getCrosshairPosition(
  state: Pick<MapState, 'camera' | 'size' | 'sheetInsets' | 'mouseOffset'>,
): Position {
  return getPositionAtOffset(state.camera, state.mouseOffset ?? getCrosshairOffset(state));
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

/**
 * Aims at `target`, and again whenever the sheet displaces the reticle, until the user moves the
 * map. The map holds still under a mouse.
 */
export function useInitialAim(target: Position | undefined): void {
  const map = useMap();
  const crosshair = useCrosshair();
  const { x, y } = useMapState(useShallow(getCrosshairOffset));
  const abandonedTargetRef = useRef<Position>(undefined);
  useMapEvent('gesture', () => {
    abandonedTargetRef.current = target;
  });
  useEffect(() => {
    if (!target || target === abandonedTargetRef.current) return;
    if (!map.state.getState().mouseOffset) crosshair.aimAt(target);
  }, [map, crosshair, target, x, y]);
}

interface Aim {
  camera: Camera;
  position: Position;
  toleranceM: number;
}

/** What the crosshair points at. It follows a mouse at once, and the map once that comes to rest. */
export function useAim(): Aim {
  const idleState = useIdleMapState();
  const mouseOffset = useMapState((state) => state.mouseOffset);
  return useMemo(() => {
    const state = { ...idleState, mouseOffset };
    return {
      camera: state.camera,
      position: getCrosshairPosition(state),
      toleranceM: getPressToleranceM(state),
    };
  }, [idleState, mouseOffset]);
}
