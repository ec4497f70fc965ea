import { PDFString } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';
import { createPdf, createViewport, readErrorKind, readSinglePage } from './testing/pdfFixtures';

const INSET = createViewport({}, [10, 10, 90, 90]);
const UNSUPPORTED_VIEWPORT = createViewport({ GCS: { EPSG: 99999 } });

function createOgcFrame(description: string, neatline: number[]) {
  return {
    Description: PDFString.of(description),
    CTM: [0.001, 0, 0, 0.001, -121, 39],
    Neatline: neatline,
    Projection: { ProjectionType: 'GEOGRAPHIC', Datum: 'WGE' },
  };
}

describe('the main frame', () => {
  it('is not an inset that is listed first', async () => {
    const page = await readSinglePage({ VP: [INSET, createViewport()] });
    expect(page.outline[0]).toEqual([100, 100]);
  });

  it('is the larger of two nearly equal panels', async () => {
    const VP = [createViewport({}, [0, 0, 300, 700]), createViewport({}, [305, 0, 606, 700])];
    expect((await readSinglePage({ VP })).outline[0]).toEqual([305, 0]);
  });

  it('is not a larger frame that is cropped off the page', async () => {
    const page = await readSinglePage({ VP: [createViewport(), INSET], CropBox: [0, 0, 95, 95] });
    expect(page.outline[0]).toEqual([10, 10]);
  });

  it('is the map of a US Topo sheet, without the margin of its grid', async () => {
    const LGIDict = [
      createOgcFrame('Quadrangle Location', [400, 20, 450, 70]),
      createOgcFrame('Map Layers', [60, 140, 550, 740]),
      createOgcFrame('UTM Grid and Projection', [30, 110, 580, 770]),
    ];
    expect((await readSinglePage({ LGIDict })).outline[0]).toEqual([60, 140]);
  });

  it('is not an inset that has the name of a USGS map', async () => {
    const VP = [{ ...INSET, Name: PDFString.of('Map Layers') }, createViewport()];
    expect((await readSinglePage({ VP })).outline[0]).toEqual([100, 100]);
  });

  it('is not replaced by an inset when it is unsupported', async () => {
    const bytes = await createPdf([{ VP: [INSET, UNSUPPORTED_VIEWPORT] }]);
    expect(await readErrorKind(bytes)).toBe('unsupported-crs');
  });

  it('is read from the supported one of its two encodings', async () => {
    const page = await readSinglePage({
      VP: [UNSUPPORTED_VIEWPORT],
      LGIDict: createOgcFrame('Layers', [100, 100, 500, 699]),
    });
    expect(page.encoding).toBe('ogc');
  });
});
