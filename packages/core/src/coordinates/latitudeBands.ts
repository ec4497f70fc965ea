const BANDS = 'CDEFGHJKLMNPQRSTUVWX';
const MIN_LAT = -80;
const MAX_LAT = 84;
const BAND_HEIGHT_DEG = 8;
// Maps continue a band's letter a little past its edge.
const EDGE_TOLERANCE_DEG = 0.5;

/** The UTM and USNG band letter. Undefined in the polar regions, which the grids do not cover. */
export function findLatitudeBand(lat: number): string | undefined {
  if (lat < MIN_LAT || lat > MAX_LAT) return undefined;
  return BANDS[Math.floor((lat - MIN_LAT) / BAND_HEIGHT_DEG)] ?? 'X';
}

export function isLatitudeBand(letter: string): boolean {
  return BANDS.includes(letter);
}

export function isNearLatitudeBand(lat: number, band: string): boolean {
  return [lat - EDGE_TOLERANCE_DEG, lat + EDGE_TOLERANCE_DEG].map(findLatitudeBand).includes(band);
}
