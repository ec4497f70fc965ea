import {
  POLYGON_OUTLINE_WIDTH_PT,
  POLYGON_STYLES,
} from '@wildland/core/symbols/drawings/polygonStyles';
import { LINE_PIXELS_PER_PT } from '@wildland/core/symbols/mapImages';
import type { SceneLayer } from '../../map/scene/mapScene';
import {
  matchKinds,
  matchSymbols,
  scaleByZoom,
  selectBySymbol,
  selectSymbolImage,
} from './expressions';
import type { SymbolPalette } from './symbolPalette';

const PLAIN_FILL_OPACITY = 0.2;

const STYLES = Object.entries(POLYGON_STYLES).map(([code, style]) => ({ code, ...style }));

export function buildPolygonLayers(source: string, palette: SymbolPalette): SceneLayer[] {
  const { convertColor, featureColor, fillOpacityFactor, imageSuffix } = palette;
  return [
    {
      id: `${source}-fills`,
      type: 'fill',
      source,
      filter: matchKinds('polygon'),
      paint: {
        'fill-color': selectBySymbol(
          STYLES.map(({ code, fill, outlineColor }) => [
            code,
            convertColor(fill?.color ?? outlineColor),
          ]),
          featureColor,
        ),
        'fill-opacity': selectBySymbol(
          STYLES.map(({ code, fill }) => [code, (fill?.opacity ?? 0) * fillOpacityFactor]),
          PLAIN_FILL_OPACITY * fillOpacityFactor,
        ),
      },
    },
    {
      id: `${source}-hatches`,
      type: 'fill',
      source,
      filter: matchSymbols(STYLES.filter(({ hatch }) => hatch)),
      paint: { 'fill-pattern': selectSymbolImage(imageSuffix) },
    },
    {
      id: `${source}-outlines`,
      type: 'line',
      source,
      filter: matchKinds('polygon'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': selectBySymbol(
          STYLES.map(({ code, outlineColor }) => [code, convertColor(outlineColor)]),
          featureColor,
        ),
        'line-width': scaleByZoom(POLYGON_OUTLINE_WIDTH_PT * LINE_PIXELS_PER_PT),
      },
    },
  ];
}
