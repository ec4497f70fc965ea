import { expect, test } from 'vitest';
import { SYMBOLS } from '../symbolCatalog';
import { buildSymbolPreview } from './symbolPreview';

const POINT = String.raw`-?[\d.]+ -?[\d.]+`;
const PATH_PATTERN = new RegExp(`^M${POINT}(?:[ML]${POINT}|C${POINT} ${POINT} ${POINT}|Z)+$`);

test.each([36, 120])('draws every symbol with M, L, C and Z only at %d pt wide', (widthPt) => {
  const shapes = SYMBOLS.flatMap((symbol) => buildSymbolPreview(symbol, widthPt, 28).shapes);

  expect(shapes.filter(({ path }) => !PATH_PATTERN.test(path))).toEqual([]);
});

test('gives each point and line a distinct drawing', () => {
  const symbols = SYMBOLS.filter(({ kind }) => kind !== 'polygon');

  const drawings = symbols.map((symbol) => JSON.stringify(buildSymbolPreview(symbol, 120, 28)));

  expect(new Set(drawings).size).toBe(symbols.length);
});
