import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ThemeName } from '../../../ui/themes';
import { buildFeatureLayers, getFeatureImages } from '../../map/scene/featureScene';
import type { MapScene, SceneLayer } from '../../map/scene/mapScene';
import type { FeatureSources } from './featureSources';

const BULK_SOURCE_ID = 'features-bulk';
const RECENT_SOURCE_ID = 'features-recent';

function excludeFeatures(layer: SceneLayer, featureIds: string[]): SceneLayer {
  if (layer.type === 'background' || featureIds.length === 0) return layer;
  const filter = (layer.filter ?? true) as ExpressionSpecification | boolean;
  return { ...layer, filter: ['all', filter, ['match', ['get', 'id'], featureIds, false, true]] };
}

/** Each bulk layer is followed by its recent twin, so an edited polygon stays beneath every symbol. */
export function buildSplitLayers(staleIds: string[], themeName: ThemeName): SceneLayer[] {
  const recentLayers = buildFeatureLayers(RECENT_SOURCE_ID, themeName);
  return buildFeatureLayers(BULK_SOURCE_ID, themeName).flatMap((layer, index) => [
    excludeFeatures(layer, staleIds),
    ...recentLayers.slice(index, index + 1),
  ]);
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
