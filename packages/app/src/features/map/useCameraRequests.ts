import { fitCameraToBounds } from '@wildland/core/geo/camera';
import { useEffect, type RefObject } from 'react';
import type { MapHandle } from '../../services/MapRenderer';
import { useAnimationDurationMs } from '../../ui/useAnimationDurationMs';
import { useMap, useMapState } from './useMap';
import { getUncoveredViewport } from './viewport';

const ANIMATION_DURATION_MS = 400;
/** An animation across more zoom levels would load tiles for each of them. */
const MAX_ANIMATED_ZOOM_CHANGE = 3;

/** Passes the controller's camera requests to the renderer once the map is on screen. */
export function useCameraRequests(handleRef: RefObject<MapHandle | null>): void {
  const map = useMap();
  const request = useMapState((state) => state.cameraRequest);
  const isReady = useMapState(
    ({ size, isFocused, isLayoutStale }) => size !== null && isFocused && !isLayoutStale,
  );
  const durationMs = useAnimationDurationMs(ANIMATION_DURATION_MS);

  useEffect(() => {
    if (!request || !isReady) return;
    const state = map.state.getState();
    const { zoom } = state.camera;
    const camera =
      'camera' in request
        ? request.camera
        : fitCameraToBounds(request.bounds, getUncoveredViewport(state), request.maxZoom);
    const isAnimated = Math.abs((camera.zoom ?? zoom) - zoom) <= MAX_ANIMATED_ZOOM_CHANGE;
    handleRef.current?.moveCamera(camera, isAnimated ? durationMs : 0);
    // Another effect may have made a newer request since this one was rendered.
    if (state.cameraRequest === request) map.state.setState({ cameraRequest: null });
  }, [map, handleRef, request, isReady, durationMs]);
}
