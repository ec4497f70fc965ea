import { splitIntoSimpleLoops } from '@wildland/core/geo/simpleLoops';
import type { Geometry, Position } from '@wildland/core/model/geometry';
import { getSymbolKind } from '@wildland/core/symbols/symbolCatalog';
import { COLORS_BY_THEME } from '../../../ui/themes';
import {
  buildGeoJsonSource,
  MAP_FONT_STACK,
  type MapScene,
  type SceneLayer,
} from '../../map/scene/mapScene';

// Black on yellow stands out on every base map, and in every theme.
const { accent, onAccent, surface } = COLORS_BY_THEME.light;
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const OUTLINE_SOURCE_ID = 'draft-outline';
const HANDLE_SOURCE_ID = 'draft-handles';

const FILL_LAYER: SceneLayer = {
  id: 'draft-fill',
  type: 'fill',
  source: OUTLINE_SOURCE_ID,
  paint: { 'fill-color': accent, 'fill-opacity': 0.22 },
};

const OUTLINE_LAYERS: SceneLayer[] = [
  {
    id: 'draft-casing',
    type: 'line',
    source: OUTLINE_SOURCE_ID,
    layout: ROUND_LINE,
    paint: { 'line-color': accent, 'line-width': 10 },
  },
  {
    id: 'draft-line',
    type: 'line',
    source: OUTLINE_SOURCE_ID,
    layout: ROUND_LINE,
    paint: { 'line-color': onAccent, 'line-width': 2.5 },
  },
];

const HANDLE_LAYERS: SceneLayer[] = [
  {
    id: 'draft-handles',
    type: 'circle',
    source: HANDLE_SOURCE_ID,
    paint: {
      'circle-radius': ['case', ['get', 'isActive'], 12, 6.5],
      'circle-color': ['case', ['get', 'isActive'], accent, surface],
      'circle-stroke-color': onAccent,
      'circle-stroke-width': 2.5,
    },
  },
  {
    id: 'draft-handle-labels',
    type: 'symbol',
    source: HANDLE_SOURCE_ID,
    layout: {
      'text-field': ['get', 'label'],
      'text-font': MAP_FONT_STACK,
      'text-size': 17,
      'text-allow-overlap': true,
    },
    paint: { 'text-color': onAccent },
  },
];

export interface Handle {
  position: Position;
  isActive?: boolean;
  /** One letter, drawn inside an active handle. */
  label?: string;
}

/** The layers stay in the scene while `geometry` is null, which keeps them beneath the handles. */
export function buildOutlineScene(geometry: Geometry | null): MapScene {
  const isPolygon = geometry !== null && getSymbolKind(geometry) === 'polygon';
  return {
    sources: {
      [OUTLINE_SOURCE_ID]: buildGeoJsonSource(
        geometry ? [{ geometry: splitIntoSimpleLoops(geometry) }] : [],
      ),
    },
    layers: isPolygon ? [FILL_LAYER, ...OUTLINE_LAYERS] : OUTLINE_LAYERS,
  };
}

export function buildHandleScene(handles: Handle[]): MapScene {
  const source = buildGeoJsonSource(
    handles.map(({ position, isActive = false, label = '' }) => ({
      geometry: { type: 'Point', coordinates: position },
      properties: { isActive, label },
    })),
  );
  return { sources: { [HANDLE_SOURCE_ID]: source }, layers: HANDLE_LAYERS };
}
