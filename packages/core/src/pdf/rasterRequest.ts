import type { AffineMatrix } from './affine';
import type { PagePoint } from './pdfMap';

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
  /** See `getJpegScale`. */
  jpegScale: number;
  /** To pixels, with y pointing down. */
  pageToCanvas: AffineMatrix;
  /** The images are transparent outside it. */
  outline: PagePoint[];
  images: RasterImage[];
}

/** Bounds a canvas to 16 MB, whatever the size of the page. */
export const MAX_CANVAS_SIZE_PX = 2048;
