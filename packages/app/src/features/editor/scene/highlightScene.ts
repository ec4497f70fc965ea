import { splitIntoSimpleLoops } from '@wildland/core/geo/simpleLoops';
import type { Geometry } from '@wildland/core/model/geometry';
import { getSymbolKind } from '@wildland/core/symbols/symbolCatalog';
import { COLORS_BY_THEME } from '../../../ui/themes';
import { buildGeoJsonSource, type MapScene, type SceneLayer } from '../../map/scene/mapScene';

const { accent } = COLORS_BY_THEME.light;
const SOURCE_ID = 'highlight';

const POINT_LAYER: SceneLayer = {
  id: 'highlight-points',
  type: 'circle',
  source: SOURCE_ID,
  paint: {
    'circle-radius': 24,
    'circle-color': accent,
    'circle-opacity': 0.45,
    'circle-stroke-color': accent,
    'circle-stroke-width': 2.5,
  },
};

const LINE_LAYER: SceneLayer = {
  id: 'highlight-lines',
  type: 'line',
  source: SOURCE_ID,
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': accent,
    'line-opacity': 0.7,
    'line-width': ['interpolate', ['linear'], ['zoom'], 9, 6, 14, 16],
  },
};

/** A halo for the selected feature, to be drawn beneath it. */
export function buildHighlightScene(geometry: Geometry): MapScene {
  return {
    sources: { [SOURCE_ID]: buildGeoJsonSource([{ geometry: splitIntoSimpleLoops(geometry) }]) },
    layers: [getSymbolKind(geometry) === 'point' ? POINT_LAYER : LINE_LAYER],
  };
}
