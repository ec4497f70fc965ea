import { applyMatrix } from '@wildland/core/pdf/affine';
import type { RasterImage, RasterRequest } from '@wildland/core/pdf/rasterRequest';

const JPEG_QUALITY = 0.85;

export function createCanvas(width: number, height: number): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), { width, height });
}

/** WebKit limits total canvas memory, and counts a canvas until it is resized or collected. */
export function releaseCanvas(canvas: HTMLCanvasElement): void {
  canvas.width = 0;
  canvas.height = 0;
}

/** An outline has no holes, so it covers the whole canvas if it covers the four edges. */
function isOpaque(context: CanvasRenderingContext2D): boolean {
  const { width, height } = context.canvas;
  return [
    context.getImageData(0, 0, width, 1),
    context.getImageData(0, height - 1, width, 1),
    context.getImageData(0, 0, 1, height),
    context.getImageData(width - 1, 0, 1, height),
  ].every(({ data }) => data.every((value, index) => index % 4 !== 3 || value === 255));
}

/** Cuts `image` from `pageCanvas`, as base64: a PNG if the outline crosses it, or else a JPEG. */
export function encodeImage(
  pageCanvas: HTMLCanvasElement,
  { outline, pageToCanvas }: RasterRequest,
  { leftPx, topPx, widthPx, heightPx }: RasterImage,
): string {
  const canvas = createCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Allocating a canvas of ${widthPx} × ${heightPx} pixels failed`);

  context.translate(-leftPx, -topPx);
  for (const point of outline) context.lineTo(...applyMatrix(pageToCanvas, point));
  context.clip();
  context.drawImage(pageCanvas, 0, 0);

  const type = isOpaque(context) ? 'image/jpeg' : 'image/png';
  const dataUrl = canvas.toDataURL(type, JPEG_QUALITY);
  releaseCanvas(canvas);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
