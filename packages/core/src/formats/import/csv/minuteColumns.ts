import { listCoordinateColumns, type CsvColumns } from './csvLayout';
import { normalizeHeader } from './detectColumns';

/**
 * Adds the minute and second columns that follow a column of whole degrees. They have bare headers,
 * or none where a spreadsheet merged the header cells.
 */
export function addMinuteColumns(
  columns: CsvColumns,
  headerRow: string[],
  sampleRow: string[],
): CsvColumns {
  const isSexagesimalColumn = (index: number): boolean =>
    /^(((lat|lon|dec)\w* )*(m|min|minutes?|s|sec|seconds?))?$/.test(
      normalizeHeader(headerRow[index] ?? ''),
    ) &&
    /^[0-5]?\d([.,]\d+)?\D?$/.test(sampleRow[index] ?? '') &&
    /^\D*\d+\D?$/.test(sampleRow[index - 1] ?? '') &&
    !listCoordinateColumns(columns).includes(index);

  function extendAxis([degreeIndex, ...otherIndexes]: number[]): number[] {
    if (degreeIndex === undefined) return [];
    const indexes = [degreeIndex];
    while (indexes.length < 3 && isSexagesimalColumn(degreeIndex + indexes.length)) {
      indexes.push(degreeIndex + indexes.length);
    }
    return [...new Set([...indexes, ...otherIndexes])];
  }
  return {
    ...columns,
    latitude: extendAxis(columns.latitude),
    longitude: extendAxis(columns.longitude),
  };
}
