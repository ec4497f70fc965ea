import { sumValues } from '../sumValues';

export interface PageImage {
  pixelCount: number;
  /** Only the browser's JPEG decoder can scale an image down. */
  decoder: 'browser' | 'script' | 'jpeg2000';
}

/** An E-size page of lossless imagery at 300 dpi fits, in the strips or tiles that a GIS writes. */
const MAX_IMAGE_MEMORY_BYTES = 1e9;
/** This is 320 MB, or an E-size page at 215 dpi. */
const MAX_JPEG_PIXEL_COUNT = 80_000_000;

// Measured in Chromium: what pdf.js holds for every image of a page, and for the one it decodes.
const JPEG_BYTES_PER_PIXEL = 4;
const OTHER_BYTES_PER_PIXEL = 6;
const DECODING_BYTES_PER_PIXEL = { browser: 7, script: 9, jpeg2000: 20 };

function countPixels(images: PageImage[]): number {
  return sumValues(images.map(({ pixelCount }) => pixelCount));
}

export function countJpegPixels(images: PageImage[]): number {
  return countPixels(images.filter(({ decoder }) => decoder === 'browser'));
}

/** The factor, up to 1, by which a page's JPEG images are scaled as they are decoded. */
export function getJpegScale(jpegPixelCount = 0): number {
  return Math.min(1, Math.sqrt(MAX_JPEG_PIXEL_COUNT / jpegPixelCount));
}

/** Whether a page with `images` can be drawn within the memory that a phone gives a WebView. */
export function fitsMemoryLimit(images: PageImage[]): boolean {
  const jpegPixelCount = countJpegPixels(images);
  const retainedBytes =
    Math.min(jpegPixelCount, MAX_JPEG_PIXEL_COUNT) * JPEG_BYTES_PER_PIXEL +
    (countPixels(images) - jpegPixelCount) * OTHER_BYTES_PER_PIXEL;
  return images.every(
    ({ pixelCount, decoder }) =>
      retainedBytes + pixelCount * DECODING_BYTES_PER_PIXEL[decoder] <= MAX_IMAGE_MEMORY_BYTES,
  );
}
