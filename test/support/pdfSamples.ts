import { PDFDocument, PDFName, rgb } from '@cantoo/pdf-lib';
import type { Bounds } from '@wildland/core/model/geometry';

export const SAMPLE_PDF_NAME = 'ops_arch_e_land_20250812_2105_BearCreek_ORDEF000412_0813day.pdf';
const SAMPLE_PDF_BOUNDS: Bounds = [-119.56, 37.7, -119.5, 37.75];

interface SampleOptions {
  isGeoreferenced?: boolean;
  hasCover?: boolean;
  jpegBytes?: Uint8Array;
}

/** A Letter page whose map frame is green, with the image `jpegBytes` in its northwest quarter. */
export async function buildSamplePdf({
  isGeoreferenced = true,
  hasCover = false,
  jpegBytes,
}: SampleOptions = {}) {
  const [west, south, east, north] = SAMPLE_PDF_BOUNDS;
  const pdf = await PDFDocument.create();
  if (hasCover) pdf.addPage([612, 792]).drawText('Incident Action Plan', { x: 36, y: 700 });
  const page = pdf.addPage([612, 792]);
  page.drawRectangle({ x: 36, y: 180, width: 540, height: 570, color: rgb(0, 1, 0) });
  if (jpegBytes) {
    page.drawImage(await pdf.embedJpg(jpegBytes), { x: 36, y: 465, width: 270, height: 285 });
  }
  page.drawText('Legend', { x: 36, y: 130 });
  const measure = {
    Subtype: 'GEO',
    GPTS: [south, west, north, west, north, east, south, east],
    GCS: { EPSG: 4326 },
  };
  const viewports = pdf.context.obj([{ BBox: [36, 180, 576, 750], Measure: measure }]);
  if (isGeoreferenced) page.node.set(PDFName.of('VP'), viewports);
  return pdf.save();
}
