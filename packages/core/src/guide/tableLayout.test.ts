import { assert, expect, test } from 'vitest';
import { buildTable } from '../testing/guideFactories';
import { computeTableLayout } from './tableLayout';

const NUMBER_TABLE = buildTable(
  ['Type', '1', '2', '3', '4'],
  [['Tank', '1,000', '2,000', '3,000', '4,000']],
);
const PROSE_TABLE = buildTable(
  ['Wind', 'Speed', 'Behavior'],
  [['Downvalley', '5-10 mph', 'Strongest late at night, and linked to downslope wind.']],
);

test('fills the available width with a table that fits', () => {
  const layout = computeTableLayout(PROSE_TABLE, 600, 16);

  assert(layout.type === 'grid');
  expect(layout.columnWidths.reduce((sum, width) => sum + width)).toBeCloseTo(600);
});

test('scrolls a table of numbers that is too wide', () => {
  expect(computeTableLayout(NUMBER_TABLE, 288, 24).type).toBe('scrolling');
});

test('shows a whole number of scrolling columns', () => {
  const layout = computeTableLayout(NUMBER_TABLE, 288, 24);

  assert(layout.type === 'scrolling');
  const [firstWidth, columnWidth] = layout.columnWidths;
  expect((288 - firstWidth) / columnWidth).toBeCloseTo(2);
});

test('stacks a table of sentences that is too wide', () => {
  expect(computeTableLayout(PROSE_TABLE, 288, 24).type).toBe('stacked');
});

test('stacks a table whose first column would hide the others', () => {
  expect(computeTableLayout(NUMBER_TABLE, 288, 80).type).toBe('stacked');
});
