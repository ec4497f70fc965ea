import { getDistanceM } from '@wildland/core/geo/sphere';
import { createPageProjection } from '@wildland/core/pdf/pageProjection';
import type { PdfMap } from '@wildland/core/pdf/pdfMap';

const DEFAULT_TOLERANCE_M = 5;

export interface ExpectedPdfMap {
  pageCount: number;
  pageNumber: number;
  rotation: number;
  controlPoints: { pageX: number; pageY: number; lon: number; lat: number }[];
  toleranceM?: number;
}

/** Returns a description of each difference. */
export function comparePdfMap({ pageLayouts, pages }: PdfMap, expected: ExpectedPdfMap): string[] {
  const page = pages.find(({ pageIndex }) => pageIndex === expected.pageNumber - 1);
  if (!page) return [`page ${expected.pageNumber} has no georeference`];
  const pageCount = pageLayouts.length;
  if (pageCount !== expected.pageCount) return [`pageCount is ${pageCount}`];
  if (page.rotationDeg !== expected.rotation) return [`rotationDeg is ${page.rotationDeg}`];

  const { toPosition } = createPageProjection(page);
  return expected.controlPoints
    .map(({ pageX, pageY, lon, lat }) => getDistanceM(toPosition([pageX, pageY]), [lon, lat]))
    .filter((errorM) => !(errorM <= (expected.toleranceM ?? DEFAULT_TOLERANCE_M)))
    .map((errorM) => `a control point is ${errorM.toFixed(1)} m off`);
}
