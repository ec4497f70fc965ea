import { expect, test } from 'vitest';
import { parseMarkdown } from './parseMarkdown';

test('flattens a numbered checklist with a sublist', () => {
  expect(parseMarkdown('3. [ ] Scout\n   - On foot', '7')).toEqual([
    {
      type: 'listItem',
      page: '7',
      depth: 0,
      label: '3.',
      isCheckable: true,
      runs: [{ text: 'Scout' }],
    },
    { type: 'listItem', page: '7', depth: 1, runs: [{ text: 'On foot' }] },
  ]);
});

test('converts a quotation to a callout', () => {
  expect(parseMarkdown('> **Never** run', '1')).toMatchObject([
    { type: 'callout', runs: [{ text: 'Never', isBold: true }, { text: ' run' }] },
  ]);
});

test('keeps comparison signs in a table cell', () => {
  expect(parseMarkdown('| RH |\n|---|\n| < 15% & > 5% |', '1')).toMatchObject([
    { rows: [[[{ text: '< 15% & > 5%' }]]] },
  ]);
});

test('assigns the blocks after a page directive to that page', () => {
  const blocks = parseMarkdown('One\n\n<!-- page 9 -->\n\nTwo', '8');

  expect(blocks.map(({ page }) => page)).toEqual(['8', '9']);
});

test('reads a leading code span as a symbol', () => {
  expect(parseMarkdown('- `box` Safe', '1')).toMatchObject([
    { symbol: 'box', runs: [{ text: 'Safe' }] },
  ]);
});

test('rejects syntax that the reader cannot show', () => {
  expect(() => parseMarkdown('~~old~~', '1')).toThrow('Unsupported inline Markdown: ~~old~~');
});
