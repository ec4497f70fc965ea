import { sumValues } from '../sumValues';
import { getRunsText } from './blockText';
import type { TableBlock } from './model';

export const CELL_PADDING = 8;
export const HEADER_FONT_RATIO = 0.85;

/** A value this short, such as "> 20%", is never wrapped. */
const MAX_UNBROKEN_LENGTH = 7;
const MAX_VALUE_LENGTH = 12;
const MIN_PROSE_LENGTH = 40;
const MIN_PROSE_WIDTH_EM = 8.5;

/** A `scrolling` grid keeps its first column in view. `stacked` shows each row as a card. */
export type TableLayout =
  { type: 'grid' | 'scrolling'; columnWidths: number[] } | { type: 'stacked' };

/** Errs on the wide side for Barlow SemiBold, so that a word is not broken across lines. */
function estimateWidthEm(text: string): number {
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  const wideCount = countMatches(/[mwMW%¼½¾]/g);
  const narrowCount = countMatches(/[ .,’()fijlrtI-]/g);
  return 0.58 * text.length + 0.06 * countMatches(/[A-Z]/g) + 0.28 * wideCount - 0.2 * narrowCount;
}

function estimateLongestWordEm(text: string): number {
  const words = text.length <= MAX_UNBROKEN_LENGTH ? [text] : text.split(/\s/);
  return Math.max(...words.map(estimateWidthEm));
}

function listColumnTexts({ rows }: TableBlock, columnIndex: number): string[] {
  return rows.map((cells) => getRunsText(cells[columnIndex] ?? []));
}

/** Whether the column holds only short values, which read best centered. */
export function isValueColumn(table: TableBlock, columnIndex: number): boolean {
  return listColumnTexts(table, columnIndex).every((text) => text.length <= MAX_VALUE_LENGTH);
}

/** Only whole columns are in view, because a clipped "1,200" would read as "200". */
function computeScrollingLayout(
  [firstWidth = 0, ...otherWidths]: number[],
  availableWidth: number,
): TableLayout {
  const viewportWidth = availableWidth - firstWidth;
  const visibleCount = Math.floor(viewportWidth / Math.max(...otherWidths));
  if (visibleCount < 1) return { type: 'stacked' };
  return {
    type: 'scrolling',
    columnWidths: [firstWidth, ...otherWidths.map(() => viewportWidth / visibleCount)],
  };
}

/** `fontSize` is the size on screen, after the system's font scale. */
export function computeTableLayout(
  table: TableBlock,
  availableWidth: number,
  fontSize: number,
): TableLayout {
  const columns = table.columns.map(({ title }, index) => {
    const cells = listColumnTexts(table, index);
    const isProse = cells.some((text) => text.length >= MIN_PROSE_LENGTH);
    const minWidthEm = Math.max(
      estimateLongestWordEm(title) * HEADER_FONT_RATIO,
      ...cells.map(estimateLongestWordEm),
      isProse ? MIN_PROSE_WIDTH_EM : 1.2,
    );
    const idealWidthEm = Math.max(minWidthEm, ...cells.map(estimateWidthEm));
    return {
      isProse,
      minWidth: minWidthEm * fontSize + 2 * CELL_PADDING,
      growth: idealWidthEm - minWidthEm + 1,
    };
  });
  const minWidths = columns.map(({ minWidth }) => minWidth);
  const spareWidth = availableWidth - sumValues(minWidths);

  if (spareWidth >= 0) {
    const widthPerGrowth = spareWidth / sumValues(columns.map(({ growth }) => growth));
    return {
      type: 'grid',
      columnWidths: columns.map(({ minWidth, growth }) => minWidth + growth * widthPerGrowth),
    };
  }
  if (columns.some(({ isProse }) => isProse)) return { type: 'stacked' };
  return computeScrollingLayout(minWidths, availableWidth);
}
