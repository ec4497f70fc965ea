import type { MapView } from '@wildland/core/geo/mapView';
import {
  chooseStoredBaseMap,
  planBaseMapSources,
  planOverlaySource,
  type PlanContext,
  type PlannedSource,
} from '@wildland/core/offline/sourcePlan';
import type { BaseMapId, TileSetId } from '@wildland/core/tiles/baseMaps';
import { dequal as isEqual } from 'dequal/lite';
import { useState } from 'react';
import { useRegions } from '../offline/useRegions';
import { useFailingTileSets } from './useFailingTileSets';
import { useLayers } from './useLayers';

export interface TilePlan {
  /** The base map on screen, which offline can be a downloaded one in place of the chosen one. */
  baseMapId: BaseMapId;
  baseSources: PlannedSource[];
  overlaySources: (PlannedSource & { opacity: number })[];
  /** Whether the chosen base map is needed from the network, which does not deliver it. */
  isBaseMapFailing: boolean;
  /** False when a native style could fail to load, which would leave the whole map blank. */
  canLoadNativeStyle: boolean;
}

/**
 * MapLibre never requests a failed tile again. The returned function gives a network source a new
 * ID each time its tile set recovers, so that the map replaces it.
 */
function useSourceRenewal(failingIds: TileSetId[]): (source: PlannedSource) => PlannedSource {
  const [history, setHistory] = useState({ failingIds, recoveredIds: [] as TileSetId[] });
  if (!isEqual(failingIds, history.failingIds)) {
    const recoveredIds = history.failingIds.filter((id) => !failingIds.includes(id));
    setHistory({ failingIds, recoveredIds: [...history.recoveredIds, ...recoveredIds] });
  }
  return (source) => {
    const recoveryCount = history.recoveredIds.filter((id) => id === source.tileSetId).length;
    return source.stored ? source : { ...source, id: `${source.id}-${recoveryCount}` };
  };
}

/** Decides which tiles of `view` come from the device. The result is stable while it is equal. */
export function useTilePlan(incidentId: string | null, view: MapView): TilePlan {
  const layers = useLayers(incidentId);
  const failingIds = useFailingTileSets(incidentId, view);
  const renewSource = useSourceRenewal(failingIds);
  const regions = useRegions();

  const isBaseMapFailing = failingIds.includes(layers.baseMapId);
  const baseMapId = isBaseMapFailing
    ? chooseStoredBaseMap(layers.baseMapId, { view, regions })
    : layers.baseMapId;
  const getContext = (tileSetId: TileSetId): PlanContext => ({
    view,
    regions,
    isReachable: !failingIds.includes(tileSetId),
  });
  const plan: TilePlan = {
    baseMapId,
    baseSources: planBaseMapSources(baseMapId, getContext(layers.baseMapId)).map(renewSource),
    overlaySources: layers.overlays.flatMap(({ layerId, opacity }) =>
      layerId ? [{ ...renewSource(planOverlaySource(layerId, getContext(layerId))), opacity }] : [],
    ),
    isBaseMapFailing,
    canLoadNativeStyle:
      !isBaseMapFailing ||
      regions.some((region) => region.state === 'ready' && region.baseMapId === baseMapId),
  };

  const [stablePlan, setStablePlan] = useState(plan);
  if (!isEqual(plan, stablePlan)) setStablePlan(plan);
  return stablePlan;
}
