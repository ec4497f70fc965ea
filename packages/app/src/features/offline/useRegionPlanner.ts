import { getBoundsCenter } from '@wildland/core/geo/bounds';
import { getNextName } from '@wildland/core/model/featureNames';
import type { Bounds } from '@wildland/core/model/geometry';
import type { Incident } from '@wildland/core/model/incident';
import { proposeMaxZoom } from '@wildland/core/offline/coverage';
import type { RegionContent } from '@wildland/core/offline/offlineRegion';
import { isInUnitedStates } from '@wildland/core/overlays/landOwnership';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { joinDetails } from '../../ui/joinDetails';
import { useLayers } from '../layers/useLayers';
import { canDownloadBaseMap } from './styleStore';
import { useRegionManager } from './useRegions';

interface RegionPlanner {
  /** A region for `bounds` with the map's current layers, and as much detail as is reasonable. */
  planRegion: (bounds: Bounds) => RegionContent;
  startDownload: (content: RegionContent) => void;
}

/** Creates regions for an incident's map, or for the personal map. */
export function useRegionPlanner(incident: Incident | null): RegionPlanner {
  const { services, generateId } = useRuntime();
  const manager = useRegionManager();
  const { runSave } = useFeedback();
  const { baseMapId, overlays } = useLayers(incident?.id ?? null);

  return {
    planRegion(bounds) {
      const substituteId = isInUnitedStates(getBoundsCenter(bounds)) ? 'national-map' : 'terrain';
      const content = {
        bounds,
        baseMapId: canDownloadBaseMap(baseMapId, services) ? baseMapId : substituteId,
        overlayLayerIds: overlays.flatMap(({ layerId }) => layerId ?? []),
      };
      return { ...content, maxZoom: proposeMaxZoom(content) };
    },

    startDownload(content) {
      const names = manager.store.getRegions().map((region) => region.name);
      const name = joinDetails(getNextName('Area ', names), incident?.name);
      runSave(() => manager.addRegion({ ...content, id: generateId(), name }));
    },
  };
}
