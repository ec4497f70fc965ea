import type { UnitSystem } from '../units/quantities';

/** Every fifth contour is an index contour, drawn heavier and labeled. */
export const CONTOURS_PER_INDEX_CONTOUR = 5;

/** The contour interval of tiles at `tileZoom`, in feet for US units and otherwise in meters. */
export function getContourInterval(tileZoom: number, unitSystem: UnitSystem): number {
  const isUs = unitSystem === 'us';
  if (tileZoom >= 15) return isUs ? 40 : 10;
  if (tileZoom === 14) return isUs ? 80 : 20;
  if (tileZoom === 13) return isUs ? 200 : 50;
  if (tileZoom === 12) return isUs ? 400 : 100;
  return isUs ? 1000 : 200;
}
