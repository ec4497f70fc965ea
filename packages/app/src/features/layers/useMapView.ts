import { getViewportBounds, type MapView } from '@wildland/core/geo/mapView';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import type { MapState } from '../map/MapController';
import { useMap } from '../map/useMap';

const UPDATE_INTERVAL_MS = 200;
/** The bounds reach this far beyond the screen, to cover a pan between two updates. */
const MARGIN_PT = 120;

function getMapView({ camera, size }: MapState): MapView {
  const padding = { top: -MARGIN_PT, right: -MARGIN_PT, bottom: -MARGIN_PT, left: -MARGIN_PT };
  return { camera, bounds: getViewportBounds(camera, { width: 0, height: 0, ...size, padding }) };
}

/** What the main map shows. It changes a few times a second at most, not on every frame. */
export function useMapView(): MapView {
  const { clock } = useRuntime();
  const { state } = useMap();
  const [view, setView] = useState(() => getMapView(state.getState()));

  useEffect(() => {
    let cancelUpdate: (() => void) | null = null;
    function updateView(): void {
      cancelUpdate = null;
      setView(getMapView(state.getState()));
    }
    updateView();
    const unsubscribe = state.subscribe(({ camera, size }, previous) => {
      if (camera === previous.camera && size === previous.size) return;
      cancelUpdate ??= clock.setTimer(updateView, UPDATE_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      cancelUpdate?.();
    };
  }, [clock, state]);

  return view;
}
