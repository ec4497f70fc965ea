import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { getDestination } from '../../geo/sphere';
import type { Position } from '../../model/geometry';
import { createPageProjection } from '../../pdf/pageProjection';
import { readPdfMap } from '../../pdf/readPdfMap';
import { systemClock } from '../../time/clock';
import { composeMap } from '../composeMap';
import type { PrintJob } from '../printJob';
import { buildPrintJob, readPrintedPage } from './printFixtures';

export const CENTER = buildPrintJob().center;
export const NORTHEAST = getDestination(CENTER, 45, 1800);
export const BLUE = [0, 0, 255];
export const WHITE = [255, 255, 255];

export function composeJob(overrides: Partial<PrintJob> = {}) {
  return composeMap(buildPrintJob(overrides), { clock: systemClock });
}

export async function readTexts(overrides?: Partial<PrintJob>) {
  return (await readPrintedPage((await composeJob(overrides)).bytes)).texts;
}

export async function readProjection(bytes: Uint8Array) {
  return createPageProjection((await readPdfMap(bytes)).value.pages[0]);
}

export async function openPage(bytes: Uint8Array) {
  return (await getDocument({ data: bytes, verbosity: 0 }).promise).getPage(1);
}

/** Returns a function that gives the printed color where the PDF's georeference puts a position. */
export async function renderJob(overrides: Partial<PrintJob>) {
  const { bytes } = await composeJob({ hasGrid: false, ...overrides });
  const { toPagePoint } = await readProjection(bytes);
  const page = await openPage(bytes);
  const viewport = page.getViewport({ scale: 1 });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  return (position: Position) => {
    const [x, y] = toPagePoint(position);
    return [
      ...canvas
        .getContext('2d')
        .getImageData(x, viewport.height - y, 1, 1)
        .data.subarray(0, 3),
    ];
  };
}
