import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readPdfMap } from './readPdfMap';
import { createPdf, createViewport, readErrorKind, readSinglePage } from './testing/pdfFixtures';

const MAP_PAGE = { VP: [createViewport()] };
const MAP_BOUNDS = [-121, 39, -120, 40].map((degrees) => expect.closeTo(degrees, 8));
const INSET = createViewport({ GPTS: [30, -125, 45, -125, 45, -110, 30, -110] }, [10, 10, 90, 90]);
const UNSUPPORTED_VIEWPORT = createViewport({ GCS: { EPSG: 99999 } });

describe('readPdfMap', () => {
  it('uses the main frame when an inset is listed first', async () => {
    const page = await readSinglePage({ VP: [INSET, createViewport()] });
    expect(page.bounds).toEqual(MAP_BOUNDS);
  });

  it('ignores a larger frame that is cropped off the page', async () => {
    const page = await readSinglePage({ VP: [createViewport(), INSET], CropBox: [0, 0, 95, 95] });
    expect(page.bounds[0]).toBeCloseTo(-125);
  });

  it('does not fall back to an inset when the main frame is unsupported', async () => {
    const bytes = await createPdf([{ VP: [INSET, UNSUPPORTED_VIEWPORT] }]);
    expect(await readErrorKind(bytes)).toBe('unsupported-crs');
  });

  it('uses the readable encoding of a frame that has both', async () => {
    const page = await readSinglePage({
      VP: [UNSUPPORTED_VIEWPORT],
      LGIDict: {
        CTM: [0.001, 0, 0, 0.001, -121, 39],
        Neatline: [100, 100, 500, 699],
        Projection: { ProjectionType: 'GEOGRAPHIC', Datum: 'WGE' },
      },
    });
    expect(page.encoding).toBe('ogc');
  });

  it('reports rotation and crop without moving the map', async () => {
    const page = await readSinglePage({ ...MAP_PAGE, Rotate: -90, CropBox: [50, 900, 550, 60] });
    expect(page).toMatchObject({
      rotationDeg: 270,
      mediaBox: [0, 0, 612, 792],
      cropBox: [50, 60, 550, 792],
      bounds: MAP_BOUNDS,
    });
  });

  it('lists only the georeferenced pages', async () => {
    expect(await readPdfMap(await createPdf([{}, MAP_PAGE, {}, MAP_PAGE]))).toMatchObject({
      value: { pageLayouts: { length: 4 }, pages: [{ pageIndex: 1 }, { pageIndex: 3 }] },
    });
  });

  it('fails instead of dropping a page with a faulty georeference', async () => {
    const bytes = await createPdf([MAP_PAGE, { VP: [createViewport({ GPTS: [] })] }]);
    expect(await readErrorKind(bytes)).toBe('invalid-georeference');
  });

  it('rejects a PDF with no georeference', async () => {
    expect(await readErrorKind(await createPdf([{}]))).toBe('no-georeference');
  });

  it('rejects a PDF that needs a password', async () => {
    expect(await readErrorKind(await createPdf([MAP_PAGE], 'secret'))).toBe('encrypted');
  });

  it('reads an encrypted PDF that opens without a password', async () => {
    expect(await readPdfMap(await createPdf([MAP_PAGE], ''))).toMatchObject({
      value: { pages: [{ bounds: MAP_BOUNDS }] },
    });
  });

  it('rejects a truncated download', async () => {
    const bytes = await createPdf([MAP_PAGE]);
    expect(await readErrorKind(bytes.subarray(0, -40))).toBe('unreadable');
  });

  it.each(['', '<html>Sign in</html>', '%PDF-1.7\n%%EOF'])('rejects %j', async (content) => {
    expect(await readErrorKind(strToU8(content))).toBe('unreadable');
  });
});
