import Papa from 'papaparse';
import type { Task } from '../../../time/task';
import { unescapeFormula } from '../../spreadsheetFormulas';
import { ImportError } from '../ImportError';
import { assertFeatureCount } from '../limits';

const CHUNK_LENGTH = 65_536;

export interface Row {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

/** Parses the rows that are not blank. Those up to `startRowNumber` do not count as features. */
export function* parseRows(
  text: string,
  { delimiter, startRowNumber }: { delimiter: string; startRowNumber: number },
): Task<Row[]> {
  const rows: Row[] = [];
  let rowNumber = 0;
  const pausedChunks: { parser: Papa.Parser; cursor: number }[] = [];
  // papaparse supports `chunk` for strings, but its type declarations offer it for files only.
  const config = {
    delimiter,
    chunkSize: CHUNK_LENGTH,
    chunk({ data, errors: [error], meta }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
      // An error beyond `data` belongs to a row that continues in the next chunk.
      if (error?.row !== undefined && error.row < data.length) {
        const message = `Row ${rowNumber + error.row + 1} has an unmatched quotation mark.`;
        throw new ImportError('malformed', message);
      }
      for (const rawCells of data) {
        const cells = rawCells.map((cell) => unescapeFormula(cell.trim()));
        rowNumber++;
        if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      }
      parser.pause();
      pausedChunks.push({ parser, cursor: meta.cursor });
    },
  };
  Papa.parse<string[]>(text, config);
  for (const { parser, cursor } of pausedChunks) {
    assertFeatureCount(rows.length - startRowNumber);
    yield cursor / text.length;
    parser.resume();
  }
  return rows;
}
