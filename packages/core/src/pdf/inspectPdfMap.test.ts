import { expect, it } from 'vitest';
import { inspectPdfMap } from './inspectPdfMap';
import { createViewport, readSinglePage } from './testing/pdfFixtures';

it('samples a 9×9 grid from corner to corner of the map frame', async () => {
  const page = await readSinglePage({ VP: [createViewport({}, [64, 64, 576, 576])] });

  const [report] = inspectPdfMap({ pageLayouts: [page], pages: [page] }).pages;

  expect(report).toMatchObject({ pageIndex: 0, crs: 'EPSG:4326' });
  expect(report?.grid).toHaveLength(81);
  expect([0, 1, 80].map((index) => report?.grid[index])).toEqual([
    { pageX: 64, pageY: 64, lon: expect.closeTo(-121), lat: expect.closeTo(39) },
    { pageX: 128, pageY: 64, lon: expect.closeTo(-120.875), lat: expect.closeTo(39) },
    { pageX: 576, pageY: 576, lon: expect.closeTo(-120), lat: expect.closeTo(40) },
  ]);
});
