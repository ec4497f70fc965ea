import { getFeatureKind, type FeatureFields } from '@wildland/core/model/feature';
import { getPaths, type Geometry } from '@wildland/core/model/geometry';
import { LINE_STYLES } from '@wildland/core/symbols/drawings/lineStyles';
import { findFeatureSymbol } from '@wildland/core/symbols/symbolCatalog';
import type { GeometryCollection } from 'geojson';
import type { ThemeName } from '../../../ui/themes';
import { NO_SYMBOL } from '../../symbols/layers/expressions';
import { buildLabelLayers } from '../../symbols/layers/labelLayers';
import { buildLineMarkerLayers } from '../../symbols/layers/lineMarkerLayers';
import { buildLineStrokeLayers } from '../../symbols/layers/lineStrokeLayers';
import { buildPointLayers } from '../../symbols/layers/pointLayers';
import { buildPolygonLayers } from '../../symbols/layers/polygonLayers';
import { getSymbolPalette } from '../../symbols/layers/symbolPalette';
import {
  buildGeoJsonSource,
  type MapScene,
  type SceneFeature,
  type SceneImage,
  type SceneLayer,
} from './mapScene';

export type DrawableFeature = Pick<
  FeatureFields,
  'geometry' | 'name' | 'color' | 'symbolCode' | 'rotationDeg'
>;

const SOURCE_ID = 'features';

/** A style cannot place an icon at the ends of a line, so they are added as points. */
function addEndPoints(geometry: Geometry): GeometryCollection {
  // Separate points, because a line layer would join the points of a MultiPoint.
  const endPoints = getPaths(geometry)
    .flatMap((path) => [...path.slice(0, 1), ...path.slice(-1)])
    .map((coordinates): Geometry => ({ type: 'Point', coordinates }));
  return { type: 'GeometryCollection', geometries: [geometry, ...endPoints] };
}

/** `feature` with the properties that `buildFeatureLayers` reads. */
export function buildSceneFeature(feature: DrawableFeature): SceneFeature {
  const { geometry, name, color, rotationDeg } = feature;
  // A feature with an unknown code is drawn as a plain one, so that it never disappears.
  const symbol = findFeatureSymbol(feature);
  const kind = getFeatureKind({ geometry, symbolCode: symbol?.code });
  const hasEndMarkers = symbol?.kind === 'line' && LINE_STYLES[symbol.code].endMarker !== undefined;
  return {
    geometry: hasEndMarkers ? addEndPoints(geometry) : geometry,
    properties: { kind, symbol: symbol?.code ?? NO_SYMBOL, name, color, rotationDeg },
  };
}

/** A scene with these layers also needs `getFeatureImages`. */
export function buildFeatureLayers(source: string, themeName: ThemeName): SceneLayer[] {
  const palette = getSymbolPalette(themeName);
  return [
    ...buildPolygonLayers(source, palette),
    ...buildLineStrokeLayers(source, palette),
    ...buildLineMarkerLayers(source, palette),
    ...buildPointLayers(source, palette),
    ...buildLabelLayers(source, palette),
  ];
}

export function getFeatureImages(themeName: ThemeName): Record<string, SceneImage> {
  return getSymbolPalette(themeName).images;
}

export function buildFeatureScene(features: DrawableFeature[], themeName: ThemeName): MapScene {
  return {
    sources: { [SOURCE_ID]: buildGeoJsonSource(features.map(buildSceneFeature)) },
    layers: buildFeatureLayers(SOURCE_ID, themeName),
    images: getFeatureImages(themeName),
  };
}
