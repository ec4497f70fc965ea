/**
 * Text that a spreadsheet would evaluate, which the CSV export prefixes with an apostrophe.
 * Leading apostrophes match too, so that `unescapeFormula` restores every text exactly.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
