import { createCanvas } from '@napi-rs/canvas';
import type { FigureBlock } from '@wildland/core/guide/model';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';
import type { PdfFigure } from './draftBlock';

/** 432 pixels per inch, which is the resolution of the sharpest illustration. */
const PIXELS_PER_POINT = 6;
/** Pixels lighter than this become transparent, which clears the gray paper of scanned art. */
const PAPER_PERCENTILE = 70;
const OPACITY_LEVEL_COUNT = 16;

/** Renders the figure as a mask in which ink is opaque, so that the reader can tint it. */
export async function renderFigure(pdfPage: PDFPageProxy, figure: PdfFigure): Promise<FigureBlock> {
  const [left, bottom, right, top] = figure.bbox;
  const pageHeight = pdfPage.getViewport({ scale: 1 }).height;
  const canvas = createCanvas(
    Math.floor((right - left) * PIXELS_PER_POINT),
    Math.floor((top - bottom) * PIXELS_PER_POINT),
  );
  const viewport = pdfPage.getViewport({
    scale: PIXELS_PER_POINT,
    offsetX: -left * PIXELS_PER_POINT,
    offsetY: (top - pageHeight) * PIXELS_PER_POINT,
  });
  await pdfPage.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;

  const { data: opacities, info } = await sharp(await canvas.encode('png'))
    .rotate(figure.rotationDeg)
    .removeAlpha()
    .grayscale()
    .normalize({ upper: PAPER_PERCENTILE })
    .negate()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const png = await sharp({ create: { width, height, channels: 3, background: 'black' } })
    .joinChannel(opacities, { raw: { width, height, channels: 1 } })
    .png({ colors: OPACITY_LEVEL_COUNT, dither: 0 })
    .toBuffer();

  return {
    type: 'figure',
    page: figure.page,
    description: figure.description,
    aspectRatio: width / height,
    image: { format: 'png', dataUri: `data:image/png;base64,${png.toString('base64')}` },
  };
}
