import { expect, test } from 'vitest';
import { buildParagraph, buildSection } from '../testing/guideFactories';
import { buildSnippet } from './snippet';

function buildSectionWithText(...texts: string[]) {
  return buildSection({ blocks: texts.map((text) => buildParagraph(text)) });
}

test('quotes the first block that has the most terms', () => {
  const section = buildSectionWithText('Safety first.', 'Find a safety zone.', 'A safety zone.');

  expect(buildSnippet({ section, terms: ['safety', 'zone'] })).toEqual({
    blockIndex: 1,
    text: 'Find a safety zone.',
  });
});

test('starts at a word shortly before a late match', () => {
  const section = buildSectionWithText(`${'filler '.repeat(20)}chimney`);

  expect(buildSnippet({ section, terms: ['chimney'] }).text).toBe(
    `…${'filler '.repeat(12)}chimney`,
  );
});

test('starts at the sentence of the match', () => {
  const section = buildSectionWithText('Cool it. Do not soak the person, and do not use any ice.');

  expect(buildSnippet({ section, terms: ['ice'] }).text).toBe(
    '…Do not soak the person, and do not use any ice.',
  );
});

test('quotes the opening block when only the title matched', () => {
  const section = buildSectionWithText('First.', 'Second.');

  expect(buildSnippet({ section, terms: ['title'] }).text).toBe('First.');
});

test('quotes the block that a page query found', () => {
  const section = buildSectionWithText('First.', 'Second.');

  expect(buildSnippet({ section, terms: [], blockIndex: 1 }).text).toBe('Second.');
});
