import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getRunsText } from './blockText';
import { highlightTerms } from './highlight';

const TERMS = new Set(['safety', 'zone']);

test('highlights consecutive terms as one phrase, plural included', () => {
  expect(highlightTerms([{ text: 'Two Safety Zones.' }], TERMS)).toEqual([
    { text: 'Two ' },
    { text: 'Safety Zones', isHighlighted: true },
    { text: '.' },
  ]);
});

test('keeps the style of each run that a phrase spans', () => {
  expect(highlightTerms([{ text: 'safety', isBold: true }, { text: ' zone' }], TERMS)).toEqual([
    { text: 'safety', isBold: true, isHighlighted: true },
    { text: ' zone', isHighlighted: true },
  ]);
});

test('does not highlight a term inside another word', () => {
  expect(highlightTerms([{ text: 'ozone' }], TERMS)).toEqual([{ text: 'ozone' }]);
});

test('never changes the text', () => {
  const text = fc.string({ unit: fc.constantFrom('safety', 'zo', 'ne', ' ', '.') });

  fc.assert(
    fc.property(fc.array(fc.record({ text })), (runs) => {
      expect(getRunsText(highlightTerms(runs, TERMS))).toBe(getRunsText(runs));
    }),
  );
});
