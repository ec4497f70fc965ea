import { getCombinedBounds } from '../geo/bounds';
import { buildBoundsPolygon, WORLD_BOUNDS } from '../geo/rectangles';
import type { Bounds } from '../model/geometry';
import { sumValues } from '../sumValues';
import type { PdfMap } from './pdfMap';
import { countRasterSteps, type RasterPage } from './rasterPage';

/** A PDF map on this device. */
export interface ImportedPdf extends PdfMap {
  id: string;
  name: string;
  fileName: string;
  sizeBytes: number;
  addedAtMs: number;
  opacity: number;
  isVisible: boolean;
  /** The record stays until its files are erased, so that an interrupted deletion is resumed. */
  isDeleted: boolean;
  pages: RasterPage[];
}

export function getPdfDirectory(pdfId: string): string {
  return `pdf-maps/${pdfId}`;
}

export function getPdfSourcePath(pdfId: string): string {
  return `${getPdfDirectory(pdfId)}/source.pdf`;
}

export function getOverviewPath(pdfId: string, pageIndex: number): string {
  return `${getPdfDirectory(pdfId)}/${pageIndex}/overview`;
}

export function getTilePathTemplate(pdfId: string, pageIndex: number): string {
  return `${getPdfDirectory(pdfId)}/${pageIndex}/{z}/{x}/{y}`;
}

export function getPdfBounds({ pages }: PdfMap): Bounds {
  const frames = pages.map(({ bounds }) => ({ geometry: buildBoundsPolygon(bounds) }));
  return getCombinedBounds(frames) ?? WORLD_BOUNDS;
}

/** From 0 to 1. */
export function getRasterProgress({ pages }: ImportedPdf): number {
  const completedCount = sumValues(pages.map((page) => page.completedStepCount));
  return completedCount / sumValues(pages.map(countRasterSteps));
}

/** The page to rasterize next. Every overview comes before any tiles, and newer files come first. */
export function findPendingPage(
  pdfs: ImportedPdf[],
): { pdfId: string; page: RasterPage } | undefined {
  const entries = [...pdfs]
    .sort((a, b) => b.addedAtMs - a.addedAtMs)
    .flatMap(({ id, pages }) => pages.map((page) => ({ pdfId: id, page })));
  return (
    entries.find(({ page }) => page.completedStepCount === 0) ??
    entries.find(({ page }) => page.completedStepCount < countRasterSteps(page))
  );
}
