import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readPdfMap } from './readPdfMap';
import { createPdf, createViewport, readErrorKind, readSinglePage } from './testing/pdfFixtures';

const MAP_PAGE = { VP: [createViewport()] };
const MAP_BOUNDS = [-121, 39, -120, 40].map((degrees) => expect.closeTo(degrees, 8));

describe('readPdfMap', () => {
  it('reports rotation and crop without moving the map', async () => {
    const page = await readSinglePage({ ...MAP_PAGE, Rotate: -90, CropBox: [50, 900, 550, 60] });
    expect(page).toMatchObject({
      rotationDeg: 270,
      mediaBox: [0, 0, 612, 792],
      cropBox: [50, 60, 550, 792],
      bounds: MAP_BOUNDS,
    });
  });

  it('leaves the cropped part of a frame out of its bounds', async () => {
    const page = await readSinglePage({ ...MAP_PAGE, CropBox: [300, 0, 612, 792] });
    expect(page.bounds[0]).toBeCloseTo(-120.5);
  });

  it('cuts a map of Alaska off at the 180th meridian', async () => {
    const GPTS = [0, -2_400_000, 2_400_000, -2_400_000, 2_400_000, 0, 0, 0];
    const page = await readSinglePage({ VP: [createViewport({ GPTS, GCS: { EPSG: 3338 } })] });
    expect([page.bounds[0], page.bounds[2]]).toEqual([-180, expect.closeTo(-154)]);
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

  it('rejects imagery that exceeds the memory limit', async () => {
    const image = { Width: 20_000, Height: 20_000, Filter: 'FlateDecode' };
    const bytes = await createPdf([{ ...MAP_PAGE, Resources: { XObject: { image } } }]);
    expect(await readErrorKind(bytes)).toBe('imagery-too-large');
  });

  it('names an unsupported coordinate system', async () => {
    const bytes = await createPdf([{ VP: [createViewport({ GCS: { EPSG: 4087 } })] }]);
    expect(await readPdfMap(bytes)).toMatchObject({
      error: { message: expect.stringContaining('EPSG:4087') },
    });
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
