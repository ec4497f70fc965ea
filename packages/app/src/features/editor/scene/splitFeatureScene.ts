import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ThemeName } from '../../../ui/themes';
import { buildFeatureLayers, getFeatureImages } from '../../map/scene/featureScene';
import type { MapScene, SceneLayer } from '../../map/scene/mapScene';
import type { FeatureSources } from './featureSources';

const BULK_SOURCE_ID = 'features-bulk';
const RECENT_SOURCE_ID = 'features-recent';

/** Each bulk layer is followed by its recent twin, so an edited polygon stays beneath every symbol. */
export function buildSplitLayers(themeName: ThemeName): SceneLayer[] {
  const recentLayers = buildFeatureLayers(RECENT_SOURCE_ID, themeName);
  return buildFeatureLayers(BULK_SOURCE_ID, themeName).flatMap((layer, index) => [
    layer,
    ...recentLayers.slice(index, index + 1),
  ]);
}

export function excludeStaleFeatures(layers: SceneLayer[], staleIds: string[]): SceneLayer[] {
  if (staleIds.length === 0) return layers;
  return layers.map((layer) => {
    if (layer.type === 'background' || layer.source !== BULK_SOURCE_ID) return layer;
    const filter = (layer.filter ?? true) as ExpressionSpecification | boolean;
    return { ...layer, filter: ['all', filter, ['match', ['get', 'id'], staleIds, false, true]] };
  });
}

export function buildSplitScene(
  { bulkSource, recentSource }: FeatureSources,
  layers: SceneLayer[],
  themeName: ThemeName,
): MapScene {
  return {
    sources: { [BULK_SOURCE_ID]: bulkSource, [RECENT_SOURCE_ID]: recentSource },
    layers,
    images: getFeatureImages(themeName),
  };
}
