import { runSubtask, type Task } from '../../../time/task';
import { hasValidPosition } from '../sourceRecord';
import { hasCoordinateColumns, type CsvColumns } from './csvLayout';
import { detectColumns } from './detectColumns';
import { countValues, detectDialect } from './detectDialect';
import { addMinuteColumns } from './minuteColumns';
import { parseRows, type Row } from './parseRows';
import { readRowGeometry } from './readRowGeometry';

// Rows of units or subheadings can lie between a header and its first values.
const MAX_SUBHEADING_COUNT = 10;

export interface Table {
  /** "Column 1" and so on for a table without a header row. */
  headers: string[];
  columns: CsvColumns;
  rows: Row[];
  sampleRow: string[];
}

interface ParsedTables {
  /** The text of the rows above the first table. */
  title: string;
  tables: [Table, ...Table[]];
}

function getUniqueHeaders(cells: string[]): string[] {
  return cells.map((cell, index) => {
    if (!cell) return `Column ${index + 1}`;
    return cells.indexOf(cell) < index ? `${cell} (${index + 1})` : cell;
  });
}

/** The cells of the first row from `startIndex` on that holds a number. */
function findSampleRow(rows: Row[], startIndex: number): string[] {
  const candidates = rows.slice(startIndex, startIndex + MAX_SUBHEADING_COUNT + 1);
  return (
    (
      candidates.find(({ cells }) => countValues(cells) > 1 && /\d/.test(cells.join())) ??
      candidates[0]
    )?.cells ?? []
  );
}

function createTable(
  headerCells: string[],
  sampleRow: string[],
  columns = detectColumns(headerCells, sampleRow),
): Table {
  return {
    headers: getUniqueHeaders(headerCells),
    columns: addMinuteColumns(columns, headerCells, sampleRow),
    rows: [],
    sampleRow,
  };
}

/** Whether `row` names coordinate columns, in which `nextRow` has a position. */
function isCoordinateHeader({ cells }: Row, nextRow: Row | undefined): boolean {
  if (!nextRow || cells.some((cell) => /^\W*\d/.test(cell)) || countValues(cells) < 2) return false;
  const columns = detectColumns(cells, nextRow.cells);
  return hasValidPosition(readRowGeometry(nextRow.cells, columns).parts);
}

/** Garmin BaseCamp writes a table for each GPX element, most of them without coordinates. */
function isBaseCampHeader({ cells }: Row, { headers }: Table): boolean {
  return cells[0] === 'ID' && headers[0] === 'ID';
}

/**
 * Parses delimited text, which can hold several tables one below the other, each with its own column
 * order. `chosenColumns` applies to the first table.
 */
export function* parseTables(sourceText: string, chosenColumns?: CsvColumns): Task<ParsedTables> {
  // papaparse expects one kind of line ending per file.
  const text = sourceText.replace(/\r+\n?/g, '\n').replaceAll('\0', '');
  const dialect = detectDialect(text);
  const allRows = yield* runSubtask(parseRows(text, dialect), 0, 0.8);
  const startIndex = allRows.findIndex(
    (row, index) =>
      row.rowNumber >= dialect.startRowNumber || isCoordinateHeader(row, allRows[index + 1]),
  );
  const firstCells = allRows[startIndex]?.cells ?? [];
  const hasHeader =
    hasCoordinateColumns(detectColumns(firstCells)) || !/\d[.,°]\s?\d/.test(firstCells.join('|'));
  const headerCells = hasHeader ? firstCells : firstCells.map(() => '');
  const rows = allRows.slice(hasHeader ? startIndex + 1 : startIndex);

  const firstTable = createTable(headerCells, findSampleRow(rows, 0), chosenColumns);
  const tables: ParsedTables['tables'] = [firstTable];
  let table = firstTable;
  for (const [index, row] of rows.entries()) {
    if (row.cells.every((cell, columnIndex) => cell === headerCells[columnIndex])) {
      table = firstTable;
    } else if (isCoordinateHeader(row, rows[index + 1]) || isBaseCampHeader(row, firstTable)) {
      table = createTable(row.cells, findSampleRow(rows, index + 1));
      tables.push(table);
    } else {
      table.rows.push(row);
    }
    yield 0.8 + (0.2 * index) / rows.length;
  }
  const titleCells = allRows.slice(0, startIndex).flatMap(({ cells }) => cells);
  return { title: titleCells.join(' '), tables };
}
