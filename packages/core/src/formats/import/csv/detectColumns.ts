import type { Position } from '../../../model/geometry';
import { isValidPosition, parseNumber } from '../sourceRecord';
import type { CsvColumns } from './csvLayout';

const PLAIN_LATITUDE_PATTERN = /^lat(t?itude)?$/;

// Each list is ordered from the most to the least specific header.
const LATITUDE_PATTERNS = [
  PLAIN_LATITUDE_PATTERN,
  /^((dd|dec|decimal) ?lat(itude)?$|lat(itude)? ?(dd|dec|decimal)( deg\w*)?$)/,
  /\blat(t?itude|dd|ddm|dms)?\b/,
  /^(point )?y( ?coord\w*)?$/,
];
const LONGITUDE_PATTERNS = [
  /^(lon|long|lng|longt?itude)$/,
  /^((dd|dec|decimal) ?(long?|longitude)$|(long?|longitude) ?(dd|dec|decimal)( deg\w*)?$)/,
  /\b(long?(dd|ddm|dms)?|lng|longt?itude)\b/,
  /^(point )?x( ?coord\w*)?$/,
];
const LAT_LON_PATTERN = /\blat(itude)? ?(and )?(lon|long|lng|longitude)\b/;
const POSITION_PATTERNS = [
  LAT_LON_PATTERN,
  /^(gps )?(coord(inate)?s?|position|gps)$/,
  /^(usng|mgrs|utm)( (grid|coord\w*))?$/,
  /^location$/,
];
const UTM_PATTERNS = {
  zone: /^(utm ?)?zone$/,
  band: /^(utm ?)?(ch|band|hemisphere|zone letter)$/,
  easting: /^(utm ?(e|x|east)|(utm ?)?easting)( m)?$/,
  northing: /^(utm ?(n|y|north)|(utm ?)?northing)( m)?$/,
};
const GEOMETRY_PATTERN = /^(wkt( geom)?|geometry|(the )?geom)$/;
const WKT_PATTERN = /^(MULTI)?(POINT|LINESTRING|POLYGON) ?Z?M? ?\(/i;
const COMPONENT_PATTERN =
  /^(?!.*\bdec(imal)? deg).*\b(d|deg|degrees?|m|min|minutes?|s|sec|seconds?|hem\w*|dir\w*|ref)\b/;

/** Lowercase words separated by single spaces: `LatWGS84_DDM` becomes `lat wgs 84 ddm`. */
export function normalizeHeader(header: string): string {
  const spacedHeader = header.replace(/([a-z])(?=[A-Z])/g, '$1 ').toLowerCase();
  return spacedHeader.match(/[a-z]+|\d+/g)?.join(' ') ?? '';
}

function findColumns(headers: string[], pattern: RegExp): number[] {
  return headers.flatMap((header, index) => (pattern.test(header) ? [index] : []));
}

/** The column of the first pattern that matches. Several matches are ambiguous, and give none. */
function findUniqueColumn(headers: string[], patterns: RegExp[]): number[] {
  const indexes = patterns
    .map((pattern) => findColumns(headers, pattern))
    .find(({ length }) => length > 0);
  return indexes?.length === 1 ? indexes : [];
}

/** One column, or separate columns for degrees, minutes, seconds and hemisphere. */
function findAxisColumns(
  allHeaders: string[],
  patterns: RegExp[],
  hemispherePattern: RegExp,
): number[] {
  const headers = allHeaders.map((header) =>
    patterns.some((pattern) => pattern.test(header)) && !LAT_LON_PATTERN.test(header) ? header : '',
  );
  const components = findColumns(headers, COMPONENT_PATTERN);
  const isSplit = components.length > 1 && !headers.some((header) => patterns[0]?.test(header));
  const indexes = isSplit ? components : findUniqueColumn(headers, patterns);
  const hemispheres = [
    ...findColumns(headers, /\b(hem|dir|ref)/),
    ...findColumns(allHeaders, hemispherePattern),
  ];
  return indexes.length > 0 ? [...new Set([...indexes, ...hemispheres])] : [];
}

function findUtmColumns(headers: string[]): number[] {
  const { zone, band, easting, northing } = UTM_PATTERNS;
  const isComplete = [zone, easting, northing].every(
    (pattern) => findColumns(headers, pattern).length === 1,
  );
  return isComplete
    ? [zone, band, easting, northing].flatMap((pattern) => findColumns(headers, pattern))
    : [];
}

/** The X and Y columns that a GIS export derives from the geometry, if they hold degrees. */
function findGeometryColumns(
  headers: string[],
  sampleRow: string[],
): Pick<CsvColumns, 'latitude' | 'longitude'> | null {
  const xIndex = headers.indexOf('x');
  const yIndex = headers.indexOf('y');
  const position: Position = [parseNumber(sampleRow[xIndex]), parseNumber(sampleRow[yIndex])];
  const isInDegrees = isValidPosition(position) && !position.some(Number.isInteger);
  return isInDegrees ? { latitude: [yIndex], longitude: [xIndex] } : null;
}

/** The name is left unassigned, because it is chosen from the attributes as in other formats. */
export function detectColumns(headerRow: string[], sampleRow: string[] = []): CsvColumns {
  const headers = headerRow.map(normalizeHeader);
  const utmColumns = findUtmColumns(headers);
  const latitude = findAxisColumns(headers, LATITUDE_PATTERNS, /^n ?s$/);
  const geometry = findUniqueColumn(headers, [GEOMETRY_PATTERN]);
  const hasPlainLatitude = headers.some((header) => PLAIN_LATITUDE_PATTERN.test(header));
  return {
    name: [],
    latitude,
    longitude: findAxisColumns(headers, LONGITUDE_PATTERNS, /^e ?w$/),
    // An attribute such as `InitialLatitude` does not follow a feature that is moved.
    ...(!hasPlainLatitude && findGeometryColumns(headers, sampleRow)),
    position: utmColumns.length > 0 ? utmColumns : findUniqueColumn(headers, POSITION_PATTERNS),
    geometry:
      latitude.length + geometry.length > 0 ? geometry : findUniqueColumn(sampleRow, [WKT_PATTERN]),
  };
}
