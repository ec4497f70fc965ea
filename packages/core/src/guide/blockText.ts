import type { GuideBlock, TableBlock, TextRun } from './model';

export function getRunsText(runs: TextRun[]): string {
  return runs.map((run) => run.text).join('');
}

export interface ColumnGroup {
  title: string;
  startIndex: number;
  columnCount: number;
}

export function listColumnGroups({ columns }: TableBlock): ColumnGroup[] {
  const groups: ColumnGroup[] = [];
  columns.forEach(({ group: title = '' }, startIndex) => {
    const previousGroup = groups.at(-1);
    if (previousGroup?.title === title) previousGroup.columnCount++;
    else groups.push({ title, startIndex, columnCount: 1 });
  });
  return groups;
}

/** Pairs each cell of a row with its column's group and title. */
export function listLabeledCells(
  table: TableBlock,
  cells: TextRun[][],
): { label: string; runs: TextRun[] }[] {
  return table.columns.map(({ group = '', title }, index) => ({
    label: `${group} ${title}`.trim(),
    runs: cells[index] ?? [],
  }));
}

/** A row as a screen reader says it. */
export function describeRow(table: TableBlock, cells: TextRun[][]): string {
  return listLabeledCells(table, cells)
    .map(({ label, runs }) => (label === '' ? '' : `${label}: `) + getRunsText(runs))
    .join('; ');
}

export function getBlockText(block: GuideBlock): string {
  switch (block.type) {
    case 'figure':
      return block.description;
    case 'table':
      return [
        ...[...listColumnGroups(block), ...block.columns].map(({ title }) => title),
        ...block.rows.flat().map(getRunsText),
      ]
        .filter((text) => text !== '')
        .join(' · ');
    default:
      return getRunsText(block.runs);
  }
}
