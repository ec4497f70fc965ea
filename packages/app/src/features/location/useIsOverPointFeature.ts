import { getMetersPerPoint } from '@wildland/core/geo/camera';
import { containsPoint, expandBounds } from '@wildland/core/geo/rectangles';
import type { Position } from '@wildland/core/model/geometry';
import { useMemo } from 'react';
import { useVisibleFeatures } from '../editor/useHiddenCategories';
import { useMapState } from '../map/useMap';

const MAX_OFFSET_PT = 8;

/** Whether a dot at `position` would hide a waypoint or a symbol of the open map. */
export function useIsOverPointFeature(position: Position | undefined): boolean {
  const features = useVisibleFeatures();
  const zoom = useMapState(({ camera }) => Math.round(camera.zoom));
  return useMemo(() => {
    if (!position) return false;
    const marginM = MAX_OFFSET_PT * getMetersPerPoint({ center: position, zoom, bearingDeg: 0 });
    const [lon, lat] = position;
    const bounds = expandBounds([lon, lat, lon, lat], marginM);
    return features.some(
      ({ geometry }) => geometry.type === 'Point' && containsPoint(bounds, geometry.coordinates),
    );
  }, [position, features, zoom]);
}
