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

function isOpaque({ data }: ImageData): boolean {
  for (let alphaIndex = 3; alphaIndex < data.length; alphaIndex += 4) {
    if (data[alphaIndex] !== 255) return false;
  }
  return true;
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

  const type = isOpaque(context.getImageData(0, 0, widthPx, heightPx)) ? 'image/jpeg' : 'image/png';
  const dataUrl = canvas.toDataURL(type, JPEG_QUALITY);
  releaseCanvas(canvas);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
