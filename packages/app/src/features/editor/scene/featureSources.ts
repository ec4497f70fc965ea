import { splitIntoSimpleLoops } from '@wildland/core/geo/simpleLoops';
import type { Feature } from '@wildland/core/model/feature';
import { getPaths } from '@wildland/core/model/geometry';
import { dequal as isEqual } from 'dequal/lite';
import { buildSceneFeature } from '../../map/scene/featureScene';
import { buildGeoJsonSource, type GeoJsonSource } from '../../map/scene/mapScene';

const MAX_RECENT_FEATURE_COUNT = 200;
const MAX_RECENT_VERTEX_COUNT = 10_000;

/**
 * A changed source crosses to the map engine whole. So most features stay in `bulkSource`, which
 * rarely changes, and each edit rebuilds only the small `recentSource`.
 */
export interface FeatureSources {
  features: Feature[];
  bulkSource: GeoJsonSource;
  bulkFeaturesById: Map<string, Feature>;
  recentSource: GeoJsonSource;
  recentFeaturesById: Map<string, Feature>;
  /** The features of `bulkSource` that have since been changed or removed, and must not be drawn. */
  staleIds: string[];
}

function buildSource(features: Feature[]): GeoJsonSource {
  return buildGeoJsonSource(
    features.map((feature) => {
      const { geometry, properties } = buildSceneFeature({
        ...feature,
        geometry: splitIntoSimpleLoops(feature.geometry),
      });
      return { geometry, properties: { ...properties, id: feature.id } };
    }),
  );
}

function buildFeatureSources(features: Feature[]): FeatureSources {
  return {
    features,
    bulkSource: buildSource(features),
    bulkFeaturesById: new Map(features.map((feature) => [feature.id, feature])),
    recentSource: buildSource([]),
    recentFeaturesById: new Map(),
    staleIds: [],
  };
}

export const EMPTY_FEATURE_SOURCES = buildFeatureSources([]);

/** A sync replaces a feature with a copy that looks the same. */
function isDrawnAlike(feature: Feature, drawnFeature: Feature | undefined): boolean {
  if (!drawnFeature) return false;
  return (
    feature === drawnFeature || isEqual(buildSceneFeature(feature), buildSceneFeature(drawnFeature))
  );
}

/** What remains of two lists without their common start and end. An edit keeps the order of the rest. */
function diffFeatures(
  previous: Feature[],
  next: Feature[],
): { outgoing: Feature[]; incoming: Feature[] } {
  const maxCount = Math.min(previous.length, next.length);
  let startIndex = 0;
  while (startIndex < maxCount && previous[startIndex] === next[startIndex]) startIndex += 1;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (
    previousEnd > startIndex &&
    nextEnd > startIndex &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return {
    outgoing: previous.slice(startIndex, previousEnd),
    incoming: next.slice(startIndex, nextEnd),
  };
}

function exceedsLimits(recentFeatures: Feature[], staleIds: string[]): boolean {
  if (Math.max(recentFeatures.length, staleIds.length) > MAX_RECENT_FEATURE_COUNT) return true;
  const paths = recentFeatures.flatMap(({ geometry }) => getPaths(geometry));
  return (
    paths.reduce((vertexCount, path) => vertexCount + path.length, 0) > MAX_RECENT_VERTEX_COUNT
  );
}

/** Sources that draw `features`. Each part of `previous` that is still valid keeps its identity. */
export function updateFeatureSources(
  previous: FeatureSources,
  features: Feature[],
): FeatureSources {
  const { outgoing, incoming } = diffFeatures(previous.features, features);
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const recentFeaturesById = new Map(previous.recentFeaturesById);
  const staleIdSet = new Set(previous.staleIds);
  for (const { id } of outgoing) {
    if (!incomingIds.has(id)) recentFeaturesById.delete(id);
    if (previous.bulkFeaturesById.has(id)) staleIdSet.add(id);
  }
  for (const feature of incoming) {
    if (isDrawnAlike(feature, previous.bulkFeaturesById.get(feature.id))) {
      staleIdSet.delete(feature.id);
      recentFeaturesById.delete(feature.id);
    } else {
      recentFeaturesById.set(feature.id, feature);
    }
  }

  const recentFeatures = [...recentFeaturesById.values()];
  const staleIds = [...staleIdSet];
  if (exceedsLimits(recentFeatures, staleIds)) return buildFeatureSources(features);

  const recentSource = buildSource(recentFeatures);
  return {
    ...previous,
    features,
    recentFeaturesById,
    recentSource: isEqual(recentSource, previous.recentSource)
      ? previous.recentSource
      : recentSource,
    staleIds: isEqual(staleIds, previous.staleIds) ? previous.staleIds : staleIds,
  };
}
