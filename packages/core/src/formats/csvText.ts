import Papa from 'papaparse';
import { FORMULA_PATTERN } from './spreadsheetFormulas';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
export const BYTE_ORDER_MARK = '\ufeff';

export function writeCsvRow(cells: unknown[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
