import { describe, expect, test } from 'vitest';
import { projectPosition } from '../geo/mercator';
import { countTiles, getTileRange } from '../tiles/tileRanges';
import { applyMatrix } from './affine';
import { getBoxCorners, getOutlineBox } from './pageGeometry';
import { createPageProjection } from './pageProjection';
import type { PageBox, PdfMapPage } from './pdfMap';
import { countRasterSteps, getCompletedZoom, planRasterPage, type RasterPage } from './rasterPage';
import { buildStepRequest } from './rasterSteps';

/** A sheet at 1:24,000 in UTM, turned 30° from north. By default it is E size. */
function planSheet(box: PageBox = [0, 0, 3456, 2592], pageCount = 1): RasterPage {
  const page: PdfMapPage = {
    pageIndex: 0,
    mediaBox: box,
    cropBox: box,
    rotationDeg: 0,
    encoding: 'iso32000',
    crs: { name: 'UTM 11N', definition: 'EPSG:32611' },
    pageToCrs: [7.332, 4.233, -4.233, 7.332, 280_000, 4_180_000],
    outline: getBoxCorners(box),
    bounds: [0, 0, 0, 0],
  };
  const { toPosition } = createPageProjection(page);
  const lons = page.outline.map((point) => toPosition(point)[0]);
  const lats = page.outline.map((point) => toPosition(point)[1]);
  page.bounds = [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
  return planRasterPage(page, toPosition, pageCount);
}

function listRequests(page: RasterPage) {
  return Array.from({ length: countRasterSteps(page) }, (_, completedStepCount) =>
    buildStepRequest('id', { ...page, completedStepCount }),
  );
}

describe('a rotated E-size sheet', () => {
  const page = planSheet();
  const requests = listRequests(page);
  const images = requests.flatMap((request) => request.images);

  test('needs no canvas above 2,048 pixels', () => {
    const extents = images.flatMap((image) => [
      image.leftPx + image.widthPx,
      image.topPx + image.heightPx,
    ]);
    expect(Math.max(...extents)).toBe(2048);
  });

  test('ends at over 200 pixels an inch', () => {
    const [a, b] = requests.at(-1).pageToCanvas;
    expect(Math.hypot(a, b) * 72).toBeGreaterThan(200);
  });

  test('gets every tile of its highest zoom', () => {
    const paths = images
      .map(({ path }) => path)
      .filter((path) => path.includes(`/0/${page.maxZoom}/`));
    expect(new Set(paths).size).toBe(countTiles(getTileRange(page.bounds, page.maxZoom)));
  });

  test.each([
    [5, 5],
    [1700, 1300],
    [3450, 2580],
  ])('has the point %d, %d within a pixel of its position', (x, y) => {
    const mercator = projectPosition(createPageProjection(page).toPosition([x, y]));
    const [tileX, tileY] = [mercator.x * 2 ** page.maxZoom, mercator.y * 2 ** page.maxZoom];
    const image = images.find(({ path }) =>
      path.endsWith(`/${page.maxZoom}/${Math.floor(tileX)}/${Math.floor(tileY)}`),
    );
    const { pageToCanvas } = requests.find((request) => request.images.includes(image));

    const [canvasX, canvasY] = applyMatrix(pageToCanvas, [x, y]);

    const errorPx = Math.hypot(
      canvasX - image.leftPx - (tileX % 1) * 512,
      canvasY - image.topPx - (tileY % 1) * 512,
    );
    expect(errorPx).toBeLessThan(1);
  });

  test('has tiles for three zoom levels below its overview', () => {
    expect(page.overview.zoom - page.minZoom).toBe(3);
  });

  test('keeps its overview while only coarser tiles are stored', () => {
    expect(getCompletedZoom({ ...page, completedStepCount: 3 })).toBeNull();
  });

  test('shows its first level when the record has no overview zoom', () => {
    const overview = { ...page.overview, zoom: undefined };
    expect(getCompletedZoom({ ...page, overview, completedStepCount: 2 })).toBe(page.minZoom);
  });

  test('shows a zoom level only once all its tiles are stored', () => {
    const zooms = [0, 1, requests.length - 1, requests.length].map((completedStepCount) =>
      getCompletedZoom({ ...page, completedStepCount }),
    );
    expect(zooms).toEqual([null, null, page.maxZoom - 1, page.maxZoom]);
  });
});

test('a 200-inch page has at most 2,500 tiles in a zoom level', () => {
  const { bounds, maxZoom } = planSheet([0, 0, 14_400, 14_400]);
  expect(countTiles(getTileRange(bounds, maxZoom))).toBeLessThanOrEqual(2500);
});

test('a map book gets smaller overviews', () => {
  expect(planSheet([0, 0, 612, 792], 32).overview.heightPx).toBe(512);
});

test.each([
  [undefined, 1],
  [40_000_000, 1],
  [320_000_000, 0.5],
])('%s pixels of JPEG images are decoded at a scale of %d', (jpegPixelCount, expectedScale) => {
  expect(buildStepRequest('id', { ...planSheet(), jpegPixelCount }).jpegScale).toBe(expectedScale);
});

test('the cropped part of a frame is not drawn', () => {
  const page = { ...planSheet(), cropBox: [0, 0, 1000, 500] as PageBox };

  const { outline } = planRasterPage(page, createPageProjection(page).toPosition, 1);

  expect(getOutlineBox(outline)).toEqual([0, 0, 1000, 500]);
});
