import { runSubtask, type Task } from '../../../time/task';
import { ImportError } from '../ImportError';
import type { ImportWarnings } from '../ImportWarnings';
import { hasValidPosition, type SourceRecord } from '../sourceRecord';
import {
  CsvColumnsError,
  hasCoordinateColumns,
  listCoordinateColumns,
  type CsvLayout,
  type CsvMapping,
} from './csvLayout';
import { inferHemisphere } from './inferHemisphere';
import { parseTables } from './parseTables';
import { joinCells } from './readRowGeometry';
import { readTable, type CsvRecord } from './readTable';

/** Throws an `ImportError` if `heading` declares the positions below it to be on NAD 27. */
function assertSupportedDatum(heading: string): void {
  if (!/NAD[\W_]?(19)?27/i.test(heading) || /WGS|NAD[\W_]?(19)?83/i.test(heading)) return;
  throw new ImportError(
    'unsupported-crs',
    'The table is in NAD 27, so its positions can be hundreds of feet off. Ask for it in WGS 84.',
  );
}

/** Reads delimited text with `chosenMapping`, or with the mapping that its headers imply. */
export function* readCsv(
  text: string,
  warnings: ImportWarnings,
  chosenMapping?: CsvMapping,
): Task<{ records: SourceRecord[]; csvLayout: CsvLayout }> {
  const { title, tables } = yield* runSubtask(parseTables(text, chosenMapping?.columns), 0, 0.4);
  const [{ headers, columns, sampleRow }] = tables;
  const mapping: CsvMapping = { columns, unsignedHemisphere: null };
  const csvLayout = { headers, sampleRow, mapping };
  if (!tables.some((table) => hasCoordinateColumns(table.columns))) {
    throw new CsvColumnsError(
      csvLayout,
      'It isn’t clear which columns hold the coordinates (latitude and longitude).',
    );
  }

  const recordsByTable: CsvRecord[][] = [];
  const progressPerTable = 0.6 / tables.length;
  for (const [index, table] of tables.entries()) {
    const coordinateHeaders = joinCells(table.headers, listCoordinateColumns(table.columns));
    assertSupportedDatum(`${title} ${coordinateHeaders}`);
    const start = 0.4 + index * progressPerTable;
    recordsByTable.push(
      yield* runSubtask(readTable(table, warnings), start, start + progressPerTable),
    );
  }

  const records = recordsByTable.flat();
  if (records.length > 0 && !records.some(({ parts }) => hasValidPosition(parts))) {
    const example = joinCells(sampleRow, listCoordinateColumns(columns)).slice(0, 60);
    const rule =
      columns.latitude.length === 0 && columns.position.length > 1
        ? 'UTM needs a zone such as 11S, then easting and northing in meters'
        : 'latitude must be within ±90° and longitude within ±180°';
    throw new CsvColumnsError(
      csvLayout,
      `The coordinate columns hold no valid position. The first row has “${example}”; ${rule}.`,
    );
  }

  if (!records.some((record) => record.unsignedCoordinates)) return { records, csvLayout };
  const hemisphere =
    chosenMapping?.unsignedHemisphere ??
    inferHemisphere(records, joinCells(headers, columns.longitude));
  for (const { label, unsignedCoordinates } of records) {
    if (!unsignedCoordinates) continue;
    const { position } = unsignedCoordinates;
    if (hemisphere === 'east') position[0] = Math.abs(position[0]);
    warnings.add(`assumed-${hemisphere}`, label);
    mapping.unsignedHemisphere = hemisphere;
  }
  return { records, csvLayout };
}
