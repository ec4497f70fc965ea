import { parseFirmsCsv } from '@wildland/core/liveFire/firmsCsv';
import type { HeatDetection } from '@wildland/core/liveFire/liveFireItems';
import type { Bounds } from '@wildland/core/model/geometry';
import type { Config } from '../../config';
import { fetchText } from './fetchText';

const SOURCES = ['VIIRS_NOAA20_NRT', 'VIIRS_NOAA21_NRT'];
// FIRMS counts UTC dates, so 2 is the least that always covers the last 24 hours.
const DAY_COUNT = 2;

export async function fetchHeatDetections(
  { FIRMS_URL, FIRMS_MAP_KEY }: Config,
  bounds: Bounds,
): Promise<HeatDetection[]> {
  if (FIRMS_MAP_KEY === '') throw new Error('FIRMS_MAP_KEY is not set');
  const tables = await Promise.all(
    SOURCES.map((source) =>
      fetchText(`${FIRMS_URL}/${FIRMS_MAP_KEY}/${source}/${bounds.join()}/${DAY_COUNT}`),
    ),
  );
  return tables.flatMap(parseFirmsCsv);
}
