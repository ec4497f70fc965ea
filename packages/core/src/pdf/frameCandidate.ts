import { createSuccess, type Result } from '../result';
import {
  applyMatrix,
  fitMatrix,
  invertMatrix,
  type AffineMatrix,
  type ControlPoint,
} from './affine';
import { getOutlineBox } from './pageGeometry';
import type { MapFrame, PagePoint } from './pdfMap';
import { createPdfFailure, type PdfMapError } from './pdfMapError';

export type GeoreferenceResult = Result<Omit<MapFrame, 'outline'>, PdfMapError>;

/** A frame that failed keeps its outline, so that an inset cannot be taken for the main map. */
export interface FrameCandidate {
  name: string | undefined;
  outline: PagePoint[];
  georeference: GeoreferenceResult;
}

/** As a fraction of the diagonal that the control points span. */
const MAX_RESIDUAL_RATIO = 0.02;

/** Fits page points to CRS points; fails when the points are degenerate or contradict each other. */
export function fitPageToCrs(controlPoints: ControlPoint[]): Result<AffineMatrix, PdfMapError> {
  const pageToCrs = fitMatrix(controlPoints);
  const crsToPage = invertMatrix(pageToCrs);
  const [left, bottom, right, top] = getOutlineBox(controlPoints.map(({ source }) => source));
  const maxResidual = MAX_RESIDUAL_RATIO * Math.hypot(right - left, top - bottom);
  const isConsistent = controlPoints.every(({ source, target }) => {
    const [x, y] = applyMatrix(crsToPage, target);
    return Math.hypot(x - source[0], y - source[1]) <= maxResidual;
  });
  return controlPoints.length > 0 && isConsistent
    ? createSuccess(pageToCrs)
    : createPdfFailure('invalid-georeference');
}
