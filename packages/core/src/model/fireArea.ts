import { getAreaM2 } from '../geo/measurements';
import type { NewFeature } from './feature';

const PERIMETER_SYMBOL_CODE = 'wildfire-daily-fire-perimeter';

/** The area of the largest fire perimeter, since each day's contains the last; null with none. */
export function getFireAreaM2(features: NewFeature[]): number | null {
  const perimeters = features.filter(({ symbolCode }) => symbolCode === PERIMETER_SYMBOL_CODE);
  if (perimeters.length === 0) return null;
  return perimeters.reduce((maxM2, { geometry }) => Math.max(maxM2, getAreaM2(geometry)), 0);
}
