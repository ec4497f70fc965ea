import type { PlannedSource } from '@wildland/core/offline/sourcePlan';
import { isHostedBaseMap, isImageryBaseMap, TILE_SETS } from '@wildland/core/tiles/baseMaps';
import { getTileUrlTemplate } from '@wildland/core/tiles/tileLayers';
import { useMemo } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useThemeName } from '../../ui/useTheme';
import { mergeScenes, type MapScene } from '../map/scene/mapScene';
import { getTileRepository } from '../offline/offlineRuntime';
import { buildContourScene, buildRasterScene, buildVectorScene } from './tileScenes';
import { useHostedUrlTemplate } from './useBaseMapCatalog';
import { useForestServiceStyle } from './useForestServiceStyle';
import type { TilePlan } from './useTilePlan';

interface TileScenes {
  baseScene: MapScene;
  overlayScene: MapScene;
  /** Has the theme's own colors, so it belongs above the shade that dims the other two. */
  contourScene: MapScene;
}

function isRasterSource({ tileSetId }: PlannedSource): boolean {
  return TILE_SETS[tileSetId].type === 'raster';
}

export function useTileScenes(plan: TilePlan): TileScenes {
  const runtime = useRuntime();
  const isNightRed = useThemeName() === 'nightRed';
  const hostedUrlTemplate = useHostedUrlTemplate(plan.baseMapId);
  const vectorStyle = useForestServiceStyle(plan.baseMapId === 'forest-service');

  return useMemo(() => {
    const { apiUrl, nativeStyles } = runtime.services;
    const dayPalette = isImageryBaseMap(plan.baseMapId) ? 'onImagery' : 'onLightMap';
    const palette = isNightRed ? 'atNight' : dayPalette;

    function getUrlTemplate({ tileSetId, stored }: PlannedSource): string | undefined {
      if (isHostedBaseMap(tileSetId)) return hostedUrlTemplate;
      return stored
        ? getTileRepository(runtime).getUrlTemplate(tileSetId)
        : getTileUrlTemplate(apiUrl, tileSetId);
    }

    /** Empty while the source's URL or style is unknown. */
    function buildScenes(source: PlannedSource & { opacity?: number }): MapScene[] {
      const { opacity = 1 } = source;
      const urlTemplate = getUrlTemplate(source);
      if (!urlTemplate) return [];
      if (isRasterSource(source)) return [buildRasterScene(source, urlTemplate, opacity)];
      if (source.tileSetId === 'forest-service') {
        return vectorStyle ? [buildVectorScene(source, urlTemplate, vectorStyle)] : [];
      }
      return [buildContourScene(source, urlTemplate, { opacity, palette })];
    }

    const nativeStyleUrl = plan.canLoadNativeStyle && nativeStyles?.styleUrls[plan.baseMapId];
    const contourSources = plan.overlaySources.filter((source) => !isRasterSource(source));
    return {
      baseScene: nativeStyleUrl
        ? { sources: {}, layers: [], nativeStyleUrl }
        : mergeScenes(plan.baseSources.flatMap(buildScenes)),
      overlayScene: mergeScenes(plan.overlaySources.filter(isRasterSource).flatMap(buildScenes)),
      contourScene: mergeScenes(contourSources.flatMap(buildScenes)),
    };
  }, [runtime, plan, isNightRed, hostedUrlTemplate, vectorStyle]);
}
