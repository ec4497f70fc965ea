import { expect, test } from 'vitest';
import { buildGroupSections, buildVisibleSections } from './symbolSections';

function listCodes(...args: Parameters<typeof buildVisibleSections>) {
  return buildVisibleSections(...args).map(({ symbols }) => symbols.map(({ code }) => code));
}

test('the five main groups come first', () => {
  const titles = buildGroupSections(undefined).map(({ title }) => title);

  expect(titles.slice(0, 5)).toEqual([
    'Fire edge',
    'Control line',
    'Drop point',
    'Safety zone',
    'Hazard',
  ]);
});

test('a chosen group is the only section', () => {
  expect(buildVisibleSections({ group: 'Water' }, [], undefined)).toMatchObject([
    { title: 'Water' },
  ]);
});

test('a search finds only symbols of the requested kind', () => {
  expect(listCodes({ query: 'aerial' }, [], 'line')).toEqual([['aerial-hazard-line']]);
});

test('a search with no match has no section', () => {
  expect(listCodes({ query: 'submarine' }, [], undefined)).toEqual([]);
});

test('the first row has the recent symbols of the requested kind, then common ones', () => {
  const [firstRow] = listCodes({}, ['culvert', 'fence', 'drop-point'], 'point');

  expect(firstRow).toEqual(['culvert', 'drop-point', 'hot-spot-spot-fire', 'helispot']);
});
