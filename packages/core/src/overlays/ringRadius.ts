import * as v from 'valibot';
import {
  formatNumber,
  METERS_PER_CHAIN,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  type UnitSystem,
} from '../units/quantities';

export const MAX_RING_COUNT = 6;

const MIN_RADIUS_M = 3;
const MAX_RADIUS_M = 100 * METERS_PER_MILE;
const METERS_BY_UNIT = {
  mi: METERS_PER_MILE,
  ch: METERS_PER_CHAIN,
  ft: METERS_PER_FOOT,
  km: 1000,
  m: 1,
};

const unitSchema = v.picklist(['mi', 'ch', 'ft', 'km', 'm']);

/** Kept in the unit in which it was entered, so that its label reads as typed. */
export const ringRadiusSchema = v.object({ amount: v.number(), unit: unitSchema });

export type RingRadius = v.InferOutput<typeof ringRadiusSchema>;

export const RADIUS_UNITS = {
  us: ['mi', 'ch', 'ft'],
  metric: ['km', 'm'],
} as const satisfies Record<UnitSystem, RingRadius['unit'][]>;

export function getRadiusM({ amount, unit }: RingRadius): number {
  return amount * METERS_BY_UNIT[unit];
}

export function formatRadius({ amount, unit }: RingRadius): string {
  return `${formatNumber(amount, 3)} ${unit}`;
}

export function getDefaultRadii(unitSystem: UnitSystem): RingRadius[] {
  const [unit] = RADIUS_UNITS[unitSystem];
  return (unitSystem === 'us' ? [0.25, 0.5, 1] : [0.5, 1, 2]).map((amount) => ({ amount, unit }));
}

/** Smallest first. `radius` replaces a ring of the same size. */
export function addRadius(radii: RingRadius[], radius: RingRadius): RingRadius[] {
  const otherRadii = radii.filter(
    (other) => Math.abs(getRadiusM(other) - getRadiusM(radius)) > 0.1,
  );
  return [...otherRadii, radius].sort((a, b) => getRadiusM(a) - getRadiusM(b));
}

/** A comma groups thousands in "1,500", and is the decimal mark of a French keypad in "1,5". */
function parseAmount(text: string): number {
  const hasThousands = /^[1-9]\d{0,2}(,\d{3})+$/.test(text);
  return Number(hasThousands ? text.replaceAll(',', '') : text.replace(',', '.'));
}

export const radiusFormSchema = v.pipe(
  v.object({ amount: v.pipe(v.string(), v.trim(), v.transform(parseAmount)), unit: unitSchema }),
  v.forward(
    v.check(
      (radius) => getRadiusM(radius) >= MIN_RADIUS_M && getRadiusM(radius) <= MAX_RADIUS_M,
      'Enter a distance from 10 ft (3 m) to 100 mi (160 km).',
    ),
    ['amount'],
  ),
);
