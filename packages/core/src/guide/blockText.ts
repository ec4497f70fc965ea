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
