import { getMetersPerPoint } from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import markerImages from '../../../generated/markerImages.json';
import {
  buildGeoJsonSource,
  MAX_MAP_ZOOM,
  type MapScene,
  type SceneLayer,
} from '../map/scene/mapScene';

const SOURCE_ID = 'puck';
const RING_RADIUS = 20;

function buildRingLayer(id: string, colorProperty: string, width: number): SceneLayer {
  return {
    id,
    type: 'circle',
    source: SOURCE_ID,
    filter: ['get', 'isHollow'],
    paint: {
      'circle-opacity': 0,
      'circle-radius': RING_RADIUS - width / 2,
      'circle-stroke-color': ['get', colorProperty],
      'circle-stroke-width': width,
    },
  };
}

// Everything that varies is a feature property, so a fix updates one source and no layer.
const PUCK_LAYERS: SceneLayer[] = [
  {
    id: 'puck-accuracy',
    type: 'circle',
    source: SOURCE_ID,
    paint: {
      'circle-color': ['get', 'color'],
      'circle-opacity': 0.18,
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        0,
        ['get', 'radiusAtZoom0'],
        MAX_MAP_ZOOM,
        ['*', ['get', 'radiusAtZoom0'], 2 ** MAX_MAP_ZOOM],
      ],
    },
  },
  {
    id: 'puck-heading',
    type: 'symbol',
    source: SOURCE_ID,
    filter: ['has', 'headingDeg'],
    layout: {
      'icon-image': ['get', 'headingImage'],
      'icon-anchor': 'bottom',
      'icon-rotate': ['get', 'headingDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  // In night red, a plain dot would look like a helispot.
  {
    id: 'puck-night-ring',
    type: 'circle',
    source: SOURCE_ID,
    filter: ['all', ['get', 'isNightRed'], ['!', ['get', 'isHollow']]],
    paint: { 'circle-color': '#FFFFFF', 'circle-radius': 14 },
  },
  {
    id: 'puck-dot',
    type: 'circle',
    source: SOURCE_ID,
    filter: ['!', ['get', 'isHollow']],
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': 8,
      'circle-stroke-color': ['get', 'casingColor'],
      'circle-stroke-width': 3,
    },
  },
  buildRingLayer('puck-ring-casing', 'casingColor', 8),
  buildRingLayer('puck-ring', 'color', 4),
];

interface Puck {
  position: Position;
  accuracyM: number;
  color: string;
  /** Undefined hides the heading cone. */
  headingDeg: number | undefined;
  isNightRed: boolean;
  /** Draws a ring in place of the dot, so that a symbol beneath it shows. */
  isHollow: boolean;
}

export function buildPuckScene({
  position,
  accuracyM,
  color,
  headingDeg,
  isNightRed,
  isHollow,
}: Puck): MapScene {
  const properties = {
    color,
    casingColor: isNightRed ? '#000000' : '#FFFFFF',
    isNightRed,
    isHollow,
    radiusAtZoom0: accuracyM / getMetersPerPoint({ center: position, zoom: 0, bearingDeg: 0 }),
    headingImage: isNightRed ? 'heading-night' : 'heading-day',
    ...(headingDeg !== undefined && { headingDeg }),
  };
  const source = buildGeoJsonSource([
    { geometry: { type: 'Point', coordinates: position }, properties },
  ]);
  return { sources: { [SOURCE_ID]: source }, layers: PUCK_LAYERS, images: markerImages };
}
