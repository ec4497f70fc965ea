import { createCrsConverter, parseCrs } from '../../geo/crs';
import { preventWrapping } from '../../text/preventWrapping';
import type { Task } from '../../time/task';
import { ImportError } from './ImportError';
import { listPaths, type SourceRecord } from './sourceRecord';

const VERTICES_PER_STEP = 100;

/** Converts the positions of `records` to WGS 84 in place. */
export function* reprojectRecords(records: SourceRecord[], crsDefinition: string): Task<void> {
  const crs = parseCrs(crsDefinition);
  if (!crs.ok) {
    const advice = `Ask for the file in ${preventWrapping('WGS 84')}.`;
    throw new ImportError('unsupported-crs', `${crs.error} ${advice}`);
  }

  const { toWgs84 } = createCrsConverter(crs.value);
  let vertexCount = 0;
  for (const [index, record] of records.entries()) {
    for (const path of listPaths(record.parts)) {
      for (const position of path) {
        [position[0], position[1]] = toWgs84([position[0], position[1]]);
        if (++vertexCount % VERTICES_PER_STEP === 0) yield index / records.length;
      }
    }
  }
}
