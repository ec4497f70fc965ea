import { getOutlineBox } from './pageGeometry';
import { createPageProjection } from './pageProjection';
import type { PdfMap, PdfMapPage } from './pdfMap';

const GRID_SIZE = 9;

interface GridPoint {
  pageX: number;
  pageY: number;
  lon: number;
  lat: number;
}

interface PdfMapReport {
  pages: { pageIndex: number; crs: string; grid: GridPoint[] }[];
}

/** Returns what `inspect:import` prints for a PDF. */
export function inspectPdfMap({ pages }: PdfMap): PdfMapReport {
  return {
    pages: pages.map((page) => ({
      pageIndex: page.pageIndex,
      crs: page.crs.name,
      grid: sampleGrid(page),
    })),
  };
}

/** Samples the map frame row by row, from its bottom left corner to its top right. */
function sampleGrid(page: PdfMapPage): GridPoint[] {
  const { toPosition } = createPageProjection(page);
  const [left, bottom, right, top] = getOutlineBox(page.outline);
  const fractions = Array.from({ length: GRID_SIZE }, (_, index) => index / (GRID_SIZE - 1));
  return fractions.flatMap((yFraction) =>
    fractions.map((xFraction) => {
      const pageX = left + (right - left) * xFraction;
      const pageY = bottom + (top - bottom) * yFraction;
      const [lon, lat] = toPosition([pageX, pageY]);
      return { pageX, pageY, lon, lat };
    }),
  );
}
