import { getBounds } from '@wildland/core/geo/bounds';
import { getMetersPerPoint, type Viewport } from '@wildland/core/geo/camera';
import { getViewportBounds } from '@wildland/core/geo/mapView';
import { expandBounds, intersectBounds } from '@wildland/core/geo/rectangles';
import type { Bounds } from '@wildland/core/model/geometry';
import { proposeBounds } from '@wildland/core/offline/coverage';
import { useEffect, useMemo, useState } from 'react';
import { MAX_MAP_ZOOM } from '../map/scene/mapScene';
import { useFeatures } from '../map/useFeatures';
import { useMap, useMapEvent, useMapState } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { useUncoveredViewport } from '../map/useUncoveredViewport';

/** Away from any feature, the first proposal reaches this far from the center of the map. */
const INITIAL_RADIUS_PT = 300;

interface FramedBounds {
  bounds: Bounds;
  /** Frames the area around the map's features. Null if there are none, or it is already framed. */
  frameIncident: (() => void) | null;
}

/** The area to download: a proposal at first, and whatever is in the frame once the user pans. */
export function useFramedBounds(): FramedBounds {
  const map = useMap();
  const camera = useMapState((state) => state.camera);
  const viewport = useUncoveredViewport();
  const features = useFeatures(useMapContent().incidentId);
  const incidentBounds = useMemo(() => proposeBounds(features ?? []), [features]);
  const [initialBounds] = useState(() =>
    expandBounds(
      getBounds({ type: 'Point', coordinates: camera.center }),
      INITIAL_RADIUS_PT * getMetersPerPoint(camera),
    ),
  );
  const [isIncidentChosen, setIsIncidentChosen] = useState(false);
  // The frame is fixed at the first gesture, so that it does not jump when the sheet grows.
  const [frame, setFrame] = useState<Viewport | null>(null);

  const isIncidentProposed =
    incidentBounds && (isIncidentChosen || intersectBounds(incidentBounds, initialBounds));
  const proposal = isIncidentProposed ? incidentBounds : initialBounds;

  useEffect(() => {
    if (!frame) map.showBounds(proposal, MAX_MAP_ZOOM);
  }, [map, frame, proposal, viewport]);

  useMapEvent('gesture', () => setFrame(frame ?? viewport));

  function frameIncident(): void {
    setIsIncidentChosen(true);
    setFrame(null);
  }

  const bounds = frame ? getViewportBounds(camera, frame) : proposal;
  return {
    bounds,
    frameIncident: incidentBounds && bounds !== incidentBounds ? frameIncident : null,
  };
}
