import type { GuideBlock } from '@wildland/core/guide/model';
import { buildParagraph } from '@wildland/core/testing/guideFactories';
import { expect, test } from 'vitest';
import { nestListItems } from './nestListItems';

function buildItem(label: string): GuideBlock {
  return { type: 'listItem', page: '1', depth: 0, label, runs: [] };
}

test('opens a sublist for a new marker and closes it at an earlier one', () => {
  const items = nestListItems(['1.', '•', '-', '–', '•', '2.'].map(buildItem));

  expect(items).toMatchObject([0, 1, 2, 2, 1, 0].map((depth) => ({ depth })));
});

test('starts at the top level after a paragraph', () => {
  const blocks = nestListItems([buildItem('•'), buildParagraph('Text'), buildItem('-')]);

  expect(blocks[2]).toMatchObject({ depth: 0 });
});

test('turns a printed box into a checkbox', () => {
  expect(nestListItems([buildItem('□')])).toEqual([
    { type: 'listItem', page: '1', depth: 0, isCheckable: true, runs: [] },
  ]);
});
