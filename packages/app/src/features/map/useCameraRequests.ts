import { fitCameraToBounds, type Viewport } from '@wildland/core/geo/camera';
import { useIsFocused } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import type { MapHandle } from '../../services/MapRenderer';
import type { SheetInsets } from '../../ui/Sheet';
import { useAnimationDurationMs } from '../../ui/useAnimationDurationMs';
import type { MapState } from './MapController';
import { useMap, useMapState } from './useMap';

const EDGE_MARGIN = 36;
/** Without a panel there is room to spare for a banner that appears after the map has moved. */
const SPARE_MARGIN = 32;
const BANNER_MARGIN = 16;
// The fractions of the map's height that the header, and the toolbar with the tabs, cover.
const TOP_CONTROLS_FRACTION = 0.15;
const BOTTOM_CONTROLS_FRACTION = 0.28;

/** The area of a map of `size` that neither its controls nor a sheet cover. */
export function getUncoveredViewport(
  size: { width: number; height: number },
  sheetInsets: SheetInsets,
): Viewport {
  return {
    ...size,
    padding: {
      top: size.height * TOP_CONTROLS_FRACTION,
      right: EDGE_MARGIN,
      bottom: Math.max(size.height * BOTTOM_CONTROLS_FRACTION, sheetInsets.bottom + EDGE_MARGIN),
      left: sheetInsets.left + EDGE_MARGIN,
    },
  };
}

/** The part of the uncovered area in which a subject is also clear of the banners. */
export function getFramingViewport(
  size: { width: number; height: number },
  { panel, sheetInsets, topInset }: MapState,
): Viewport {
  const { padding } = getUncoveredViewport(size, sheetInsets);
  const margin = panel ? 0 : SPARE_MARGIN;
  const top = Math.max(padding.top + margin, topInset + BANNER_MARGIN);
  return { ...size, padding: { ...padding, top, bottom: padding.bottom + margin } };
}

/** Passes the controller's camera requests to the renderer once the map is on screen. */
export function useCameraRequests(handleRef: RefObject<MapHandle | null>): void {
  const map = useMap();
  const request = useMapState((state) => state.cameraRequest);
  const size = useMapState((state) => state.size);
  const isFocused = useIsFocused();
  const durationMs = useAnimationDurationMs(400);

  useEffect(() => {
    if (!request || !size || !isFocused) return;
    const state = map.state.getState();
    const current = state.camera;
    const camera =
      'camera' in request
        ? request.camera
        : fitCameraToBounds(request.bounds, getFramingViewport(size, state), request.maxZoom);
    // Animating across many zoom levels would load tiles for each of them.
    const isFar = Math.abs((camera.zoom ?? current.zoom) - current.zoom) > 3;
    handleRef.current?.moveCamera(camera, isFar ? 0 : durationMs);
    map.state.setState({ cameraRequest: null });
  }, [map, handleRef, request, size, isFocused, durationMs]);
}
