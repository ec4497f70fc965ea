import { getBounds } from '../../../geo/bounds';
import { isValidPosition } from '../sourceRecord';
import type { CsvRecord } from './readTable';

const MAX_REGION_WIDTH_DEG = 5;

/** Whether the unsigned longitudes, read as west, lie among signed ones, as typing errors do. */
function hasOmittedSigns(records: CsvRecord[]): boolean {
  const coordinates = records.flatMap(({ parts }) => parts.points).filter(isValidPosition);
  const unsignedCount = records.filter((record) => record.unsignedCoordinates).length;
  const [west, , east] = getBounds({ type: 'MultiPoint', coordinates });
  return unsignedCount < coordinates.length && east - west < MAX_REGION_WIDTH_DEG;
}

/** Software writes signed decimal degrees, whereas people omit the W from degrees and minutes. */
export function inferHemisphere(records: CsvRecord[], lonHeader: string): 'east' | 'west' {
  if (/[^a-z]w(est)?\b/i.test(lonHeader)) return 'west';
  const hasMinutes = records.some(
    ({ unsignedCoordinates }) => unsignedCoordinates && unsignedCoordinates.format !== 'dd',
  );
  return hasMinutes || hasOmittedSigns(records) ? 'west' : 'east';
}
