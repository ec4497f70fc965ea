import { groupItems } from '@wildland/core/groupItems';
import { LINE_STYLES, type LineStyle } from '@wildland/core/symbols/drawings/lineStyles';
import { WHITE } from '@wildland/core/symbols/drawings/symbolColors';
import { LINE_PIXELS_PER_PT } from '@wildland/core/symbols/mapImages';
import type { SceneLayer } from '../../map/scene/mapScene';
import { matchKinds, matchSymbols, NO_SYMBOL, scaleByZoom, selectBySymbol } from './expressions';
import type { SymbolPalette } from './symbolPalette';

const PLAIN_WIDTH_PX = 3.5;
const CASING_MARGIN_PX = 3;

const STROKES = Object.entries(LINE_STYLES)
  .flatMap(([code, { strokes }]) =>
    strokes.map(({ color, widthPt, dashesPt }, paintOrder) => ({
      code,
      color,
      paintOrder,
      widthPx: widthPt * LINE_PIXELS_PER_PT,
      // The style specification measures dashes in line widths.
      dashArray: dashesPt?.map((lengthPt) => lengthPt / widthPt),
    })),
  )
  .sort((a, b) => a.paintOrder - b.paintOrder);

// Color and width can vary within a layer on both renderers, so only dashes need their own.
const STROKE_GROUPS = groupItems(STROKES, ({ paintOrder, dashArray }) =>
  JSON.stringify([paintOrder, dashArray]),
);

function getCasingWidthPx({ strokes, marker }: LineStyle): number {
  if (marker && strokes.length === 0)
    return marker.drawing.height * LINE_PIXELS_PER_PT - CASING_MARGIN_PX;
  return Math.max(...strokes.map(({ widthPt }) => widthPt)) * LINE_PIXELS_PER_PT + CASING_MARGIN_PX;
}

/** A pale casing that keeps dark lines visible on imagery, then the solid and dashed strokes. */
export function buildLineStrokeLayers(source: string, palette: SymbolPalette): SceneLayer[] {
  const { convertColor, featureColor } = palette;
  const casingWidth = selectBySymbol(
    Object.entries(LINE_STYLES).map(([code, style]) => [code, getCasingWidthPx(style)]),
    PLAIN_WIDTH_PX + CASING_MARGIN_PX,
  );
  return [
    {
      id: `${source}-casings`,
      type: 'line',
      source,
      filter: matchKinds('line'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': convertColor(WHITE),
        'line-opacity': 0.6,
        'line-width': scaleByZoom(casingWidth),
      },
    },
    {
      id: `${source}-plain-lines`,
      type: 'line',
      source,
      filter: ['all', matchKinds('line'), ['==', ['get', 'symbol'], NO_SYMBOL]],
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': featureColor, 'line-width': scaleByZoom(PLAIN_WIDTH_PX) },
    },
    ...STROKE_GROUPS.map((strokes, index): SceneLayer => ({
      id: `${source}-strokes-${index}`,
      type: 'line',
      source,
      filter: matchSymbols(strokes),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': selectBySymbol(
          strokes.map(({ code, color }) => [code, convertColor(color)]),
          featureColor,
        ),
        'line-width': scaleByZoom(
          selectBySymbol(
            strokes.map(({ code, widthPx }) => [code, widthPx]),
            PLAIN_WIDTH_PX,
          ),
        ),
        ...(strokes[0].dashArray && { 'line-dasharray': strokes[0].dashArray }),
      },
    })),
  ];
}
