import { WHITE } from '@wildland/core/symbols/drawings/symbolColors';
import { SYMBOLS } from '@wildland/core/symbols/symbolCatalog';
import { getGroupPriority } from '@wildland/core/symbols/symbolGroups';
import type { SceneLayer } from '../../map/scene/mapScene';
import {
  buildIconLayout,
  matchKinds,
  matchSymbols,
  scaleByZoom,
  selectBySymbol,
} from './expressions';
import type { SymbolPalette } from './symbolPalette';

export const IS_ROTATABLE = matchSymbols(SYMBOLS.filter(({ isRotatable }) => isRotatable));
const PRIORITY = selectBySymbol(
  SYMBOLS.map(({ code, group }) => [code, getGroupPriority(group)]),
  0,
);

export function buildPointLayers(source: string, palette: SymbolPalette): SceneLayer[] {
  const iconLayout = buildIconLayout(palette.imageSuffix);
  return [
    {
      id: `${source}-breaks`,
      type: 'symbol',
      source,
      filter: IS_ROTATABLE,
      layout: {
        ...iconLayout,
        'icon-rotate': ['get', 'rotationDeg'],
        'icon-rotation-alignment': 'map',
      },
    },
    {
      id: `${source}-waypoints`,
      type: 'circle',
      source,
      filter: matchKinds('waypoint'),
      paint: {
        'circle-color': palette.featureColor,
        'circle-radius': scaleByZoom(7),
        'circle-stroke-color': palette.convertColor(WHITE),
        'circle-stroke-width': scaleByZoom(2.5),
      },
    },
    {
      id: `${source}-symbols`,
      type: 'symbol',
      source,
      filter: ['all', matchKinds('symbol'), ['!', IS_ROTATABLE]],
      layout: { ...iconLayout, 'symbol-sort-key': PRIORITY },
    },
  ];
}
