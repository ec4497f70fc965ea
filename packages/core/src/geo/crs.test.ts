import { assert, describe, expect, it } from 'vitest';
import type { Position } from '../model/geometry';
import { createCrsConverter, parseCrs, type CrsConverter, type CrsPoint } from './crs';
import { getDistanceM } from './sphere';

function createGeographicWkt(datumName: string, spheroid: string): string {
  return `GEOGCS["GCS_${datumName}",DATUM["${datumName}",SPHEROID["Spheroid",${spheroid}]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]`;
}

function createProjectedWkt(method: string, parameters: Record<string, number> = {}): string {
  const terms = Object.entries(parameters).map(([name, value]) => `PARAMETER["${name}",${value}],`);
  return `PROJCS["Sheet",${NAD83_WKT},PROJECTION["${method}"],${terms.join('')}UNIT["Meter",1]]`;
}

function createConverter(definition: string): CrsConverter {
  const crs = parseCrs(definition);
  assert(crs.ok);
  return createCrsConverter(crs.value);
}

const CLARKE_1866 = '6378206.4,294.9786982';
const NAD83_WKT = createGeographicWkt('D_North_American_1983', '6378137,298.257222101');
const ESRI_NAD27_WKT = createGeographicWkt('D_North_American_1927', CLARKE_1866);
const OGC_NAD27_WKT = createGeographicWkt('North_American_Datum_1927', CLARKE_1866);
const OLD_HAWAIIAN_WKT = createGeographicWkt('D_Old_Hawaiian', CLARKE_1866);
const COUNTY_WKT = createGeographicWkt('D_NAD_1983_HARN_Adj_MN_Anoka', '6378418.941,298.257222101');
const ESRI_COMPOUND_WKT = `${NAD83_WKT},VERTCS["NAVD_1988",VDATUM["North_American_Vertical_Datum_1988"],PARAMETER["Direction",1.0],UNIT["Meter",1.0]]`;
const OGC_COMPOUND_WKT = `COMPD_CS["NAD83 + PRVD02",${NAD83_WKT},VERT_CS["PRVD02 height",VERT_DATUM["Puerto Rico Vertical Datum of 2002",2005],UNIT["metre",1]]]`;
const ALASKA_ZONE_1_WKT = `PROJCS["Alaska 1",${NAD83_WKT},PROJECTION["Hotine_Oblique_Mercator"],PARAMETER["latitude_of_center",57],PARAMETER["longitude_of_center",-133.666666666667],PARAMETER["azimuth",323.130102361111],PARAMETER["rectified_grid_angle",323.130102361111],PARAMETER["scale_factor",0.9999],PARAMETER["false_easting",5000000],PARAMETER["false_northing",-5000000],UNIT["metre",1]]`;
const PSEUDO_MERCATOR_WKT = createProjectedWkt('Mercator').replace('Sheet', 'Pseudo_Mercator');
const MIXED_CASE_WKT = createProjectedWkt('Transverse_Mercator', {
  'False easting': 500000,
  CENTRAL_MERIDIAN: -117,
  Scale_factor: 0.9996,
});

// The expected values are from gdaltransform 3.6.2.
const CASES: [title: string, definition: string, point: CrsPoint, position: Position][] = [
  ['NAD83 UTM', 'EPSG:26911', [500000, 4427757.2], [-117, 40]],
  ['NAD83(2011) UTM', 'epsg:6340', [500000, 4427757.2], [-117, 40]],
  ['California Albers', 'EPSG:3310', [-86523.9, 109795.7], [-121, 39]],
  ['Oregon Lambert in feet', 'EPSG:2992', [1443877.1, 820548.9], [-120, 44]],
  ['Web Mercator', 'EPSG:102100', [-13247019.4, 4028802], [-119, 34]],
  ['Web Mercator by name alone', PSEUDO_MERCATOR_WKT, [-13247019.4, 4028802], [-119, 34]],
  ['oblique Mercator', ALASKA_ZONE_1_WKT, [798964.3, 686504.4], [-134, 58]],
  ['parameter names in any case', MIXED_CASE_WKT, [500000, 4427757.2], [-117, 40]],
  ['NAD27 UTM in Nevada', 'EPSG:26711', [500079.3, 4427558.6], [-117, 40]],
  ['NAD27 UTM in Alaska', 'EPSG:26706', [476361.6, 7186113.1], [-147.5, 64.8]],
  ['NAD27 in Esri WKT', ESRI_NAD27_WKT, [-111.999257, 35.999996], [-112, 36]],
  ['NAD27 in OGC WKT', OGC_NAD27_WKT, [-111.999257, 35.999996], [-112, 36]],
  ['Old Hawaiian', OLD_HAWAIIAN_WKT, [-156.302742, 20.80314], [-156.3, 20.8]],
  ['NAD83 with an Esri vertical system', ESRI_COMPOUND_WKT, [-66, 18], [-66, 18]],
  ['NAD83 with the vertical datum of Puerto Rico', OGC_COMPOUND_WKT, [-66, 18], [-66, 18]],
  ['NAD83 on a county ellipsoid', COUNTY_WKT, [-93, 45], [-93, 45]],
];

