import { ImportError } from '../ImportError';

/** `position` holds a whole position, in one column or as UTM zone, band, easting and northing. */
type ColumnRole = 'name' | 'latitude' | 'longitude' | 'position' | 'geometry';

/** Column indexes by role. The cells of several columns are joined with spaces. */
export type CsvColumns = Record<ColumnRole, number[]>;

/** How the columns of a table map to features. */
export interface CsvMapping {
  columns: CsvColumns;
  /** How longitudes without a sign or letter are read. Null if the table has no ambiguous one. */
  unsignedHemisphere: 'east' | 'west' | null;
}

/** What the user needs in order to review or choose a `CsvMapping`. */
export interface CsvLayout {
  headers: string[];
  sampleRow: string[];
  mapping: CsvMapping;
}

/** The coordinate columns are missing or ambiguous, so the user has to choose them. */
export class CsvColumnsError extends ImportError {
  constructor(
    readonly layout: CsvLayout,
    message: string,
  ) {
    super('no-coordinate-columns', message);
  }
}

export function listCoordinateColumns(columns: CsvColumns): number[] {
  const { latitude, longitude, position, geometry } = columns;
  const hasLatLon = latitude.length > 0 && longitude.length > 0;
  return [...geometry, ...(hasLatLon ? [...latitude, ...longitude] : position)];
}

export function hasCoordinateColumns(columns: CsvColumns): boolean {
  return listCoordinateColumns(columns).length > 0;
}
