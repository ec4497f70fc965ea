import type { SymbolDefinition } from './symbolDefinition';

// prettier-ignore
export const POLYGON_DEFINITIONS = {
  'wildfire-daily-fire-perimeter': { name: 'Wildfire Daily Fire Perimeter', shortName: 'Fire Perimeter', group: 'Fire edge', namePrefix: 'Perimeter ', aliases: ['burned area', 'black'], alternateNames: ['Wildfire Final Fire Perimeter'] },
  'prescribed-fire': { name: 'Prescribed Fire', group: 'Fire edge', aliases: ['RX', 'burn unit'] },
  'hazard-area': { name: 'Hazard Area', group: 'Hazard', aliases: ['danger', 'snag patch'], alternateNames: ['Hazard'] },
  'other-polygon': { name: 'Other', shortName: 'Other Area', group: 'Reference' },
  'ir-heat-perimeter': { name: 'IR Heat Perimeter', shortName: 'Heat Perimeter', group: 'Infrared' },
  'ir-intense-heat': { name: 'IR Intense Heat', shortName: 'Intense Heat', group: 'Infrared' },
  'ir-scattered-heat': { name: 'IR Scattered Heat', shortName: 'Scattered Heat', group: 'Infrared' },
  'area-covered-by-ir-flight': { name: 'Area Covered by IR Flight', shortName: 'IR Flight Area', group: 'Infrared' },
  'cloud-cover': { name: 'Cloud Cover', group: 'Infrared' },
} satisfies Record<string, SymbolDefinition>;

export type PolygonSymbolCode = keyof typeof POLYGON_DEFINITIONS;
