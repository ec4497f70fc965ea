import { getMetersPerPoint } from '@wildland/core/geo/camera';
import type { LocationFix } from '@wildland/core/location/locationFix';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/useRuntime';
import { useMapColors } from '../map/MapCaption';
import { buildGeoJsonSource, type MapScene } from '../map/scene/mapScene';
import { useMapScene } from '../map/useMap';
import { getLocationStore } from './useOwnFix';

const MAX_ZOOM = 22;

function buildPuckScene({ position, accuracyM }: LocationFix, color: string): MapScene {
  const radiusAtZoom0 = accuracyM / getMetersPerPoint({ center: position, zoom: 0, bearingDeg: 0 });
  return {
    sources: { puck: buildGeoJsonSource([{ geometry: { type: 'Point', coordinates: position } }]) },
    layers: [
      {
        id: 'puck-accuracy',
        type: 'circle',
        source: 'puck',
        paint: {
          'circle-color': color,
          'circle-opacity': 0.18,
          'circle-radius': [
            'interpolate',
            ['exponential', 2],
            ['zoom'],
            0,
            radiusAtZoom0,
            MAX_ZOOM,
            radiusAtZoom0 * 2 ** MAX_ZOOM,
          ],
        },
      },
      {
        id: 'puck-dot',
        type: 'circle',
        source: 'puck',
        paint: {
          'circle-color': color,
          'circle-radius': 8,
          'circle-stroke-color': '#FFFFFF',
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}

/** Watches the GPS while the map is on screen, and draws the user's position. */
export function OwnLocationPuck(): ReactNode {
  const runtime = useRuntime();
  const { locationSource } = runtime.services;
  const store = getLocationStore(runtime);
  const { access, fix } = useStore(store);
  const isWatching = useIsFocused() && access?.foreground === 'granted';
  const color = useMapColors().ownLocation;

  useEffect(() => {
    void locationSource.getAccess().then((newAccess) => store.setState({ access: newAccess }));
  }, [locationSource, store]);

  useEffect(() => {
    if (!isWatching) return;
    const subscription = locationSource.watchFixes((newFix) => store.setState({ fix: newFix }));
    return () => void subscription.then((unsubscribe) => unsubscribe());
  }, [locationSource, store, isWatching]);

  useMapScene(
    'puck',
    useMemo(() => fix && buildPuckScene(fix, color), [fix, color]),
  );
  return null;
}
