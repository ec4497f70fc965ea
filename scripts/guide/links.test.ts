import { buildParagraph } from '@wildland/core/testing/guideFactories';
import { expect, test } from 'vitest';
import { addLinks } from './links';

test.each([
  ['page 120', { type: 'page', page: '120' }],
  ['page xi', { type: 'page', page: 'xi' }],
  ['1-800-555-0100', { type: 'url', url: 'tel:+18005550100' }],
  ['https://example.gov/cards', { type: 'url', url: 'https://example.gov/cards' }],
])('links "%s" without the punctuation after it', (text, link) => {
  expect(addLinks(buildParagraph(`See ${text}.`))).toMatchObject({
    runs: [{ text: 'See ' }, { text, link }, { text: '.' }],
  });
});

test('does not link a word that starts like a roman numeral', () => {
  const paragraph = buildParagraph('This page is blank.');

  expect(addLinks(paragraph)).toEqual(paragraph);
});