describe('createCrsConverter', () => {
  it.each(CASES)('converts %s to WGS 84', (_title, definition, point, position) => {
    expect(getDistanceM(createConverter(definition).toWgs84(point), position)).toBeLessThan(2);
  });

  it.each(CASES)('round-trips a position through %s', (_title, definition, _point, position) => {
    const crs = createConverter(definition);
    expect(getDistanceM(crs.toWgs84(crs.fromWgs84(position)), position)).toBeLessThan(0.01);
  });

  it('applies no datum shift in projectLonLat', () => {
    expect(createConverter('EPSG:26711').projectLonLat([-117, 40])[0]).toBeCloseTo(500000);
  });

  it('converts a point outside the domain to NaN', () => {
    expect(createConverter('EPSG:3857').fromWgs84([0, 90])).toEqual([NaN, NaN]);
  });

  it('converts in a stored system that parseCrs refuses', () => {
    const { toWgs84 } = createCrsConverter({ name: '', definition: '+proj=eqc +datum=WGS84' });
    expect(toWgs84([0, 0])).toEqual([0, 0]);
  });
});

describe('parseCrs', () => {
  const INTERNATIONAL_1924 = '6378388,297';
  const MIDWAY_WKT2 = `GEOGCRS["Midway 1961",DATUM["Midway 1961",ELLIPSOID["International 1924",${INTERNATIONAL_1924}]],CS[ellipsoidal,2],ID["EPSG",4727]]`;

  it.each([
    ['the Equidistant Cylindrical projection', createProjectedWkt('Equidistant_Cylindrical')],
    ['the Mercator Auxiliary Sphere projection', createProjectedWkt('Mercator_Auxiliary_Sphere')],
    ['the Mercator projection', createProjectedWkt('Mercator', { Standard_Parallel_1: 41 })],
    ['the Stereographic North Pole projection', createProjectedWkt('Stereographic_North_Pole')],
    ['the parameter “rotation”', createProjectedWkt('Transverse_Mercator', { Rotation: 90 })],
    ['the Midway 1961 datum', MIDWAY_WKT2],
    ['the Qornoq 1927 datum', createGeographicWkt('D_Qornoq_1927', INTERNATIONAL_1924)],
    ['the GGRS 1987 datum', createGeographicWkt('D_GGRS_1987', '6378137,298.257222101')],
    ['an unnamed datum', '+proj=longlat +ellps=clrk66'],
    ['the unit “grad”', NAD83_WKT.replace(/"Degree",[\d.]+/, '"Grad",0.015707963267949')],
    ['a prime meridian other than Greenwich', NAD83_WKT.replace('"Greenwich",0', '"Paris",2.337')],
    ['an axis that points west', '+proj=tmerc +axis=wsu +datum=WGS84'],
    ['a local grid', 'LOCAL_CS["Site grid",UNIT["Meter",1]]'],
  ])('refuses %s, and names it', (component, definition) => {
    expect(parseCrs(definition)).toEqual({
      ok: false,
      error: expect.stringContaining(`uses ${component},`),
    });
  });

  it.each(['', 'EPSG:99999', 'PROJCS["Truncated",', '+proj=unknown'])(
    'refuses the unreadable definition %j',
    (definition) => {
      expect(parseCrs(definition).ok).toBe(false);
    },
  );

  it('accepts any datum whose shift the definition gives', () => {
    expect(parseCrs('+proj=longlat +ellps=intl +towgs84=403,-81,277').ok).toBe(true);
  });
});
