import type { Bounds } from '../model/geometry';
import { applyMatrix, fitMatrix } from './affine';
import { getJpegScale } from './imageMemory';
import { getBoxCorners, getBoxToCanvas } from './pageGeometry';
import type { PageLayout } from './pdfMap';
import { MAX_CANVAS_SIZE_PX, type RasterRequest } from './rasterRequest';

/** At the map's highest zoom, the long side of a page then measures about 15,000 points. */
const PAGE_SIZE_DEG = 0.02;

/** Where the viewer's map places an upright page: on the equator, where degrees are square. */
export function getPageViewBounds({ cropBox, rotationDeg }: PageLayout): Bounds {
  const [left, bottom, right, top] = cropBox;
  const degreesPerPoint = PAGE_SIZE_DEG / Math.max(right - left, top - bottom);
  const width = (right - left) * degreesPerPoint;
  const height = (top - bottom) * degreesPerPoint;
  return rotationDeg % 180 === 0 ? [0, 0, width, height] : [0, 0, height, width];
}

/** `bounds` is a part of `getPageViewBounds`, and `sizePx` is the long side of its image. */
export function buildPageViewRequest(
  layout: PageLayout,
  bounds: Bounds,
  { path, sizePx }: { path: string; sizePx: number },
): RasterRequest {
  const [west, south, east, north] = bounds;
  const pixelsPerDegree =
    Math.min(sizePx, MAX_CANVAS_SIZE_PX) / Math.max(east - west, north - south);
  const widthPx = Math.max(1, Math.round((east - west) * pixelsPerDegree));
  const heightPx = Math.max(1, Math.round((north - south) * pixelsPerDegree));
  const viewToCanvas = getBoxToCanvas(bounds, widthPx, heightPx);

  const outline = getBoxCorners(layout.cropBox);
  const viewCorners = getBoxCorners(getPageViewBounds(layout));
  // Both lists run clockwise, so each quarter turn moves a corner to the next index.
  const controlPoints = outline.flatMap((source, index) => {
    const viewCorner = viewCorners[(index + Math.round(layout.rotationDeg / 90)) % 4];
    return viewCorner ? { source, target: applyMatrix(viewToCanvas, viewCorner) } : [];
  });
  return {
    pageIndex: layout.pageIndex,
    jpegScale: getJpegScale(layout.jpegPixelCount),
    pageToCanvas: fitMatrix(controlPoints),
    outline,
    images: [{ path, leftPx: 0, topPx: 0, widthPx, heightPx }],
  };
}
