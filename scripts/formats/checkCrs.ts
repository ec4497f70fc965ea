import { execFileSync } from 'node:child_process';
import { createCrsConverter, parseCrs, type CrsPoint } from '@wildland/core/geo/crs';
import { getDistanceM } from '@wildland/core/geo/sphere';
import Papa from 'papaparse';
import { reportChecks } from './reportChecks';

// The app must refuse each coordinate system, or place a point of it where GDAL does.

const PROJ_DATABASE_PATH = process.argv[2] ?? '/usr/share/proj/proj.db';
/** In southeast Alaska, GDAL and the app choose NAD27 shifts that differ by 30 m. */
const MAX_ERROR_M = 35;
/** Without its optional grid files, GDAL does not shift these two Canadian variants of NAD27. */
const GRID_ONLY_CODES = ['EPSG:4608', 'EPSG:4609'];

/** Every datum, and up to three systems on different datums for each projection method. */
const SAMPLE_QUERY = `
  WITH projected AS (
    SELECT p.auth_name, p.code, row_number() OVER (PARTITION BY c.method_code) AS rank, c.method_code
    FROM projected_crs p
    LEFT JOIN conversion c ON (c.auth_name, c.code) = (p.conversion_auth_name, p.conversion_code)
    WHERE NOT p.deprecated AND (p.auth_name = 'EPSG' OR p.auth_name = 'ESRI' AND p.code LIKE '5____')
    GROUP BY coalesce(c.method_code, p.code), p.geodetic_crs_code
  ), sample AS (
    SELECT auth_name, code FROM projected WHERE rank <= 3 OR method_code IS NULL
    UNION SELECT auth_name, code FROM geodetic_crs
    WHERE NOT deprecated AND auth_name = 'EPSG' AND type = 'geographic 2D'
  )
  SELECT s.auth_name || ':' || s.code AS code,
    0.4 * west_lon + 0.6 * east_lon AS lon, 0.4 * south_lat + 0.6 * north_lat AS lat
  FROM sample s
  JOIN usage u ON (u.object_auth_name, u.object_code) = (s.auth_name, s.code)
    AND u.object_table_name IN ('projected_crs', 'geodetic_crs')
  JOIN extent e ON (e.auth_name, e.code) = (u.extent_auth_name, u.extent_code)
  WHERE west_lon < east_lon`;

interface Sample {
  code: string;
  lon: number;
  lat: number;
}

function runGdal(command: string, args: string[], input = ''): string {
  return execFileSync(command, args, { encoding: 'utf8', input, stdio: 'pipe' });
}

/** Compares the system in each WKT dialect that the app accepts it in. */
function compareWithGdal({ code, lon, lat }: Sample): string[] {
  const wktOutput = runGdal('gdalsrsinfo', ['--single-line', '-o', 'wkt_all', code]);
  const systems = (wktOutput.match(/^\w+\[.*/gm) ?? [])
    .map(parseCrs)
    .flatMap((crs) => (crs.ok ? crs.value : []));
  if (systems.length === 0) return [];

  const args = ['-s_srs', 'EPSG:4326', '-t_srs', code, '-output_xy'];
  const point = runGdal('gdaltransform', args, `${lon} ${lat}`).split(' ').map(Number) as CrsPoint;
  return systems.flatMap((crs) => {
    const errorM = getDistanceM(createCrsConverter(crs).toWgs84(point), [lon, lat]);
    return errorM <= MAX_ERROR_M ? [] : `${crs.name} is ${errorM.toFixed()} m off`;
  });
}

const queryArgs = ['-f', 'CSV', '/vsistdout/', PROJ_DATABASE_PATH, '-sql', SAMPLE_QUERY];
const samples = Papa.parse<Sample>(runGdal('ogr2ogr', queryArgs).trim(), {
  header: true,
  dynamicTyping: true,
}).data.filter(({ code }) => !GRID_ONLY_CODES.includes(code));
reportChecks(new Map(samples.map((sample) => [sample.code, compareWithGdal(sample)])));
