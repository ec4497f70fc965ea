import { createCrsConverter } from '../geo/crs';
import type { Position } from '../model/geometry';
import { applyMatrix, invertMatrix } from './affine';
import type { MapFrame, PagePoint } from './pdfMap';

interface PageProjection {
  toPosition: (point: PagePoint) => Position;
  /** Returns non-finite values for a position outside the domain of the map's projection. */
  toPagePoint: (position: Position) => PagePoint;
}

/** Parses the frame's CRS, so create one per page and reuse it. */
export function createPageProjection(frame: Pick<MapFrame, 'crs' | 'pageToCrs'>): PageProjection {
  const { toWgs84, fromWgs84 } = createCrsConverter(frame.crs);
  const crsToPage = invertMatrix(frame.pageToCrs);
  return {
    toPosition: (point) => toWgs84(applyMatrix(frame.pageToCrs, point)),
    toPagePoint: (position) => applyMatrix(crsToPage, fromWgs84(position)),
  };
}
