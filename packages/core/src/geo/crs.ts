import proj4, { type Converter } from 'proj4';
import type { Position } from '../model/geometry';
import { createFailure, createSuccess, type Result } from '../result';
import { createDatumShiftLookup, isDatumSupported, LON_LAT_WITHOUT_DATUM } from './crsDatums';
import {
  getDatumName,
  normalizeDefinition,
  parseProjection,
  type Projection,
} from './crsDefinition';
import { findUnsupportedParameter, isMethodSupported } from './crsMethods';

/** Easting and northing in the system's unit, or longitude and latitude on its datum. */
export type CrsPoint = [x: number, y: number];

/** A coordinate reference system. It is plain JSON, so it can be stored. */
export interface Crs {
  /** The name in the WKT; otherwise the definition itself. */
  name: string;
  /** OGC or Esri WKT, a PROJ string, or a code such as `EPSG:26911`. */
  definition: string;
}

/** A point outside the system's domain converts to non-finite values. */
export interface CrsConverter {
  toWgs84: (point: CrsPoint) => Position;
  fromWgs84: (position: Position) => CrsPoint;
  /** Projects a longitude and latitude that are already on the system's own datum. */
  projectLonLat: (lonLat: CrsPoint) => CrsPoint;
}

/** Fails, with the cause in the user's words, for a system that could be placed wrongly. */
export function parseCrs(text: string): Result<Crs, string> {
  const name = /"([^"]+)"/.exec(text)?.[1]?.replaceAll('_', ' ') ?? text.trim();
  const definition = normalizeDefinition(text);
  const projection = parseProjection(definition);
  const subject = `The coordinate system “${name.slice(0, 80)}”`;
  if (!projection) return createFailure(`${subject} isn’t supported.`);

  const component = describeUnsupportedComponent(definition, projection)?.replaceAll('_', ' ');
  return component
    ? createFailure(`${subject} uses ${component}, which can’t be placed reliably.`)
    : createSuccess({ name, definition });
}

function describeUnsupportedComponent(definition: string, projection: Projection): string | null {
  const { projName = '', units = 'degree', axis } = projection;
  if (projName === 'identity') return 'a local grid';
  if (!isMethodSupported(projection)) return `the ${projName} projection`;
  const parameterName = findUnsupportedParameter(definition);
  if (parameterName) return `the parameter “${parameterName}”`;
  if (axis.includes('w')) return 'an axis that points west';
  if (projection.from_greenwich) return 'a prime meridian other than Greenwich';
  if (projName === 'longlat' && !/deg|dms/.test(units)) return `the unit “${units}”`;
  if (isDatumSupported(definition, projection)) return null;
  const datumName = getDatumName(definition).replace(/^D_/, '');
  return datumName ? `the ${datumName} datum` : 'an unnamed datum';
}

/** `crs` comes from `parseCrs` or from a stored map, which must open under any later rules. */
export function createCrsConverter({ definition }: Crs): CrsConverter {
  const projection = parseProjection(definition);
  if (!projection) throw new Error(`crs.definition cannot be parsed: ${definition}`);

  // The datum shift is a separate step, because for NAD27 it depends on the position.
  const getDatumShift = createDatumShiftLookup(definition, projection);
  projection.datum = LON_LAT_WITHOUT_DATUM.datum;
  const { forward, inverse } = proj4(LON_LAT_WITHOUT_DATUM, projection);
  return {
    toWgs84: (point) => {
      const lonLat = convertPoint(inverse, point);
      return convertPoint(getDatumShift(lonLat[0], lonLat[1]).forward, lonLat);
    },
    fromWgs84: ([lon, lat]) =>
      convertPoint(forward, convertPoint(getDatumShift(lon, lat).inverse, [lon, lat])),
    projectLonLat: (lonLat) => convertPoint(forward, lonLat),
  };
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
