import { getScreenOffset, type Camera } from '@wildland/core/geo/camera';
import { selectHeading } from '@wildland/core/location/heading';
import type { Position } from '@wildland/core/model/geometry';
import { dequal as isEqual } from 'dequal/lite';
import { useEffect, useRef } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import type { CameraRequest, MapState } from '../map/MapController';
import { useMap, useMapEvent, useMapState } from '../map/useMap';
import { getLocationStore } from './locationStore';
import { useLocationState } from './useOwnFix';

const MIN_FOLLOW_ZOOM = 14;
/** As long as a camera animation, so that each movement finishes before the next starts. */
const UPDATE_INTERVAL_MS = 400;

function isOnScreen({ camera, size }: MapState, position: Position): boolean {
  const { x, y } = getScreenOffset(camera, position);
  return size !== null && Math.abs(x) < size.width / 2 && Math.abs(y) < size.height / 2;
}

function isAreaRequest(request: CameraRequest): boolean {
  if (!('bounds' in request)) return false;
  const [west, south, east, north] = request.bounds;
  return west < east || south < north;
}

/**
 * Keeps the map centered on the user until a gesture or another feature moves it. A panel only
 * suspends following, unless it frames an area or leaves the user off the screen.
 */
export function useFollowMode(): void {
  const store = getLocationStore(useRuntime());
  const map = useMap();
  const mode = useLocationState((state) => state.followMode);
  const hasPanel = useMapState(({ panel }) => panel !== null);
  const requestedCameraRef = useRef<Partial<Camera>>(null);
  useMapEvent('gesture', () => store.setState({ followMode: 'off' }));

  useEffect(
    () =>
      map.state.subscribe((state, previous) => {
        const { fix, followMode } = store.getState();
        if (followMode === 'off') return;
        const { cameraRequest: request, panel } = state;
        const isOwnRequest =
          request && 'camera' in request && request.camera === requestedCameraRef.current;
        const isMovedAway = request && (panel ? isAreaRequest(request) : !isOwnRequest);
        const isLeftOffScreen = previous.panel && !panel && fix && !isOnScreen(state, fix.position);
        if (isMovedAway || isLeftOffScreen) store.setState({ followMode: 'off' });
      }),
    [map, store],
  );

  useEffect(() => {
    if (mode === 'off' || hasPanel) return;
    const zoom = Math.max(MIN_FOLLOW_ZOOM, map.state.getState().camera.zoom);
    requestedCameraRef.current = null;

    function centerCamera(): void {
      const { fix, compass, declinationDeg, isForeground } = store.getState();
      if (!fix || !isForeground) return;
      const heading = selectHeading(compass, fix.courseDeg, declinationDeg);
      const bearingDeg = mode === 'headingUp' ? heading?.trueHeadingDeg : 0;
      const camera = { center: fix.position, zoom, bearingDeg };
      if (isEqual(camera, requestedCameraRef.current)) return;
      requestedCameraRef.current = camera;
      map.moveCamera(camera);
    }

    const timer = setInterval(centerCamera, UPDATE_INTERVAL_MS);
    centerCamera();
    return () => clearInterval(timer);
  }, [map, store, mode, hasPanel]);
}
