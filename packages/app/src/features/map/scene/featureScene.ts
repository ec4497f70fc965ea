import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { getFeatureKind, type FeatureFields, type FeatureKind } from '@wildland/core/model/feature';
import { COLORS_BY_THEME, type ThemeName } from '../../../ui/themes';
import {
  buildGeoJsonSource,
  MAP_FONT_STACK,
  type MapScene,
  type SceneFeature,
  type SceneLayer,
} from './mapScene';

export type DrawableFeature = Pick<
  FeatureFields,
  'geometry' | 'name' | 'color' | 'symbolCode' | 'rotationDeg'
>;

const SOURCE_ID = 'features';

function matchKinds(...kinds: FeatureKind[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

/** `feature` with the properties that `buildFeatureLayers` reads. */
export function buildSceneFeature(feature: DrawableFeature): SceneFeature {
  const { geometry, name, color } = feature;
  return { geometry, properties: { kind: getFeatureKind(feature), name, color } };
}

export function buildFeatureLayers(source: string, themeName: ThemeName): SceneLayer[] {
  const { text, surface } = COLORS_BY_THEME[themeName === 'nightRed' ? 'nightRed' : 'light'];
  return [
    {
      id: `${source}-fills`,
      type: 'fill',
      source,
      filter: matchKinds('polygon'),
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.2 },
    },
    {
      id: `${source}-lines`,
      type: 'line',
      source,
      filter: matchKinds('polygon', 'line'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': 2.5 },
    },
    {
      id: `${source}-points`,
      type: 'circle',
      source,
      filter: matchKinds('waypoint', 'symbol'),
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': 7,
        'circle-stroke-color': '#FFFFFF',
        'circle-stroke-width': 2.5,
      },
    },
    {
      id: `${source}-labels`,
      type: 'symbol',
      source,
      filter: matchKinds('waypoint', 'symbol'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': MAP_FONT_STACK,
        'text-size': 14,
        'text-anchor': 'top',
        'text-offset': [0, 0.9],
      },
      paint: { 'text-color': text, 'text-halo-color': surface, 'text-halo-width': 1.5 },
    },
  ];
}

export function buildFeatureScene(features: DrawableFeature[], themeName: ThemeName): MapScene {
  return {
    sources: { [SOURCE_ID]: buildGeoJsonSource(features.map(buildSceneFeature)) },
    layers: buildFeatureLayers(SOURCE_ID, themeName),
  };
}
