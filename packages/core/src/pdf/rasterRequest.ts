import type { AffineMatrix } from './affine';
import type { PageLayout, PagePoint } from './pdfMap';

/** A rectangle of the canvas, and the `FileStore` path at which it is saved. */
export interface RasterImage {
  path: string;
  leftPx: number;
  topPx: number;
  widthPx: number;
  heightPx: number;
}

/** One drawing of a page on a canvas, which is then cut into `images`. It is plain JSON. */
export interface RasterRequest {
  pageIndex: number;
  /** The factor, up to 1, by which the page's JPEG images are scaled as they are decoded. */
  jpegScale: number;
  /** To pixels, with y pointing down. */
  pageToCanvas: AffineMatrix;
  /** The images are transparent outside it. */
  outline: PagePoint[];
  images: RasterImage[];
}

/** Bounds a canvas to 16 MB, whatever the size of the page. */
export const MAX_CANVAS_SIZE_PX = 2048;

/** pdf.js keeps a page's images decoded. This is 320 MB, or an E-size page at 215 dpi. */
const MAX_JPEG_PIXEL_COUNT = 80_000_000;

export function getJpegScale({ jpegPixelCount = 0 }: PageLayout): number {
  return Math.min(1, Math.sqrt(MAX_JPEG_PIXEL_COUNT / jpegPixelCount));
}
