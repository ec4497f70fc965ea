import { expect, test } from 'vitest';
import {
  findFeatureSymbol,
  findPlannedSymbol,
  findSymbol,
  findSymbolByName,
  SYMBOLS,
} from './symbolCatalog';

test.each([
  ['point', 57],
  ['line', 32],
  ['polygon', 9],
])('has every %s symbol', (kind, expectedCount) => {
  expect(SYMBOLS.filter((symbol) => symbol.kind === kind)).toHaveLength(expectedCount);
});

test('finds every symbol by its own code', () => {
  expect(SYMBOLS.map(({ code }) => findSymbol(code))).toEqual(SYMBOLS);
});

test('finds every symbol by its standard name and kind', () => {
  expect(SYMBOLS.map(({ name, kind }) => findSymbolByName(name, kind))).toEqual(SYMBOLS);
});

test('ignores case, spacing and punctuation in a name', () => {
  expect(findSymbolByName(' FENCE cut / damaged', 'point')?.code).toBe('fence-cut-damaged');
});

test('accepts a former name', () => {
  expect(findSymbolByName('Access or Improved Road', 'line')?.code).toBe('access-route');
});

test('finds no symbol for an unknown code', () => {
  expect(findSymbol('constructor')).toBeUndefined();
});

test('gives a polygon with a line code no symbol', () => {
  expect(findFeatureSymbol({ geometry: { type: 'Polygon' }, symbolCode: 'fence' })).toBeUndefined();
});

test('pairs each planned line with the completed line of the same type', () => {
  const plannedSymbols = SYMBOLS.filter(({ name }) => name.startsWith('Planned'));

  const completedNames = plannedSymbols.map(({ completedCode }) => findSymbol(completedCode)?.name);

  expect(completedNames).toEqual(
    plannedSymbols.map(({ name }) => name.replace('Planned', 'Completed')),
  );
});

test('finds the planned counterpart of a completed line', () => {
  expect(findPlannedSymbol('completed-dozer-line')?.code).toBe('planned-dozer-line');
});

test.each([
  ['drop-point', 'DP-'],
  ['gate', 'Gate '],
])('names a %s with the prefix %j', (code, expected) => {
  expect(findSymbol(code)?.namePrefix).toBe(expected);
});
