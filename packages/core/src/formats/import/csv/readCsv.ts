import type { ParsedCoordinates } from '../../../coordinates/parsedCoordinates';
import { runSubtask, type Task } from '../../../time/task';
import { unescapeFormula } from '../../spreadsheetFormulas';
import type { ImportWarnings } from '../ImportWarnings';
import { isValidPosition, listPaths, type Attributes, type SourceRecord } from '../sourceRecord';
import {
  CsvColumnsError,
  hasCoordinateColumns,
  type CsvLayout,
  type CsvMapping,
} from './csvLayout';
import { detectColumns } from './detectColumns';
import { parseTable } from './parseTable';
import { joinCells, readRowGeometry } from './readRowGeometry';

const SUPPORTED_DATUM_PATTERN = /^$|WGS|83|4326|4269/i;

function readAttributes(row: string[], headers: string[], usedIndexes: number[]): Attributes {
  const attributes: Attributes = {};
  headers.forEach((header, index) => {
    if (!usedIndexes.includes(index)) attributes[unescapeFormula(header)] = row[index] ?? '';
  });
  return attributes;
}

function listUsedColumns({
  name,
  latitude,
  longitude,
  position,
  geometry,
}: CsvMapping['columns']): number[] {
  const hasLatLon = latitude.length > 0 && longitude.length > 0;
  return [...name, ...geometry, ...(hasLatLon ? [...latitude, ...longitude] : position)];
}

/** Software writes signed decimal degrees, whereas people omit the W from degrees and minutes. */
function inferHemisphere(
  unsignedCoordinates: ParsedCoordinates[],
  lonHeader: string,
): 'east' | 'west' {
  if (/[^a-z]w(est)?\b/i.test(lonHeader)) return 'west';
  return unsignedCoordinates.every(({ format }) => format === 'dd') ? 'east' : 'west';
}

/** Reads delimited text with `chosenMapping`, or with the mapping that its headers imply. */
export function* readCsv(
  text: string,
  warnings: ImportWarnings,
  chosenMapping?: CsvMapping,
): Task<{ records: SourceRecord[]; csvLayout: CsvLayout }> {
  const { headers, rows, firstRowNumber } = yield* runSubtask(parseTable(text), 0, 0.3);
  const columns = chosenMapping?.columns ?? detectColumns(headers);
  const sampleRow = rows.find((row) => row.some((cell) => cell.trim())) ?? [];
  const csvLayout: CsvLayout = {
    headers,
    sampleRow,
    mapping: { columns, unsignedHemisphere: null },
  };
  if (!hasCoordinateColumns(columns)) {
    throw new CsvColumnsError(
      csvLayout,
      'It isn’t clear which columns hold the coordinates (latitude and longitude).',
    );
  }

  const datumIndex = headers.findIndex((header) => /^(map.?|horizontal.?)?datum/i.test(header));
  const usedIndexes = listUsedColumns(columns);
  const unsignedCoordinatesByLabel = new Map<string, ParsedCoordinates>();
  const records: SourceRecord[] = [];
  for (const [index, cells] of rows.entries()) {
    const row = cells.map((cell) => unescapeFormula(cell.trim()));
    const label = `Row ${firstRowNumber + index}`;
    if (row.slice(headers.length).some(Boolean)) {
      warnings.add('extra-cells', label);
    } else if (!SUPPORTED_DATUM_PATTERN.test(row[datumIndex] ?? '')) {
      warnings.add('unsupported-datum', label);
    } else if (row.some(Boolean)) {
      const { parts, unsignedCoordinates } = readRowGeometry(row, columns);
      if (unsignedCoordinates) unsignedCoordinatesByLabel.set(label, unsignedCoordinates);
      const attributes = readAttributes(row, headers, usedIndexes);
      records.push({ label, parts, attributes, name: joinCells(row, columns.name) });
    }
    yield 0.3 + (0.7 * index) / rows.length;
  }

  const hasPosition = ({ parts }: SourceRecord): boolean =>
    listPaths(parts).some((path) => path.some(isValidPosition));
  if (records.length > 0 && !records.some(hasPosition)) {
    const example = joinCells(sampleRow, listUsedColumns({ ...columns, name: [] })).slice(0, 60);
    throw new CsvColumnsError(
      csvLayout,
      `The coordinate columns hold no valid position. The first row has “${example}”; latitude must be within ±90° and longitude within ±180°.`,
    );
  }

  const hemisphere =
    chosenMapping?.unsignedHemisphere ??
    inferHemisphere(
      [...unsignedCoordinatesByLabel.values()],
      joinCells(headers, columns.longitude),
    );
  for (const [label, { position }] of unsignedCoordinatesByLabel) {
    if (hemisphere === 'east') position[0] = Math.abs(position[0]);
    warnings.add(`assumed-${hemisphere}`, label);
    csvLayout.mapping.unsignedHemisphere = hemisphere;
  }
  return { records, csvLayout };
}
