import { groupItems } from '@wildland/core/groupItems';
import { LINE_STYLES } from '@wildland/core/symbols/drawings/lineStyles';
import { END_IMAGE_SUFFIX, LINE_PIXELS_PER_PT } from '@wildland/core/symbols/mapImages';
import type { SceneLayer } from '../../map/scene/mapScene';
import {
  buildIconLayout,
  matchSymbols,
  scaleByZoom,
  selectBySymbol,
  selectSymbolImage,
} from './expressions';
import type { SymbolPalette } from './symbolPalette';

const MIN_MARKER_ZOOM = 10;
// Both renderers stretch the spacing to as much as double between whole zoom levels.
const SPACING_PIXELS_PER_PT = 0.8 * LINE_PIXELS_PER_PT;

const STYLES = Object.entries(LINE_STYLES).map(([code, style]) => ({ code, ...style }));

const MARKERS = STYLES.flatMap(({ code, strokes, marker }) =>
  marker ? [{ code, ...marker, hasStroke: strokes.length > 0 }] : [],
);

// Icons leave gaps and skip short lines, so a style with no stroke is drawn as a line pattern.
const PATTERN_MARKERS = MARKERS.filter(({ hasStroke }) => !hasStroke);

const ICON_MARKER_GROUPS = groupItems(
  MARKERS.filter(({ hasStroke }) => hasStroke),
  ({ spacingPt, isUpright }) => JSON.stringify([spacingPt, isUpright]),
);

export function buildLineMarkerLayers(
  source: string,
  { imageSuffix }: SymbolPalette,
): SceneLayer[] {
  const patternWidth = selectBySymbol(
    PATTERN_MARKERS.map(({ code, drawing }) => [code, drawing.height * LINE_PIXELS_PER_PT]),
    0,
  );
  return [
    {
      id: `${source}-patterns`,
      type: 'line',
      source,
      filter: matchSymbols(PATTERN_MARKERS),
      layout: { 'line-join': 'round' },
      paint: {
        'line-pattern': selectSymbolImage(imageSuffix),
        'line-width': scaleByZoom(patternWidth),
      },
    },
    ...ICON_MARKER_GROUPS.map((markers, index): SceneLayer => ({
      id: `${source}-markers-${index}`,
      type: 'symbol',
      source,
      minzoom: MIN_MARKER_ZOOM,
      filter: matchSymbols(markers),
      layout: {
        ...buildIconLayout(imageSuffix),
        'symbol-placement': 'line',
        'symbol-spacing': scaleByZoom(markers[0].spacingPt * SPACING_PIXELS_PER_PT),
        'icon-rotation-alignment': markers[0].isUpright ? 'viewport' : 'map',
      },
    })),
    {
      id: `${source}-end-markers`,
      type: 'symbol',
      source,
      minzoom: MIN_MARKER_ZOOM,
      filter: [
        'all',
        matchSymbols(STYLES.filter(({ endMarker }) => endMarker)),
        ['match', ['geometry-type'], ['Point', 'MultiPoint'], true, false],
      ],
      layout: buildIconLayout(END_IMAGE_SUFFIX + imageSuffix),
    },
  ];
}
