import type { PlannedSource } from '@wildland/core/offline/sourcePlan';
import { isHostedBaseMap, isImageryBaseMap, TILE_SETS } from '@wildland/core/tiles/baseMaps';
import { getTileUrlTemplate } from '@wildland/core/tiles/tileLayers';
import { useMemo } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { mergeScenes, type MapScene } from '../map/scene/mapScene';
import { getTileRepository } from '../offline/offlineRuntime';
import { buildContourScene, buildRasterScene, buildVectorScene } from './tileScenes';
import { useHostedUrlTemplate } from './useBaseMapCatalog';
import { useForestServiceStyle } from './useForestServiceStyle';
import type { TilePlan } from './useTilePlan';

export function useTileScenes(plan: TilePlan): { baseScene: MapScene; overlayScene: MapScene } {
  const runtime = useRuntime();
  const hostedUrlTemplate = useHostedUrlTemplate(plan.baseMapId);
  const vectorStyle = useForestServiceStyle(plan.baseMapId === 'forest-service');

  return useMemo(() => {
    const { apiUrl, nativeStyles } = runtime.services;

    function buildScene(source: PlannedSource & { opacity?: number }): MapScene | [] {
      const { tileSetId, stored, opacity = 1 } = source;
      if (isHostedBaseMap(tileSetId)) {
        return hostedUrlTemplate ? buildRasterScene(source, hostedUrlTemplate) : [];
      }
      const urlTemplate = stored
        ? getTileRepository(runtime).getUrlTemplate(tileSetId)
        : getTileUrlTemplate(apiUrl, tileSetId);
      if (TILE_SETS[tileSetId].type === 'raster')
        return buildRasterScene(source, urlTemplate, opacity);
      if (tileSetId === 'forest-service') {
        return vectorStyle ? buildVectorScene(source, urlTemplate, vectorStyle) : [];
      }
      return buildContourScene(source, urlTemplate, {
        opacity,
        isOnImagery: isImageryBaseMap(plan.baseMapId),
      });
    }

    const nativeStyleUrl = plan.canLoadNativeStyle && nativeStyles?.styleUrls[plan.baseMapId];
    return {
      baseScene: nativeStyleUrl
        ? { sources: {}, layers: [], nativeStyleUrl }
        : mergeScenes(plan.baseSources.flatMap(buildScene)),
      overlayScene: mergeScenes(plan.overlaySources.flatMap(buildScene)),
    };
  }, [runtime, plan, hostedUrlTemplate, vectorStyle]);
}
