import { getCombinedBounds } from '@wildland/core/geo/bounds';
import { SECOND_MS } from '@wildland/core/time/durations';
import { useEffect, useRef, type ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { useOwnFix } from '../location/useOwnFix';
import { savedCameraSetting } from './savedCamera';
import { useFeatures } from './useFeatures';
import { useMap, useMapEvent, useMapState } from './useMap';

const SAVE_DELAY_MS = SECOND_MS;

/**
 * Saves the camera for the next start, and frames a newly opened map on its features or, until it
 * has any, on the user. Mounted with a key for each incident.
 */
export function CameraMemory({ incidentId }: { incidentId: string | null }): ReactNode {
  const map = useMap();
  const camera = useMapState((state) => state.camera);
  const features = useFeatures(incidentId);
  const fix = useOwnFix();
  const [savedCamera, saveCamera] = useSetting(savedCameraSetting);
  const framingRef = useRef<'none' | 'ownPosition' | 'final'>(
    savedCamera?.incidentId === incidentId ? 'final' : 'none',
  );

  useMapEvent('gesture', () => {
    framingRef.current = 'final';
  });

  useEffect(() => {
    if (framingRef.current === 'final' || !features) return;
    const bounds = getCombinedBounds(features);
    if (bounds) {
      framingRef.current = 'final';
      // The screen that opened this map may have asked for a particular view.
      if (!map.state.getState().cameraRequest) map.showBounds(bounds);
    } else if (fix && framingRef.current === 'none') {
      framingRef.current = 'ownPosition';
      map.showPosition(fix.position);
    }
  }, [map, features, fix]);

  useEffect(() => {
    if (framingRef.current !== 'final') return;
    const timer = setTimeout(() => saveCamera({ incidentId, camera }), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [saveCamera, incidentId, camera]);

  return null;
}
