import type { Camera } from '@wildland/core/geo/camera';
import { useEffect, useState } from 'react';
import { useMap } from './useMap';

const IDLE_DELAY_MS = 100;

/** The camera when the map was last idle, for work that is too slow for every frame. */
export function useIdleCamera(): Camera {
  const map = useMap();
  const [idleCamera, setIdleCamera] = useState(map.state.getState().camera);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleUpdate(): void {
      clearTimeout(timer);
      timer = setTimeout(() => setIdleCamera(map.state.getState().camera), IDLE_DELAY_MS);
    }

    // The camera can jump between the first render and this effect.
    scheduleUpdate();
    const unsubscribe = map.state.subscribe(({ camera }, previous) => {
      if (camera !== previous.camera) scheduleUpdate();
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [map]);
  return idleCamera;
}
