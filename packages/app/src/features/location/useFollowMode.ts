import type { Camera } from '@wildland/core/geo/camera';
import { selectHeading } from '@wildland/core/location/heading';
import { dequal as isEqual } from 'dequal/lite';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useMap, useMapEvent } from '../map/useMap';
import { getLocationStore } from './locationStore';

export type FollowMode = 'off' | 'northUp' | 'headingUp';

const MIN_FOLLOW_ZOOM = 14;
/** As long as a camera animation, so that each movement finishes before the next starts. */
const UPDATE_INTERVAL_MS = 400;

/** Keeps the map centered on the user until a gesture or another feature moves it. */
export function useFollowMode(): [FollowMode, (mode: FollowMode) => void] {
  const store = getLocationStore(useRuntime());
  const map = useMap();
  const [mode, setMode] = useState<FollowMode>('off');
  useMapEvent('gesture', () => setMode('off'));

  useEffect(() => {
    if (mode === 'off') return;
    const zoom = Math.max(MIN_FOLLOW_ZOOM, map.state.getState().camera.zoom);
    let requestedCamera: Partial<Camera> | undefined;

    function centerCamera(): void {
      const { fix, compass, declinationDeg } = store.getState();
      if (!fix) return;
      const heading = selectHeading(compass, fix.courseDeg, declinationDeg);
      const bearingDeg = mode === 'headingUp' ? heading?.trueHeadingDeg : 0;
      const camera = { center: fix.position, zoom, bearingDeg };
      if (isEqual(camera, requestedCamera)) return;
      requestedCamera = camera;
      map.moveCamera(camera);
    }

    const unsubscribe = map.state.subscribe(({ cameraRequest: request }) => {
      if (request && !('camera' in request && request.camera === requestedCamera)) setMode('off');
    });
    const timer = setInterval(centerCamera, UPDATE_INTERVAL_MS);
    centerCamera();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [map, store, mode]);

  return [mode, setMode];
}
