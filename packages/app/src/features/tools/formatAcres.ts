import { getAreaQuantity } from '@wildland/core/units/quantities';

/** Spells out the unit, for text that is read over the radio. */
export function formatAcres(areaM2: number): string {
  const { value } = getAreaQuantity(areaM2, 'us');
  return `${value} ${value === '1' ? 'acre' : 'acres'}`;
}
