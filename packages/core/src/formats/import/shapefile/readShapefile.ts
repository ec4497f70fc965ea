import { decodeText } from '../../../text/decodeText';
import { runSubtask, type Task } from '../../../time/task';
import { createMalformedError, ImportError } from '../ImportError';
import type { ImportWarnings } from '../ImportWarnings';
import { reprojectRecords } from '../reprojection';
import { isValidPosition, listPaths, type SourceRecord } from '../sourceRecord';
import { groupRings } from './groupRings';
import { readDbf } from './readDbf';
import { readShp } from './readShp';

interface Shapefile {
  layerName: string;
  shp: Uint8Array;
  dbf?: Uint8Array;
  prj?: Uint8Array;
  cpg?: Uint8Array;
}

export function* readShapefile(
  { layerName, shp, dbf, prj, cpg }: Shapefile,
  warnings: ImportWarnings,
): Task<SourceRecord[]> {
  const shapes = yield* runSubtask(readShp(shp), 0, 0.2);
  const rows = dbf && (yield* runSubtask(readDbf(dbf, cpg ? decodeText(cpg) : ''), 0.2, 0.4));
  if (!rows) warnings.add('missing-table', layerName);
  else if (rows.length !== shapes.length) throw createMalformedError('shapefile');

  const records = shapes
    .map((parts, index) => ({
      label: `${layerName} row ${index + 1}`,
      parts,
      attributes: rows?.[index] ?? {},
      layerName,
    }))
    .filter((_record, index) => rows?.[index] !== null);

  if (prj?.length) {
    yield* runSubtask(reprojectRecords(records, decodeText(prj)), 0.4, 1);
  } else if (shapes.flatMap(listPaths).every((path) => path.every(isValidPosition))) {
    warnings.add('assumed-crs', layerName);
  } else {
    throw new ImportError(
      'missing-crs',
      `The shapefile has no ${layerName}.prj file, so its projection (coordinate system) is unknown. Ask for it with the .prj file.`,
    );
  }

  for (const { parts } of records) {
    parts.polygons = parts.polygons.flatMap(groupRings);
    yield 1;
  }
  return records;
}
