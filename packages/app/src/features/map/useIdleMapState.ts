import { useEffect, useState } from 'react';
import type { MapState } from './MapController';
import { useMap } from './useMap';

const IDLE_DELAY_MS = 100;

/** The map's state when its view last came to rest, for work that is too slow for every frame. */
export function useIdleMapState(): Pick<MapState, 'camera' | 'size' | 'sheetInsets'> {
  const map = useMap();
  const [idleState, setIdleState] = useState(map.state.getState);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = map.state.subscribe((state, previous) => {
      if (state.camera === previous.camera && state.sheetInsets === previous.sheetInsets) return;
      clearTimeout(timer);
      timer = setTimeout(() => setIdleState(map.state.getState()), IDLE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [map]);
  return idleState;
}
