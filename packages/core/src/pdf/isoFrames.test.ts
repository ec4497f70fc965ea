import { PDFHexString, PDFString } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';
import {
  createPdf,
  createStrings,
  createViewport,
  getPlacementErrorM,
  readErrorKind,
  readSinglePage,
  WGS84_WKT,
} from './testing/pdfFixtures';

// Projected and NAD27 values are from gdaltransform 3.6.2.
describe('the ISO 32000 encoding', () => {
  it('interpolates in the projected system, not in degrees', async () => {
    const GPTS = [
      39.548035, -117.581936, 40.448969, -117.589635, 40.448969, -116.410365, 39.548035,
      -116.418064,
    ];
    const page = await readSinglePage({ VP: [createViewport({ GPTS, GCS: { EPSG: 26911 } })] });
    expect(getPlacementErrorM(page, [300, 400], [-117, 40])).toBeLessThan(0.5);
  });

  it('reads ground points as NAD27 when the system is NAD27', async () => {
    const GPTS = [35.999996, -111.999257, 37, -111.999257, 37, -111, 35.999996, -111];
    const page = await readSinglePage({ VP: [createViewport({ GPTS, GCS: { EPSG: 4267 } })] });
    expect(getPlacementErrorM(page, [100, 100], [-112, 36])).toBeLessThan(2);
  });

  it('reads ground points written as northing and easting', async () => {
    const GPTS = [4427757, 500000, 4433757, 500000, 4433757, 504000, 4427757, 504000];
    const page = await readSinglePage({ VP: [createViewport({ GPTS, GCS: { EPSG: 26911 } })] });
    expect(getPlacementErrorM(page, [100, 100], [-117, 40])).toBeLessThan(0.5);
  });

  it('prefers the precise ground points of TerraGo', async () => {
    const precisePoints = createStrings([
      39.0004, -121, 40.0004, -121, 40.0004, -120, 39.0004, -120,
    ]);
    const page = await readSinglePage({ VP: [createViewport({ 'lgit:GPTS': precisePoints })] });
    expect(getPlacementErrorM(page, [100, 100], [-121, 39.0004])).toBeLessThan(0.01);
  });

  it('measures from the top when the BBox runs top to bottom', async () => {
    const viewport = createViewport({ LPTS: [0, 1, 0, 0, 1, 0, 1, 1] }, [100, 700, 500, 100]);
    const page = await readSinglePage({ VP: [viewport] });
    expect(getPlacementErrorM(page, [100, 100], [-121, 39])).toBeLessThan(0.01);
  });

  it('places a frame whose north points right', async () => {
    const page = await readSinglePage({ VP: [createViewport({ LPTS: [0, 1, 1, 1, 1, 0, 0, 0] })] });
    expect(getPlacementErrorM(page, [400, 700], [-121, 39.75])).toBeLessThan(0.01);
  });

  it('pairs the ground points with Bounds when there is no LPTS', async () => {
    const viewport = createViewport({ LPTS: undefined, Bounds: [0, 1, 1, 1, 1, 0, 0, 0] });
    const page = await readSinglePage({ VP: [viewport] });
    expect(getPlacementErrorM(page, [100, 700], [-121, 39])).toBeLessThan(0.01);
  });

  it('takes the outline from Bounds', async () => {
    const viewport = createViewport({ Bounds: [0, 0, 0.5, 1, 1, 0, 0, 0] });
    const page = await readSinglePage({ VP: [viewport] });
    expect(page.outline.flat()).toEqual([100, 100, 300, 700, 500, 100]);
  });

  it.each([
    ['as UTF-16', PDFHexString.fromText(WGS84_WKT)],
    ['with a line continuation', PDFString.of(WGS84_WKT.replace('GEOGCS', 'GEO\\\r\nGCS'))],
  ])('reads WKT written %s', async (_title, WKT) => {
    const page = await readSinglePage({ VP: [createViewport({ GCS: { WKT } })] });
    expect(page.crs).toEqual({ name: 'WGS 84', definition: WGS84_WKT });
  });

  it('does not take a drawing scale for a georeference', async () => {
    const bytes = await createPdf([{ VP: [createViewport({ Subtype: 'RL' })] }]);
    expect(await readErrorKind(bytes)).toBe('no-georeference');
  });

  it.each([
    ['identical', [39, -121, 39, -121, 39, -121, 39, -121]],
    ['contradictory', [39, -121, 40, -121, 41, -119, 39, -120]],
    ['incomplete', [39, -121, 40, -121, 40, -120, 39]],
    ['beyond the pole', [95, -121, 96, -121, 96, -120, 95, -120]],
  ])('rejects ground points that are %s', async (_title, GPTS) => {
    const bytes = await createPdf([{ VP: [createViewport({ GPTS })] }]);
    expect(await readErrorKind(bytes)).toBe('invalid-georeference');
  });
});
