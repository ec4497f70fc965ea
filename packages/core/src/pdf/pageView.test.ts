import { expect, test } from 'vitest';
import { applyMatrix } from './affine';
import { buildPageViewRequest, getPageViewBounds } from './pageView';
import type { PageLayout } from './pdfMap';

test.each([
  [0, [0, 0]],
  [90, [1024, 0]],
  [180, [2048, 1024]],
  [270, [0, 2048]],
])('a page rotated by %d° has its top left corner at %j', (rotationDeg, expected) => {
  const layout: PageLayout = {
    pageIndex: 0,
    mediaBox: [0, 0, 300, 300],
    cropBox: [10, 20, 210, 120],
    rotationDeg,
  };

  const { pageToCanvas } = buildPageViewRequest(layout, getPageViewBounds(layout), {
    path: 'page',
    sizePx: 2048,
  });

  expect(applyMatrix(pageToCanvas, [10, 120])).toEqual(
    expected.map((value) => expect.closeTo(value)),
  );
});
