import { PDFDocument, PDFString, type PDFObject } from '@cantoo/pdf-lib';
import { assert } from 'vitest';
import { getDistanceM } from '../../geo/sphere';
import type { Position } from '../../model/geometry';
import { createPageProjection } from '../pageProjection';
import type { PagePoint, PdfMapPage } from '../pdfMap';
import type { PdfMapErrorKind } from '../pdfMapError';
import { readPdfMap } from '../readPdfMap';

/** A JavaScript string becomes a PDF name. */
type Value = number | string | PDFObject | undefined | Value[] | Dictionary;

export interface Dictionary {
  [key: string]: Value;
}

export const WGS84_WKT =
  'GEOGCS["WGS 84",DATUM["WGS_1984",SPHEROID["WGS 84",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]]';

/** By default, the viewport covers the one-degree square northeast of 39° N, 121° W. */
export function createViewport(measure: Dictionary = {}, box = [100, 100, 500, 700]): Dictionary {
  return {
    BBox: box,
    Measure: {
      Subtype: 'GEO',
      LPTS: [0, 0, 0, 1, 1, 1, 1, 0],
      GPTS: [39, -121, 40, -121, 40, -120, 39, -120],
      GCS: { EPSG: 4326 },
      ...measure,
    },
  };
}

/** Each element of `pages` holds the entries to add to one Letter page. */
export async function createPdf(pages: Dictionary[], userPassword?: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const entries of pages) {
    const { node } = pdf.addPage([612, 792]);
    for (const [key, value] of pdf.context.obj(entries).entries()) {
      node.set(key, pdf.context.register(value));
    }
  }
  if (userPassword !== undefined) pdf.encrypt({ userPassword, ownerPassword: 'owner' });
  return pdf.save();
}

export async function readSinglePage(entries: Dictionary): Promise<PdfMapPage> {
  const result = await readPdfMap(await createPdf([entries]));
  assert(result.ok && result.value.pages[0], JSON.stringify(result));
  return result.value.pages[0];
}

export async function readErrorKind(bytes: Uint8Array): Promise<PdfMapErrorKind | null> {
  const result = await readPdfMap(bytes);
  return result.ok ? null : result.error.kind;
}

export function getPlacementErrorM(page: PdfMapPage, point: PagePoint, expected: Position): number {
  return getDistanceM(createPageProjection(page).toPosition(point), expected);
}

export function createStrings(values: number[]): PDFString[] {
  return values.map((value) => PDFString.of(value.toExponential()));
}
