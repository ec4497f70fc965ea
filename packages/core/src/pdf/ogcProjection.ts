import type { PDFObject } from '@cantoo/pdf-lib';
import type { Crs } from '../geo/crs';
import { METERS_PER_FOOT } from '../units/quantities';
import { readOgcDatum } from './ogcDatum';
import { getEntry, readNumber, readText } from './pdfValues';

const METHODS = new Map([
  ['GEOGRAPHIC', { name: 'Geographic', projName: 'longlat' }],
  ['UT', { name: 'UTM', projName: 'utm' }],
  ['TC', { name: 'Transverse Mercator', projName: 'tmerc' }],
  ['LE', { name: 'Lambert Conformal Conic', projName: 'lcc' }],
  ['AC', { name: 'Albers', projName: 'aea' }],
  ['PH', { name: 'Polyconic', projName: 'poly' }],
  ['MC', { name: 'Mercator', projName: 'merc' }],
]);

const PARAMETERS = [
  { key: 'OriginLatitude', projName: 'lat_0' },
  { key: 'CentralMeridian', projName: 'lon_0' },
  { key: 'StandardParallelOne', projName: 'lat_1' },
  { key: 'StandardParallelTwo', projName: 'lat_2' },
  { key: 'ScaleFactor', projName: 'k' },
  { key: 'Zone', projName: 'zone' },
  { key: 'FalseEasting', projName: 'x_0', isLength: true },
  { key: 'FalseNorthing', projName: 'y_0', isLength: true },
];

// The unit applies to the false easting and northing only; the frame's matrix gives meters.
const METERS_PER_UNIT = new Map([
  ['FT', METERS_PER_FOOT],
  ['USSF', 1200 / 3937],
]);

/** Converts an OGC projection dictionary to a PROJ string; null for an unknown method or datum. */
export function readOgcProjection(projection: PDFObject | undefined): Crs | null {
  function readCode(key: string): string {
    return readText(getEntry(projection, key))?.toUpperCase() ?? '';
  }

  const method = METHODS.get(readCode('ProjectionType'));
  const datum = readOgcDatum(getEntry(projection, 'Datum'));
  if (!method || !datum) return null;

  const metersPerUnit = METERS_PER_UNIT.get(readCode('Units')) ?? 1;
  const terms = [`+proj=${method.projName}`, datum.definition];
  for (const { key, projName, isLength } of PARAMETERS) {
    const value = readNumber(getEntry(projection, key));
    if (value === undefined) continue;
    if (!Number.isFinite(value)) return null;
    terms.push(`+${projName}=${isLength ? value * metersPerUnit : value}`);
  }
  if (readCode('Hemisphere').startsWith('S')) terms.push('+south');
  return { name: `${datum.name} / ${method.name}`, definition: terms.join(' ') };
}
