import { PDFString } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';
import {
  createPdf,
  createStrings,
  getPlacementErrorM,
  readErrorKind,
  readSinglePage,
  WGS84_WKT,
  type Dictionary,
} from './testing/pdfFixtures';

const UTM_ZONE_11 = { ProjectionType: 'UT', Zone: 11, Hemisphere: 'N', Datum: 'NAR-C' };

// By gdaltransform 3.6.2, these put the page's origin at 40° N, 117° W.
const NAD83_MATRIX = [10, 0, 0, 10, 500000, 4427757.2];
const NAD27_MATRIX = [10, 0, 0, 10, 500079.3, 4427558.6];
const NAD27_SHIFT = { dx: -8, dy: 159, dz: 175 };

function createPage(frame: Dictionary = {}): Dictionary {
  return { LGIDict: { CTM: NAD83_MATRIX, Projection: UTM_ZONE_11, ...frame } };
}

describe('the OGC encoding', () => {
  it('reads numbers stored as strings', async () => {
    const page = await readSinglePage(createPage({ CTM: createStrings(NAD83_MATRIX) }));
    expect(getPlacementErrorM(page, [0, 0], [-117, 40])).toBeLessThan(0.1);
  });

  it.each([
    ['a code', 'NAS-C'],
    ['a description', { Description: PDFString.of('North_American_Datum_1927') }],
    [
      'an ellipsoid and a shift',
      {
        Ellipsoid: { SemiMajorAxis: 6378206.4, InvFlattening: 294.9786982 },
        ToWGS84: NAD27_SHIFT,
      },
    ],
    ['an ellipsoid code and a shift', { Ellipsoid: 'CC', ToWGS84: NAD27_SHIFT }],
    [
      'two axes and a shift',
      { Ellipsoid: { SemiMajorAxis: 6378206.4, SemiMinorAxis: 6356583.8 }, ToWGS84: NAD27_SHIFT },
    ],
  ])('shifts NAD27 given as %s', async (_title, Datum) => {
    const frame = { CTM: NAD27_MATRIX, Projection: { ...UTM_ZONE_11, Datum } };
    const page = await readSinglePage(createPage(frame));
    expect(getPlacementErrorM(page, [0, 0], [-117, 40])).toBeLessThan(2);
  });

  it('projects Web Mercator on its sphere', async () => {
    const Datum = {
      Description: PDFString.of('WGS_1984_Major_Auxiliary_Sphere'),
      Ellipsoid: { SemiMajorAxis: 6378137, InvFlattening: 0 },
    };
    const CTM = [10, 0, 0, 10, -13247019.4, 4028802];
    const page = await readSinglePage(
      createPage({ CTM, Projection: { ProjectionType: 'MC', Datum } }),
    );
    expect(getPlacementErrorM(page, [0, 0], [-119, 34])).toBeLessThan(0.1);
  });

  it('reads a southern UTM zone', async () => {
    const CTM = [10, 0, 0, 10, 500000, 10_000_000 - 4427757.2];
    const Projection = { ...UTM_ZONE_11, Hemisphere: 'S' };
    const page = await readSinglePage(createPage({ CTM, Projection }));
    expect(getPlacementErrorM(page, [0, 0], [-117, -40])).toBeLessThan(0.1);
  });

  it('reads the false easting in the stated unit and the matrix in meters', async () => {
    const Projection = {
      ProjectionType: 'LE',
      Datum: 'NAR',
      Units: 'FT',
      StandardParallelOne: 43,
      StandardParallelTwo: 45.5,
      OriginLatitude: 41.75,
      CentralMeridian: -120.5,
      FalseEasting: 1_000_000,
    };
    const page = await readSinglePage(createPage({ CTM: [10, 0, 0, 10, 304_800, 0], Projection }));
    expect(getPlacementErrorM(page, [0, 0], [-120.5, 41.75])).toBeLessThan(0.1);
  });

  it('prefers a WKT to the other entries', async () => {
    const Projection = { ...UTM_ZONE_11, WKT: PDFString.of(WGS84_WKT) };
    const CTM = [0.001, 0, 0, 0.001, -117, 40];
    const page = await readSinglePage(createPage({ CTM, Projection }));
    expect(getPlacementErrorM(page, [0, 0], [-117, 40])).toBeLessThan(0.1);
  });

  it('fits a rotation to two registration points when there is no matrix', async () => {
    const Registration = [
      [0, 0, 500000, 4400000],
      [100, 0, 500000, 4401000],
    ];
    const page = await readSinglePage(createPage({ CTM: undefined, Registration }));
    const expectedMatrix = [0, 10, -10, 0, 500000, 4400000];
    expect(page.pageToCrs).toEqual(expectedMatrix.map((value) => expect.closeTo(value, 6)));
  });

  it('outlines the whole page when there is no neatline', async () => {
    const page = await readSinglePage(createPage());
    expect(page.outline.flat()).toEqual([0, 0, 0, 792, 612, 792, 612, 0]);
  });

  it.each([{ Datum: 'TOY-A' }, { ProjectionType: 'SPCS' }])('rejects %j', async (entries) => {
    const bytes = await createPdf([createPage({ Projection: { ...UTM_ZONE_11, ...entries } })]);
    expect(await readErrorKind(bytes)).toBe('unsupported-crs');
  });

  it('rejects a singular matrix', async () => {
    const bytes = await createPdf([createPage({ CTM: [0, 0, 0, 0, 500000, 4400000] })]);
    expect(await readErrorKind(bytes)).toBe('invalid-georeference');
  });
});
