import type { PlannedSource } from '@wildland/core/offline/sourcePlan';
import { isHostedBaseMap, isImageryBaseMap, TILE_SETS } from '@wildland/core/tiles/baseMaps';
import { getTileUrlTemplate } from '@wildland/core/tiles/tileLayers';
import { useMemo } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useThemeName } from '../../ui/useTheme';
import { mergeScenes, type MapScene } from '../map/scene/mapScene';
import { getTileRepository } from '../offline/offlineRuntime';
import { getRasterPaint } from './nightPaint';
import {
  buildBackdropScene,
  buildContourScene,
  buildRasterScene,
  buildVectorScene,
} from './tileScenes';
import { useHostedUrlTemplate } from './useBaseMapCatalog';
import { useForestServiceStyle } from './useForestServiceStyle';
import type { TilePlan } from './useTilePlan';

/** A native style's colors cannot be changed, so night red only dims it. */
const NATIVE_STYLE_DIMMING = 0.6;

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
  const themeName = useThemeName();
  const hostedUrlTemplate = useHostedUrlTemplate(plan.baseMapId);
  const style = useForestServiceStyle(plan.baseMapId === 'forest-service');

  return useMemo(() => {
    const { apiUrl, nativeStyles } = runtime.services;
    const isNightRed = themeName === 'nightRed';
    const baseKind = isImageryBaseMap(plan.baseMapId) ? 'imagery' : 'map';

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
      if (isRasterSource(source)) {
        const kind = source.tileSetId === plan.baseMapId ? baseKind : 'overlay';
        const paint = { ...getRasterPaint(kind, themeName), 'raster-opacity': opacity };
        return [buildRasterScene(source, urlTemplate, paint)];
      }
      if (source.tileSetId === 'forest-service') {
        return style
          ? [buildVectorScene(source, urlTemplate, { style, isInverted: isNightRed })]
          : [];
      }
      const palette = isNightRed ? 'nightRed' : baseKind;
      return [buildContourScene(source, urlTemplate, { opacity, palette })];
    }

    const nativeStyleUrl = plan.canLoadNativeStyle && nativeStyles?.styleUrls[plan.baseMapId];
    const contourSources = plan.overlaySources.filter((source) => !isRasterSource(source));
    return {
      baseScene: nativeStyleUrl
        ? { ...buildBackdropScene(isNightRed ? NATIVE_STYLE_DIMMING : 0), nativeStyleUrl }
        : mergeScenes([
            buildBackdropScene(isNightRed ? 1 : 0),
            ...plan.baseSources.flatMap(buildScenes),
          ]),
      overlayScene: mergeScenes(plan.overlaySources.filter(isRasterSource).flatMap(buildScenes)),
      contourScene: mergeScenes(contourSources.flatMap(buildScenes)),
    };
  }, [runtime, plan, themeName, hostedUrlTemplate, style]);
}
