import Papa from 'papaparse';
import type { Task } from '../../../time/task';
import { createUnsupportedFormatError, ImportError } from '../ImportError';
import { hasCoordinateColumns } from './csvLayout';
import { detectColumns } from './detectColumns';

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROW_COUNT = 50;
const CHUNK_LENGTH = 65_536;

interface Table {
  headers: string[];
  rows: string[][];
  /** The spreadsheet row number of `rows[0]`. */
  firstRowNumber: number;
}

interface Dialect {
  delimiter: string;
  /** The first row of the table itself, below any title rows. */
  startIndex: number;
  score: number;
}

function countValues(row: string[]): number {
  return row.filter((cell) => cell.trim()).length;
}

/** A header with coordinate columns outranks any number of rows that merely split into cells. */
function evaluateDelimiter(sample: string, delimiter: string): Dialect {
  const rows = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT }).data;
  const valueCounts = rows.map(countValues);
  const maxValueCount = Math.max(...valueCounts);
  const isTableRow = (row: string[]): boolean =>
    countValues(row) > maxValueCount / 2 && (row.length > 1 || !/[\t;|,]/.test(row.join()));
  const splitRowCount = valueCounts.filter((count) => count > 1).length;
  // A title row can mention coordinates too, but it has fewer cells than the header.
  const headerWidths = rows.map((row) =>
    isTableRow(row) && hasCoordinateColumns(detectColumns(row)) ? countValues(row) : 0,
  );
  const headerWidth = Math.max(...headerWidths);
  return {
    delimiter,
    startIndex: headerWidth > 0 ? headerWidths.indexOf(headerWidth) : rows.findIndex(isTableRow),
    score: headerWidth > 0 ? headerWidth + SAMPLE_ROW_COUNT : splitRowCount,
  };
}

function detectDialect(text: string): Dialect {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const dialect = DELIMITERS.map((delimiter) => evaluateDelimiter(sample, delimiter)).reduce(
    (best, candidate) => (candidate.score > best.score ? candidate : best),
  );
  if (dialect.score === 0) throw createUnsupportedFormatError();
  return dialect;
}

function* parseRows(text: string, delimiter: string): Task<string[][]> {
  const rows: string[][] = [];
  const pausedChunks: { parser: Papa.Parser; cursor: number }[] = [];
  // papaparse supports `chunk` for strings, but its type declarations offer it for files only.
  const config = {
    delimiter,
    chunkSize: CHUNK_LENGTH,
    chunk({ data, errors: [error], meta }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
      // An error beyond `data` belongs to a row that continues in the next chunk.
      if (error?.row !== undefined && error.row < data.length) {
        const rowNumber = rows.length + error.row + 1;
        throw new ImportError('malformed', `Row ${rowNumber} has an unmatched quotation mark.`);
      }
      for (const row of data) rows.push(row);
      parser.pause();
      pausedChunks.push({ parser, cursor: meta.cursor });
    },
  };
  Papa.parse<string[]>(text, config);
  for (const { parser, cursor } of pausedChunks) {
    yield cursor / text.length;
    parser.resume();
  }
  return rows;
}

/** Parses delimited text. A table without a header row gets the headers "Column 1" and so on. */
export function* parseTable(sourceText: string): Task<Table> {
  // papaparse expects one kind of line ending per file.
  const text = sourceText.replace(/\r+\n?/g, '\n');
  const { delimiter, startIndex } = detectDialect(text);
  const rows = yield* parseRows(text, delimiter);
  const firstRow = rows[startIndex] ?? [];
  const hasHeader =
    hasCoordinateColumns(detectColumns(firstRow)) || !/\d[.,°]\s?\d/.test(firstRow.join('|'));
  const dataIndex = hasHeader ? startIndex + 1 : startIndex;
  return {
    headers: firstRow.map((cell, index) => {
      const header = hasHeader ? cell.trim() : '';
      if (!header) return `Column ${index + 1}`;
      return firstRow.indexOf(cell) < index ? `${header} (${index + 1})` : header;
    }),
    rows: rows.slice(dataIndex),
    firstRowNumber: dataIndex + 1,
  };
}
