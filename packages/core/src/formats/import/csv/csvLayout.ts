import { ImportError } from '../ImportError';

/** `position` holds a whole position, in one column or as UTM zone, band, easting and northing. */
export type ColumnRole = 'name' | 'latitude' | 'longitude' | 'position' | 'geometry';

/** How the columns of a table map to features. */
export interface CsvMapping {
  /** Column indexes by role. The cells of several columns are joined with spaces. */
  columns: Record<ColumnRole, number[]>;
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

export function hasCoordinateColumns(columns: CsvMapping['columns']): boolean {
  const { latitude, longitude, position, geometry } = columns;
  return (latitude.length > 0 && longitude.length > 0) || position.length + geometry.length > 0;
}
