export const UNIT_SYSTEMS = ['us', 'metric'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_CHAIN = 66 * METERS_PER_FOOT;
export const METERS_PER_MILE = 80 * METERS_PER_CHAIN;
export const SQUARE_METERS_PER_ACRE = 10 * METERS_PER_CHAIN ** 2;
const SQUARE_METERS_PER_HECTARE = 10_000;

/** A formatted number and its unit, kept apart because the interface styles them differently. */
export interface Quantity {
  value: string;
  unit: string;
}

/** Formats with thousands separators and without trailing zeros. */
export function formatNumber(value: number, maxFractionDigits = 0): string {
  const [integerPart = '', fractionPart] = String(Number(value.toFixed(maxFractionDigits))).split(
    '.',
  );
  const groupedDigits = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionPart ? `${groupedDigits}.${fractionPart}` : groupedDigits;
}

/** Formats a count with its noun: "1 member", "1,200 features". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

function buildRoundedQuantity(value: number, unit: string): Quantity {
  if (value >= 100) return { value: formatNumber(value), unit };
  return { value: formatNumber(value, value >= 1 ? 1 : 2), unit };
}

/** Whole feet or meters, for elevation, accuracy and short distances. */
export function getShortDistanceQuantity(distanceM: number, unitSystem: UnitSystem): Quantity {
  return unitSystem === 'us'
    ? { value: formatNumber(distanceM / METERS_PER_FOOT), unit: 'ft' }
    : { value: formatNumber(distanceM), unit: 'm' };
}

/** Feet below half a mile, then miles; or meters below a kilometer, then kilometers. */
export function getDistanceQuantity(distanceM: number, unitSystem: UnitSystem): Quantity {
  if (unitSystem === 'us' && distanceM >= METERS_PER_MILE / 2) {
    return buildRoundedQuantity(distanceM / METERS_PER_MILE, 'mi');
  }
  if (unitSystem === 'metric' && distanceM >= 1000) {
    return buildRoundedQuantity(distanceM / 1000, 'km');
  }
  return getShortDistanceQuantity(distanceM, unitSystem);
}

export function getChainsQuantity(distanceM: number): Quantity {
  return buildRoundedQuantity(distanceM / METERS_PER_CHAIN, 'ch');
}

export function getAreaQuantity(areaM2: number, unitSystem: UnitSystem): Quantity {
  return unitSystem === 'us'
    ? buildRoundedQuantity(areaM2 / SQUARE_METERS_PER_ACRE, 'ac')
    : buildRoundedQuantity(areaM2 / SQUARE_METERS_PER_HECTARE, 'ha');
}
