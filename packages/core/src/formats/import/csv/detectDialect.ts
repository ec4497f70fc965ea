import Papa from 'papaparse';
import { createUnsupportedFormatError } from '../ImportError';
import { hasCoordinateColumns } from './csvLayout';
import { detectColumns } from './detectColumns';

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROW_COUNT = 50;

interface Dialect {
  delimiter: string;
  /** The spreadsheet number of the first row of the widest table, below any title rows. */
  startRowNumber: number;
  score: number;
}

export function countValues(cells: string[]): number {
  return cells.filter((cell) => cell.trim()).length;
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
  const startIndex =
    headerWidth > 0 ? headerWidths.indexOf(headerWidth) : rows.findIndex(isTableRow);
  return {
    delimiter,
    startRowNumber: startIndex + 1,
    score: headerWidth > 0 ? headerWidth + SAMPLE_ROW_COUNT : splitRowCount,
  };
}

export function detectDialect(text: string): Dialect {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const dialect = DELIMITERS.map((delimiter) => evaluateDelimiter(sample, delimiter)).reduce(
    (best, candidate) => (candidate.score > best.score ? candidate : best),
  );
  if (dialect.score === 0) throw createUnsupportedFormatError();
  return dialect;
}
