import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';
import { unzlibSync } from 'fflate';
import { compressBytes } from '../../files/compressBytes';
import { parsePng } from '../../terrain/png';
import { detectTileContentType } from '../../tiles/tileFormat';
import { runSubtask, runTask, type Task, type TaskOptions } from '../../time/task';

const PNG_COLOR_TYPES: Partial<Record<number, { colorCount: number; hasAlpha: boolean }>> = {
  0: { colorCount: 1, hasAlpha: false },
  2: { colorCount: 3, hasAlpha: false },
  4: { colorCount: 1, hasAlpha: true },
  6: { colorCount: 3, hasAlpha: true },
};

/** PNG filters each channel by itself, so both halves of a row keep its leading filter byte. */
function* splitAlpha(
  rows: Uint8Array,
  width: number,
  height: number,
  colorCount: number,
): Task<{ color: Uint8Array; alpha: Uint8Array }> {
  const color = new Uint8Array(height * (width * colorCount + 1));
  const alpha = new Uint8Array(height * (width + 1));
  let index = 0;
  let colorIndex = 0;
  let alphaIndex = 0;
  for (let row = 0; row < height; row++) {
    color[colorIndex++] = rows[index] ?? 0;
    alpha[alphaIndex++] = rows[index++] ?? 0;
    for (let column = 0; column < width; column++) {
      for (let channel = 0; channel < colorCount; channel++)
        color[colorIndex++] = rows[index++] ?? 0;
      alpha[alphaIndex++] = rows[index++] ?? 0;
    }
    yield row / height;
  }
  return { color, alpha };
}

/**
 * Embeds a PNG's filtered rows, which PDF can read, because pdf-lib's decoding is slow without a
 * JIT. Returns null for a PNG with a palette, a transparent color, interlacing or another depth.
 */
function* embedPngRows({ context }: PDFDocument, bytes: Uint8Array): Task<PDFRef | null> {
  const { width, height, bitDepth, colorType, interlace, hasTransparentColor, data } =
    parsePng(bytes);
  const format = PNG_COLOR_TYPES[colorType];
  if (!format || bitDepth !== 8 || interlace !== 0 || hasTransparentColor) return null;

  function embedStream(compressedRows: Uint8Array, colorCount: number, mask?: PDFRef): PDFRef {
    return context.register(
      context.stream(compressedRows, {
        Type: 'XObject',
        Subtype: 'Image',
        Width: width,
        Height: height,
        BitsPerComponent: 8,
        ColorSpace: colorCount === 1 ? 'DeviceGray' : 'DeviceRGB',
        Filter: 'FlateDecode',
        DecodeParms: { Predictor: 15, Colors: colorCount, Columns: width },
        SMask: mask,
      }),
    );
  }

  if (!format.hasAlpha) return embedStream(data, format.colorCount);
  const { color, alpha } = yield* runSubtask(
    splitAlpha(unzlibSync(data), width, height, format.colorCount),
    0,
    0.3,
  );
  const mask = embedStream(yield* runSubtask(compressBytes(alpha, 'zlib'), 0.3, 0.5), 1);
  return embedStream(
    yield* runSubtask(compressBytes(color, 'zlib'), 0.5, 1),
    format.colorCount,
    mask,
  );
}

/** Embeds a PNG or JPEG image. */
export async function embedImage(
  pdf: PDFDocument,
  bytes: Uint8Array,
  options: TaskOptions,
): Promise<PDFRef> {
  const isPng = detectTileContentType(bytes, 'raster') === 'image/png';
  const rowsRef = isPng && (await runTask(embedPngRows(pdf, bytes), options));
  if (rowsRef) return rowsRef;

  const image = await (isPng ? pdf.embedPng(bytes) : pdf.embedJpg(bytes));
  // Otherwise the decoded pixels of every tile stay in memory until the document is saved.
  await image.embed();
  return image.ref;
}
