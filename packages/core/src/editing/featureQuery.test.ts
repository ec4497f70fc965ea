import { expect, test } from 'vitest';
import {
  buildFeature,
  buildLine,
  buildPoint,
  buildPolygon,
  buildSquareRing,
} from '../testing/factories';
import { filterFeatures, groupByCategory, NO_FILTER, sortFeatures } from './featureQuery';

const dropPoint9 = buildFeature({
  name: 'DP-9',
  symbolCode: 'drop-point',
  geometry: buildPoint([0, 3]),
  updatedAt: 2,
});
const dropPoint10 = buildFeature({
  name: 'DP-10',
  symbolCode: 'drop-point',
  geometry: buildPoint([0, 1]),
  updatedAt: 4,
});
const line = buildFeature({
  name: 'Ridge',
  notes: 'Bees at the saddle',
  geometry: buildLine([-9, 2], [9, 2]),
  updatedAt: 1,
});
const polygon = buildFeature({
  name: 'Unit 火',
  geometry: buildPolygon(buildSquareRing([-5, -5], 10)),
  updatedAt: 3,
});
const features = [polygon, dropPoint10, line, dropPoint9];

test.each([
  ['dp10', [dropPoint10]],
  ['drop 9', [dropPoint9]],
  ['BEE', [line]],
  ['火', [polygon]],
  [' ', features],
])('the text "%s" matches by name, category or notes', (text, expected) => {
  expect(filterFeatures(features, { ...NO_FILTER, text })).toEqual(expected);
});

test('filters by kind', () => {
  expect(filterFeatures(features, { ...NO_FILTER, kind: 'line' })).toEqual([line]);
});

test('filters by category', () => {
  expect(filterFeatures(features, { ...NO_FILTER, categoryCode: 'drop-point' })).toEqual([
    dropPoint10,
    dropPoint9,
  ]);
});

test('sorts the latest change first', () => {
  expect(sortFeatures(features, 'newest', [0, 0])).toEqual([
    dropPoint10,
    polygon,
    dropPoint9,
    line,
  ]);
});

test('sorts by the distance to the nearest point, with a containing polygon first', () => {
  expect(sortFeatures(features, 'nearest', [0, 0])).toEqual([
    polygon,
    dropPoint10,
    line,
    dropPoint9,
  ]);
});

test('sorts numbers in names by value', () => {
  expect(sortFeatures(features, 'name', [0, 0])).toEqual([dropPoint9, dropPoint10, line, polygon]);
});

test('groups features without a symbol by their kind', () => {
  const counts = groupByCategory(features).map(
    (group) => `${group.category.name}: ${group.features.length}`,
  );

  expect(counts).toEqual(['Drop Point: 2', 'Line: 1', 'Polygon: 1']);
});
