import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { BLACK, WHITE } from '@wildland/core/symbols/drawings/symbolColors';
import { MAP_FONT_STACK, type SceneLayer } from '../../map/scene/mapScene';
import { matchKinds, scaleByZoom } from './expressions';
import { IS_ROTATABLE } from './pointLayers';
import type { SymbolPalette } from './symbolPalette';

const TEXT_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': ['get', 'name'],
  'text-font': MAP_FONT_STACK,
  'text-size': 14,
};

export function buildLabelLayers(source: string, { convertColor }: SymbolPalette): SceneLayer[] {
  const paint = {
    'text-color': convertColor(BLACK),
    'text-halo-color': convertColor(WHITE),
    'text-halo-width': 1.5,
  };
  return [
    {
      id: `${source}-line-labels`,
      type: 'symbol',
      source,
      minzoom: 14,
      filter: matchKinds('line', 'polygon'),
      layout: {
        ...TEXT_LAYOUT,
        'symbol-placement': 'line',
        'symbol-spacing': 400,
        'text-offset': [0, -1.3],
      },
      paint,
    },
    {
      id: `${source}-point-labels`,
      type: 'symbol',
      source,
      minzoom: 10,
      filter: matchKinds('waypoint', 'symbol'),
      layout: {
        ...TEXT_LAYOUT,
        'text-anchor': 'top',
        'text-radial-offset': scaleByZoom([
          'case',
          IS_ROTATABLE,
          1.8,
          matchKinds('symbol'),
          1.3,
          1,
        ]),
      },
      paint,
    },
  ];
}
