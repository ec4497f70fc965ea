import { buildParagraph, buildTable } from '@wildland/core/testing/guideFactories';
import { expect, test } from 'vitest';
import { applyCorrections, REST_OF_PAGE } from './applyCorrections';
import { convertColumnsToTable, groupColumns } from './tableTransforms';
import { convertToLegend, removeBlocks } from './transforms';

test('throws when a correction matches no block on its page', () => {
  const blocks = [buildParagraph('Ruler', '2')];

  expect(() => applyCorrections(blocks, [['1', 'Ruler', 1, removeBlocks]])).toThrow(
    'No block on page 1 starts with "Ruler".',
  );
});

test('does not select past the end of the page', () => {
  const blocks = [buildParagraph('A'), buildParagraph('B'), buildParagraph('C', '2')];

  expect(applyCorrections(blocks, [['1', 'A', REST_OF_PAGE, removeBlocks]])).toEqual([blocks[2]]);
});

test('rebuilds the rows of a table that was read column by column', () => {
  const blocks = ['Flame', '10', 'Distance', '40'].map((text) => buildParagraph(text));

  expect(applyCorrections(blocks, [['1', 'Flame', 4, convertColumnsToTable(2)]])).toEqual([
    buildTable(
      [],
      [
        ['Flame', 'Distance'],
        ['10', '40'],
      ],
    ),
  ]);
});

test('assigns columns to the groups that span them', () => {
  const table = buildTable(
    [],
    [
      ['', 'Type'],
      ['', 'Large', 'Small'],
      ['Item', '1', '2', '3'],
    ],
  );

  const [, groupedTable] = applyCorrections([table], [['1', 'Type', 1, groupColumns(2)]]);

  expect(groupedTable).toMatchObject({
    columns: [{ title: 'Item' }, { group: 'Large' }, { group: 'Large' }, { group: 'Small' }],
  });
});

test('gives a legend entry the symbol that its letter stands for', () => {
  const transform = convertToLegend({ W: 'no-water' });

  expect(
    applyCorrections([buildParagraph('W – Keep dry')], [['1', 'W', 1, transform]]),
  ).toMatchObject([{ symbol: 'no-water', runs: [{ text: 'Keep dry' }] }]);
});
