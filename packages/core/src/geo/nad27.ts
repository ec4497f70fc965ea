import proj4, { type Converter } from 'proj4';
import type { Bounds } from '../model/geometry';

function createShift(translationM: string): Converter {
  return proj4(`+proj=longlat +ellps=clrk66 +towgs84=${translationM}`, 'WGS84');
}

const CONTIGUOUS_US_SHIFT = createShift('-8,160,176');

// The first match applies. Maps of the islands often call their local datum NAD27.
const REGIONS: { name: string; bounds: Bounds; shift: Converter }[] = [
  { name: 'Alaska', bounds: [-180, 54.5, -130, 72], shift: createShift('-5,135,172') },
  { name: 'East Aleutians', bounds: [-180, 51, -160, 54.5], shift: createShift('-2,152,149') },
  { name: 'West Aleutians', bounds: [172, 51, 180, 54.5], shift: createShift('2,204,105') },
  { name: 'Canada', bounds: [-141, 49.1, -52, 84], shift: createShift('-10,158,187') },
  { name: 'Hawaii', bounds: [-161, 18, -154, 23], shift: createShift('61,-285,-181') },
  { name: 'Puerto Rico', bounds: [-68, 17, -64, 19], shift: createShift('11,72,-101') },
];

/**
 * Returns the region's three-parameter shift from NAD27 to WGS 84. proj4 defines NAD27 by grid
 * files that it does not bundle, and applies no shift at all to Esri's spelling of the datum.
 */
export function getNad27Shift(lon: number, lat: number): Converter {
  const region = REGIONS.find(
    ({ bounds: [west, south, east, north] }) =>
      lon >= west && lon <= east && lat >= south && lat <= north,
  );
  return region?.shift ?? CONTIGUOUS_US_SHIFT;
}
