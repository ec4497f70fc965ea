import type { Position } from '@wildland/core/model/geometry';
import { expect, test } from 'vitest';
import { buildGeoJsonSource, type MapScene } from './mapScene';
import { splitLargeSources } from './sourceParts';

function buildScene(lineCount: number) {
  const coordinates = new Array<Position>(100_000).fill([-119, 37]);
  const features = Array.from({ length: lineCount }, (_, index) => ({
    geometry: { type: 'LineString' as const, coordinates },
    properties: { index },
  }));
  const scene: MapScene = {
    sources: { lines: buildGeoJsonSource(features) },
    layers: ['casing', 'stroke'].map((id) => ({ id, type: 'line', source: 'lines' })),
  };
  return scene;
}

test('leaves a small source as it is', () => {
  const scene = buildScene(1);

  expect(splitLargeSources(scene).sources.lines).toBe(scene.sources.lines);
});

test('puts each feature of a large source in one part', () => {
  const { sources } = splitLargeSources(buildScene(3));

  expect(
    Object.values(sources).map(
      (source) =>
        source.type === 'geojson' && source.data.features.map(({ properties }) => properties),
    ),
  ).toEqual([[{ index: 0 }, { index: 1 }], [{ index: 2 }]]);
});

test('keeps the order of layers across parts', () => {
  expect(splitLargeSources(buildScene(3)).layers).toMatchObject([
    { id: 'casing', source: 'lines' },
    { id: 'casing-part-1', source: 'lines-part-1' },
    { id: 'stroke', source: 'lines' },
    { id: 'stroke-part-1', source: 'lines-part-1' },
  ]);
});

test('limits the number of parts', () => {
  expect(splitLargeSources(buildScene(40)).partIds).toHaveLength(6);
});

test('returns the same parts for an unchanged source', () => {
  const scene = buildScene(3);

  expect(splitLargeSources({ ...scene }).sources.lines).toBe(
    splitLargeSources(scene).sources.lines,
  );
});
