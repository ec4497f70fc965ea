import type { Task } from '../../../time/task';
import type { ImportWarnings } from '../ImportWarnings';
import type { Attributes, SourceRecord } from '../sourceRecord';
import { listCoordinateColumns } from './csvLayout';
import type { Table } from './parseTables';
import { joinCells, readRowGeometry, type RowGeometry } from './readRowGeometry';

const SUPPORTED_DATUM_PATTERN = /^$|WGS|83|4326|4269/i;

export type CsvRecord = SourceRecord & RowGeometry;

function readAttributes(cells: string[], headers: string[], usedIndexes: number[]): Attributes {
  const attributes: Attributes = {};
  headers.forEach((header, index) => {
    if (!usedIndexes.includes(index)) attributes[header] = cells[index] ?? '';
  });
  return attributes;
}

export function* readTable(
  { headers, columns, rows }: Table,
  warnings: ImportWarnings,
): Task<CsvRecord[]> {
  const datumIndex = headers.findIndex((header) => /^(map.?|horizontal.?)?datum/i.test(header));
  const usedIndexes = [...columns.name, ...listCoordinateColumns(columns)];
  const records: CsvRecord[] = [];
  for (const [index, { rowNumber, cells }] of rows.entries()) {
    const label = `Row ${rowNumber}`;
    if (cells.slice(headers.length).some(Boolean)) {
      warnings.add('extra-cells', label);
    } else if (!SUPPORTED_DATUM_PATTERN.test(cells[datumIndex] ?? '')) {
      warnings.add('unsupported-datum', label);
    } else {
      const attributes = readAttributes(cells, headers, usedIndexes);
      const name = joinCells(cells, columns.name);
      const fallbackName = usedIndexes.includes(0) ? undefined : cells[0]?.match(/^[a-z].*/i)?.[0];
      records.push({ label, attributes, name, fallbackName, ...readRowGeometry(cells, columns) });
    }
    yield index / rows.length;
  }
  return records;
}
