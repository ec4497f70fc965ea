import Papa from 'papaparse';
import * as v from 'valibot';
import { heatDetectionSchema, type HeatDetection } from './liveFireItems';

const degreesSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));

const rowSchema = v.object({
  latitude: degreesSchema,
  longitude: degreesSchema,
  acq_date: v.string(),
  /** UTC, as HHMM without leading zeros. */
  acq_time: v.string(),
});

/** Throws for any other text, such as the message that FIRMS sends with status 200 for a bad key. */
export function parseFirmsCsv(text: string): HeatDetection[] {
  if (!text.startsWith('latitude,')) throw new Error('The FIRMS response has no CSV header');
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return v.parse(v.array(rowSchema), data).map((row) => {
    const time = row.acq_time.padStart(4, '0');
    return v.parse(heatDetectionSchema, {
      position: [row.longitude, row.latitude],
      detectedAt: Date.parse(`${row.acq_date}T${time.slice(0, 2)}:${time.slice(2)}Z`),
    });
  });
}
