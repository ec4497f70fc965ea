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

test('the common symbols come first until one of the requested kind has been used', () => {
  expect(buildVisibleSections({}, ['culvert'], 'line')[0].title).toBe('Common');
});
