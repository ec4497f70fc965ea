import type { OfficialFire } from '@wildland/core/liveFire/liveFireItems';
import { describePerimeter } from '@wildland/core/liveFire/officialIncident';
import type { UnitSystem } from '@wildland/core/units/quantities';
import { buildGeoJsonSource, MAP_FONT_STACK, type MapScene } from '../map/scene/mapScene';
import { describeFire } from './liveFireText';

// Not red or black, which NWCG symbols reserve for the incident's own fire edge.
const DAY_COLORS = { fireColor: '#8A1C5C', haloColor: '#FFFFFF', fillOpacity: 0.12 };
const NIGHT_COLORS = { fireColor: '#E00000', haloColor: '#000000', fillOpacity: 0 };
const PERIMETER_SOURCE = 'official-perimeters';
const POINT_SOURCE = 'official-fires';

function buildLayers({ fireColor, haloColor, fillOpacity }: typeof DAY_COLORS): MapScene['layers'] {
  return [
    {
      id: 'official-perimeter-fills',
      type: 'fill',
      source: PERIMETER_SOURCE,
      paint: { 'fill-color': fireColor, 'fill-opacity': fillOpacity },
    },
    {
      id: 'official-perimeter-halos',
      type: 'line',
      source: PERIMETER_SOURCE,
      paint: { 'line-color': haloColor, 'line-opacity': 0.7, 'line-width': 4.5 },
    },
    {
      id: 'official-perimeter-lines',
      type: 'line',
      source: PERIMETER_SOURCE,
      paint: { 'line-color': fireColor, 'line-width': 2 },
    },
    {
      id: 'official-fire-points',
      type: 'circle',
      source: POINT_SOURCE,
      paint: {
        'circle-color': fireColor,
        'circle-radius': 5,
        'circle-stroke-color': haloColor,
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
      paint: { 'text-color': fireColor, 'text-halo-color': haloColor, 'text-halo-width': 2 },
    },
  ];
}

export function buildFireScene(
  fires: OfficialFire[],
  unitSystem: UnitSystem,
  isNightRed: boolean,
): MapScene {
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
  return {
    sources: { [PERIMETER_SOURCE]: perimeters, [POINT_SOURCE]: points },
    layers: buildLayers(isNightRed ? NIGHT_COLORS : DAY_COLORS),
  };
}
