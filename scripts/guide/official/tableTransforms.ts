import { getRunsText } from '@wildland/core/guide/blockText';
import type { TableBlock, TextRun } from '@wildland/core/guide/model';
import { splitRuns } from '@wildland/core/guide/textRanges';
import { getLookupTableBlocks } from '../lookupTables';
import { createRuns, findMatchRanges } from '../runs';
import type { Transform } from './applyCorrections';
import type { DraftBlock } from './draftBlock';
import { createTextBlock } from './textBlocks';
import { getRuns } from './transforms';

function transformTable(transform: (table: TableBlock) => DraftBlock | DraftBlock[]): Transform {
  return (blocks) =>
    blocks.flatMap((block) => {
      if (block.type === 'table') return transform(block);
      throw new Error(`Expected a table on page ${block.page}, found a ${block.type} block.`);
    });
}

export const replaceWithLookupTables: Transform = (blocks) =>
  blocks.flatMap(({ page }) => getLookupTableBlocks(page));

/** Rebuilds an untagged table whose cells were read column by column. */
export function convertColumnsToTable(rowCount: number): Transform {
  return (blocks) => {
    const rows = Array.from({ length: rowCount }, (_, rowIndex) =>
      blocks.filter((_, index) => index % rowCount === rowIndex).map(getRuns),
    );
    return blocks.slice(0, 1).map(({ page }) => ({ type: 'table', page, columns: [], rows }));
  };
}

/** The default for every table that no correction has given columns. */
export function promoteHeaderRow(table: TableBlock): TableBlock {
  const [headerCells = [], ...rows] = table.rows;
  return { ...table, rows, columns: headerCells.map((runs) => ({ title: getRunsText(runs) })) };
}

/** For a table whose first row is data, although it is tagged as a header. */
export const omitHeaderRow = transformTable((table) => ({
  ...table,
  columns: (table.rows[0] ?? []).map(() => ({ title: '' })),
}));

/**
 * For a header of three rows: one caption, two groups, then the titles. pdfjs-dist does not report
 * column spans, so `firstGroupSize` gives the first group's.
 */
export function groupColumns(firstGroupSize: number): Transform {
  return transformTable(({ page, rows: [captionCells = [], groupCells = [], ...rows] }) => {
    const [, firstGroup, secondGroup] = groupCells.map(getRunsText);
    const table = promoteHeaderRow({ type: 'table', page, columns: [], rows });
    const columns = table.columns.map((column, index) =>
      index === 0
        ? column
        : { ...column, group: index <= firstGroupSize ? firstGroup : secondGroup },
    );
    const caption = createRuns(getRunsText(captionCells.flat()));
    return [
      { type: 'heading', page, level: 2, runs: caption },
      { ...table, columns },
    ];
  });
}

/** Replaces the line breaks that `pattern` matches, which only fit a value to a narrow column. */
export function joinCellLines(pattern = /\n/g): Transform {
  const joinLines = (runs: TextRun[]): TextRun[] =>
    runs.map((run) => ({ ...run, text: run.text.replace(pattern, ' ') }));
  return transformTable((table) => ({
    ...table,
    rows: table.rows.map((cells) => cells.map(joinLines)),
  }));
}

/** For one long table that is printed as two halves side by side. */
export const splitSideBySideHalves = transformTable((table) => {
  const halfWidth = (table.rows[0] ?? []).length / 2;
  return [0, halfWidth].map((start) => ({
    ...table,
    rows: table.rows
      .map((cells) => cells.slice(start, start + halfWidth))
      .filter((cells) => cells.flat().length > 0),
  }));
});

function splitLines(runs: TextRun[]): TextRun[][] {
  const lineRanges = findMatchRanges(runs, /.+/g);
  const pieces = splitRuns(runs, lineRanges);
  return lineRanges.map((line) =>
    pieces.filter(({ range }) => range === line).map(({ run }) => run),
  );
}

/** For a paper form: each row becomes the field's name and its hint or options, without the blank. */
export const convertFormToFields = transformTable(({ page, rows }) =>
  rows.flatMap(([nameRuns = [], ...cells]): DraftBlock[] => [
    { type: 'heading', page, level: 2, runs: createRuns(getRunsText(nameRuns)) },
    ...cells.flatMap(splitLines).map((runs) => createTextBlock(page, runs)),
  ]),
);
