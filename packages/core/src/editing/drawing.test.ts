import { expect, test } from 'vitest';
import { buildFeature, buildLine } from '../testing/factories';
import { applyEdit } from './draft';
import { getDrawingFields, getDrawingSymbolCode, type Drawing } from './drawing';
import { openDraft, parsePath } from './testing/draftFactories';

function reshapeLine(symbolCode: string): Drawing {
  const original = buildFeature({ symbolCode, geometry: buildLine(...parsePath('0 0, 1 0, 1 1')) });
  return {
    subject: { purpose: 'reshape', original },
    symbolCode,
    draft: openDraft(original.geometry),
  };
}

test.each([
  ['uncontained-fire-edge', 'wildfire-daily-fire-perimeter'],
  ['completed-hand-line', null],
])('closing a line with the symbol %s gives the symbol %s', (symbolCode, expected) => {
  const drawing = reshapeLine(symbolCode);

  const draft = applyEdit(drawing.draft, { type: 'closeLine' });

  expect(getDrawingSymbolCode({ ...drawing, draft })).toBe(expected);
});

test('a line that was closed and reopened gets its original symbol back', () => {
  expect(getDrawingSymbolCode({ ...reshapeLine('escape-route'), symbolCode: 'hazard-area' })).toBe(
    'escape-route',
  );
});

test('keeps a symbol code that is not in the catalog', () => {
  expect(getDrawingSymbolCode(reshapeLine('future-symbol'))).toBe('future-symbol');
});

test('reshaping does not write the capture method', () => {
  expect(getDrawingFields(reshapeLine('escape-route'))).not.toHaveProperty('captureMethod');
});
