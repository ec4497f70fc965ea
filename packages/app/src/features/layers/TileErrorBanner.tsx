import { listReadyRegionsAtCenter } from '@wildland/core/offline/sourcePlan';
import { SECOND_MS } from '@wildland/core/time/durations';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { MapNotice } from '../map/notices/MapNotice';
import { useMapContent } from '../map/useMapContent';
import { useRegions } from '../offline/useRegions';
import { useIsOffline } from '../sync/useIsOffline';
import { useFailingTileSets } from './useFailingTileSets';
import { useLayers } from './useLayers';
import { useMapView } from './useMapView';

const DISPLAY_DURATION_MS = 8 * SECOND_MS;

/** Hides after a timeout, because a crew can be out of coverage for days. */
function TimedBanner(): ReactNode {
  const { clock } = useRuntime();
  // The offline notice gives the cause, so it comes first.
  const isOffline = useIsOffline();
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => clock.setTimer(() => setIsVisible(false), DISPLAY_DURATION_MS), [clock]);
  return (
    isVisible && (
      <MapNotice icon={ImageOff} message="Map tiles unavailable" isLowPriority={isOffline} />
    )
  );
}

/** Appears when a layer fails and no downloaded region covers the map's center. */
export function TileErrorBanner(): ReactNode {
  const { incidentId } = useMapContent();
  const { baseMapId } = useLayers(incidentId);
  const view = useMapView();
  const coveredIds = listReadyRegionsAtCenter({ view, regions: useRegions() }).flatMap(
    ({ overlayLayerIds }) => [baseMapId, ...overlayLayerIds],
  );
  const missingIds = useFailingTileSets(incidentId, view).filter((id) => !coveredIds.includes(id));
  return missingIds.length > 0 && <TimedBanner key={missingIds.join()} />;
}
