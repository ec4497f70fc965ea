import { buildParagraph, buildSection } from '@wildland/core/testing/guideFactories';
import { expect, test } from 'vitest';
import { findUnsourcedNumbers } from './findUnsourcedNumbers';

function buildSections(id: string, text: string) {
  return [buildSection({ id, blocks: [buildParagraph(text)] })];
}

test.each([
  ['100 ft', '1,000 feet', 'pump: 100'],
  ['1.2 gal', '1 or 2 gallons', 'pump: 1.2'],
  ['2½ in', '2 or 1½ inches', 'pump: 2½'],
  ['three times', 'four times', 'pump: 3'],
])('reports "%s" where the book says "%s"', (text, bookText, expected) => {
  const numbers = findUnsourcedNumbers(
    buildSections('pump', text),
    buildSections('pump', bookText),
  );

  expect(numbers).toEqual([expected]);
});

test('accepts a digit for a number that the book spells out', () => {
  const numbers = findUnsourcedNumbers(
    buildSections('cpr', '2 in'),
    buildSections('cpr', 'two inches'),
  );

  expect(numbers).toEqual([]);
});

test('does not accept a number from another section', () => {
  const numbers = findUnsourcedNumbers(buildSections('cpr', '30'), buildSections('pump', '30'));

  expect(numbers).toEqual(['cpr: 30']);
});
