import type { OfficialFire } from '@wildland/core/liveFire/liveFireItems';
import { describePerimeter } from '@wildland/core/liveFire/officialIncident';
import type { UnitSystem } from '@wildland/core/units/quantities';
import { buildGeoJsonSource, MAP_FONT_STACK, type MapScene } from '../map/scene/mapScene';
import { describeFire } from './liveFireText';

// Not red or black, which NWCG symbols reserve for the incident's own fire edge.
const FIRE_COLOR = '#8A1C5C';
const HALO_COLOR = '#FFFFFF';
const LABEL_PAINT = {
  'text-color': FIRE_COLOR,
  'text-halo-color': HALO_COLOR,
  'text-halo-width': 2,
};
const PERIMETER_SOURCE = 'official-perimeters';
const POINT_SOURCE = 'official-fires';

const LAYERS: MapScene['layers'] = [
  {
    id: 'official-perimeter-fills',
    type: 'fill',
    source: PERIMETER_SOURCE,
    paint: { 'fill-color': FIRE_COLOR, 'fill-opacity': 0.12 },
  },
  {
    id: 'official-perimeter-halos',
    type: 'line',
    source: PERIMETER_SOURCE,
    paint: { 'line-color': HALO_COLOR, 'line-opacity': 0.7, 'line-width': 4.5 },
  },
  {
    id: 'official-perimeter-lines',
    type: 'line',
    source: PERIMETER_SOURCE,
    paint: { 'line-color': FIRE_COLOR, 'line-width': 2 },
  },
  {
    id: 'official-fire-points',
    type: 'circle',
    source: POINT_SOURCE,
    paint: {
      'circle-color': FIRE_COLOR,
      'circle-radius': 5,
      'circle-stroke-color': HALO_COLOR,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'official-fire-labels',
    type: 'symbol',
    source: POINT_SOURCE,
    layout: {
      'text-field': ['step', ['zoom'], ['get', 'name'], 10, ['get', 'summary']],
      'text-font': MAP_FONT_STACK,
      'text-size': 14,
      'text-anchor': 'top',
      'text-offset': [0, 0.7],
      'text-max-width': 20,
    },
    paint: LABEL_PAINT,
  },
];

export function buildFireScene(fires: OfficialFire[], unitSystem: UnitSystem): MapScene {
  const points = buildGeoJsonSource(
    fires.map((fire) => {
      const { name, position, perimeter } = fire;
      const lines = [
        name,
        describeFire(fire, unitSystem),
        perimeter && describePerimeter(perimeter.mappedAt),
      ];
      return {
        geometry: { type: 'Point', coordinates: position },
        properties: { name, summary: lines.filter(Boolean).join('\n') },
      };
    }),
  );
  const perimeters = buildGeoJsonSource(fires.flatMap(({ perimeter }) => perimeter ?? []));
  return { sources: { [PERIMETER_SOURCE]: perimeters, [POINT_SOURCE]: points }, layers: LAYERS };
}
