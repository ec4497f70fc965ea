import proj4, { type Converter } from 'proj4';
import type { Position } from '../model/geometry';
import { createFailure, createSuccess, type Result } from '../result';
import { findEpsgDefinition } from './epsgDefinitions';
import { getNad27Shift } from './nad27';

/** Easting and northing in the system's unit, or longitude and latitude on its datum. */
export type CrsPoint = [x: number, y: number];

/** A coordinate reference system. A point outside its domain converts to non-finite values. */
export interface Crs {
  /** The name in the WKT; otherwise the definition itself. */
  name: string;
  isGeographic: boolean;
  toWgs84: (point: CrsPoint) => Position;
  fromWgs84: (position: Position) => CrsPoint;
  /** Projects a longitude and latitude that are already on the system's own datum. */
  projectLonLat: (lonLat: CrsPoint) => CrsPoint;
}

interface CrsError {
  kind: 'unsupported-crs';
  crsName: string;
}

type Projection = InstanceType<typeof proj4.Proj>;
type DatumShiftLookup = (lon: number, lat: number) => Converter;

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const NAD27_DATUM_PATTERN =
  /\+datum=NAD27|\bDATUM\s*\[\s*"[^"]*(1927|NAD.?27|Hawaiian|Puerto.Rico)/i;
/** Some county systems put NAD83 on an ellipsoid that is enlarged to the height of the ground. */
const NAD83_DATUM_PATTERN = /\bDATUM\s*\[\s*"[^"]*NAD.?(19)?83/i;
/** Esri appends the vertical system to the horizontal one, which is then not valid WKT. */
const VERTICAL_SYSTEM_PATTERN = /,\s*VERTCS\s*\[[^]*/i;

// proj4 accepts these but returns wrong positions: it reads a local grid as degrees, and ignores
// the azimuth of a WKT 2 oblique Mercator and the standard parallel of Esri's Mercator.
const MISREAD_WKT_PATTERNS = [
  /^LOCAL_CS/i,
  /METHOD\["Hotine/i,
  /PROJECTION\["Mercator"\][^]*"Standard_Parallel_1",\s*-?[0.]*[1-9]/i,
];

// proj4 skips the datum shift when either side has no datum.
const LON_LAT_WITHOUT_DATUM = new proj4.Proj('+proj=longlat');

/** `definition` is OGC or Esri WKT, a PROJ string, or a code such as `EPSG:26911`. */
export function parseCrs(definition: string): Result<Crs, CrsError> {
  const name = /"([^"]+)"/.exec(definition)?.[1]?.replaceAll('_', ' ') ?? definition.trim();
  const expandedDefinition = expandEpsgCode(definition.trim().replace(VERTICAL_SYSTEM_PATTERN, ''));
  const projection = parseProjection(expandedDefinition);
  const getDatumShift = projection && findDatumShiftLookup(expandedDefinition, projection);
  if (!getDatumShift) return createFailure({ kind: 'unsupported-crs', crsName: name });

  // The datum shift is a separate step, because for NAD27 it depends on the position.
  projection.datum = LON_LAT_WITHOUT_DATUM.datum;
  const { forward, inverse } = proj4(LON_LAT_WITHOUT_DATUM, projection);
  return createSuccess({
    name,
    isGeographic: projection.names.includes('longlat'),
    toWgs84: (point) => {
      const lonLat = convertPoint(inverse, point);
      return convertPoint(getDatumShift(lonLat[0], lonLat[1]).forward, lonLat);
    },
    fromWgs84: ([lon, lat]) =>
      convertPoint(forward, convertPoint(getDatumShift(lon, lat).inverse, [lon, lat])),
    projectLonLat: (lonLat) => convertPoint(forward, lonLat),
  });
}

function expandEpsgCode(definition: string): string {
  const code = /^EPSG:(\d+)$/i.exec(definition)?.[1];
  return code ? (findEpsgDefinition(Number(code)) ?? `EPSG:${code}`) : definition;
}

function parseProjection(definition: string): Projection | null {
  if (MISREAD_WKT_PATTERNS.some((pattern) => pattern.test(definition))) return null;
  try {
    return new proj4.Proj(definition);
  } catch {
    return null;
  }
}

/** Returns null for a datum with no known shift, which can be hundreds of meters from WGS 84. */
function findDatumShiftLookup(definition: string, projection: Projection): DatumShiftLookup | null {
  if (NAD27_DATUM_PATTERN.test(definition)) return getNad27Shift;

  const { datum } = projection;
  const hasKnownShift = datum.datum_type !== LON_LAT_WITHOUT_DATUM.datum.datum_type;
  const isEarthCentered =
    datum.a === WGS84_SEMI_MAJOR_AXIS_M || datum.es === 0 || NAD83_DATUM_PATTERN.test(definition);
  if (!hasKnownShift && !isEarthCentered) return null;

  const shift = proj4(new proj4.Proj({ title: '', projName: 'longlat', datum }), 'WGS84');
  return () => shift;
}

/** For a point outside the domain, proj4 throws, returns null or returns NaN, by projection. */
function convertPoint(convert: Converter['forward'], point: CrsPoint): CrsPoint {
  try {
    const { x, y } = convert({ x: point[0], y: point[1] });
    return [x, y];
  } catch {
    return [NaN, NaN];
  }
}
