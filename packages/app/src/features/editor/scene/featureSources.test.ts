import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from '@wildland/core/model/feature';
import type { Position } from '@wildland/core/model/geometry';
import { buildFeature, buildLine } from '@wildland/core/testing/factories';
import { expect, test } from 'vitest';
import { EMPTY_FEATURE_SOURCES, updateFeatureSources, type FeatureSources } from './featureSources';
import { buildSplitLayers, buildSplitScene, excludeStaleFeatures } from './splitFeatureScene';

const firstFeature = buildFeature({ name: 'First' });
const otherFeatures = Array.from({ length: 250 }, (_, index) =>
  buildFeature({ name: `Waypoint ${index}` }),
);
const initialSources = updateFeatureSources(EMPTY_FEATURE_SOURCES, [
  firstFeature,
  ...otherFeatures,
]);

/** The names of the features that pass the filter of at least one layer. */
function getDrawnNames(featureSources: FeatureSources) {
  const { sources, layers } = buildSplitScene(
    featureSources,
    excludeStaleFeatures(buildSplitLayers('light'), featureSources.staleIds),
    'light',
  );
  const drawnFeatures = layers.flatMap((layer) => {
    if (layer.type === 'background') return [];
    const source = sources[layer.source];
    const { filter } = featureFilter(layer.filter);
    return source?.type === 'geojson'
      ? source.data.features.filter(({ properties }) =>
          filter({ zoom: 14 }, { type: 'Point', properties: properties ?? {} }),
        )
      : [];
  });
  return [...new Set(drawnFeatures)].map(({ properties }) => properties?.name).sort();
}

const EDITS: [string, Feature[]][] = [
  ['an addition', [firstFeature, ...otherFeatures, buildFeature({ name: 'New' })]],
  ['a change', [{ ...firstFeature, name: 'Renamed' }, ...otherFeatures]],
  ['a removal', otherFeatures],
  ['a removal together with an addition', [...otherFeatures, buildFeature({ name: 'New' })]],
];

test.each(EDITS)('keeps the bulk source after %s', (_name, features) => {
  expect(updateFeatureSources(initialSources, features).bulkSource).toBe(initialSources.bulkSource);
});

test.each(EDITS)('draws each current feature once after %s', (_name, features) => {
  expect(getDrawnNames(updateFeatureSources(initialSources, features))).toEqual(
    features.map(({ name }) => name).sort(),
  );
});

test('keeps the recent source when a sync replaces a feature with an equal copy', () => {
  const syncedFeature = { ...structuredClone(firstFeature), version: 2 };

  expect(updateFeatureSources(initialSources, [syncedFeature, ...otherFeatures]).recentSource).toBe(
    initialSources.recentSource,
  );
});

test('draws a removed feature again once it is restored', () => {
  const sources = updateFeatureSources(initialSources, otherFeatures);

  expect(getDrawnNames(updateFeatureSources(sources, [firstFeature, ...otherFeatures]))).toContain(
    'First',
  );
});

test('moves a large geometry to the bulk source, so that later edits do not send it', () => {
  const coordinates = Array.from({ length: 20_000 }, (_, index): Position => [index / 1e5, 0]);
  const perimeter = buildFeature({ geometry: { type: 'LineString', coordinates } });

  const { bulkSource, recentSource } = updateFeatureSources(EMPTY_FEATURE_SOURCES, [perimeter]);

  expect([bulkSource, recentSource].map(({ data }) => data.features.length)).toEqual([1, 0]);
});

test('keeps the end markers that a line symbol adds to its geometry', () => {
  const line = buildFeature({ symbolCode: 'break-line', geometry: buildLine([0, 0], [1, 1]) });

  const { recentSource } = updateFeatureSources(EMPTY_FEATURE_SOURCES, [line]);

  expect(recentSource.data.features[0]?.geometry.type).toBe('GeometryCollection');
});
