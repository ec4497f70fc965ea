import type { UnitSystem } from '../units/quantities';

/** Every fifth contour is an index contour, drawn heavier and labeled. */
export const CONTOURS_PER_INDEX_CONTOUR = 5;

export const CONTOUR_SOURCE_LAYER = 'contours';

/** The contour interval at the map's `zoom`, in feet for US units and otherwise in meters. */
export function getContourInterval(zoom: number, unitSystem: UnitSystem): number {
  const isUs = unitSystem === 'us';
  if (zoom >= 14) return isUs ? 40 : 10;
  if (zoom >= 13) return isUs ? 80 : 20;
  if (zoom >= 12) return isUs ? 200 : 50;
  if (zoom >= 11) return isUs ? 400 : 100;
  return isUs ? 1000 : 200;
}
