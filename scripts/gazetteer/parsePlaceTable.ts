import type { GazetteerRecord } from '@wildland/core/places/gazetteerFormat';
import { findRegionCode } from '@wildland/core/places/regions';
import Papa from 'papaparse';

/** The lowercase headers of name, category, region, latitude and longitude in each source. */
const COLUMN_SETS = {
  GNIS: ['feature_name', 'feature_class', 'state_name', 'prim_lat_dec', 'prim_long_dec'],
  'GNIS 2021': ['feature_name', 'feature_class', 'state_alpha', 'prim_lat_dec', 'prim_long_dec'],
  CGNDB: ['geographical name', 'generic term', 'province - territory', 'latitude', 'longitude'],
  'plain TSV': ['name', 'feature_class', 'state', 'lat', 'lon'],
};

// Administrative areas duplicate their towns, and urban buildings would double the asset's size.
const EXCLUDED_CATEGORIES = new Set([
  'Building',
  'Cemetery',
  'Census',
  'Church',
  'Civil',
  'Post Office',
  'School',
]);

function findColumnIndexes(headerRow: string[]): number[] {
  const headers = headerRow.map((header) => header.trim().toLowerCase());
  const columns = Object.values(COLUMN_SETS).find((names) =>
    names.every((name) => headers.includes(name)),
  );
  if (!columns) {
    throw new Error(`The header row matches none of: ${Object.keys(COLUMN_SETS).join(', ')}.`);
  }
  return columns.map((name) => headers.indexOf(name));
}

function parseRecord([name, category = '', region = '', latText, lonText]: string[]):
  GazetteerRecord | undefined {
  const regionCode = findRegionCode(region);
  const lat = Number(latText);
  const lon = Number(lonText);
  // GNIS records an unknown position as 0, 0.
  const hasPosition = lat !== 0 && lon !== 0 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!name || !regionCode || !hasPosition) return undefined;
  if (name.endsWith('(historical)') || EXCLUDED_CATEGORIES.has(category)) return undefined;
  return { name, category, regionCode, position: [lon, lat] };
}

/** Parses a delimited file of place names, recognizing its source by the header row. */
export function parsePlaceTable(text: string): GazetteerRecord[] {
  const delimiter = /[|\t,]/.exec(text)?.[0];
  const records: GazetteerRecord[] = [];
  let columnIndexes: number[] | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    // Only the CSV source quotes its fields. In the others a quotation mark is part of the name.
    fastMode: delimiter !== ',',
    step: ({ data: row }) => {
      if (!columnIndexes) {
        columnIndexes = findColumnIndexes(row);
        return;
      }
      const record = parseRecord(
        columnIndexes.map((index) => (row[index] ?? '').replace(/\s+/g, ' ').trim()),
      );
      if (record) records.push(record);
    },
  });
  return records;
}
