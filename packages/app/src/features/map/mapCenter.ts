import { getPositionAtOffset, type ScreenOffset } from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import type { MapState } from './MapController';

/** The map continues beneath a side panel, so the center that the user sees is farther right. */
export function getMapCenterOffset({ sheetInsets }: Pick<MapState, 'sheetInsets'>): ScreenOffset {
  return { x: sheetInsets.left / 2, y: 0 };
}

export function getMapCenter(state: Pick<MapState, 'camera' | 'sheetInsets'>): Position {
  return getPositionAtOffset(state.camera, getMapCenterOffset(state));
}
