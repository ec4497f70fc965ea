import * as v from 'valibot';
import { METERS_PER_FOOT } from '../units/quantities';

/** IRPG p. 6. */
const FLAME_HEIGHT_MULTIPLIER = 4;
/** Butler's rule. */
const VEGETATION_HEIGHT_MULTIPLIER = 8;

const WIND_CLASSES = ['light', 'moderate', 'high'] as const;
const BURNING_CONDITIONS = ['low', 'moderate', 'extreme'] as const;
/** Divided at slopes of 7.5%, 22.5% and 41%. */
export const STEEPNESS_CLASSES = ['flat', 'low', 'moderate', 'steep'] as const;

/** Campbell, Dennison, Thompson and Butler 2022, with one column for each steepness class. */
const SLOPE_WIND_FACTORS = {
  light: { low: [0.8, 1, 1, 2], moderate: [1, 1, 1.5, 2], extreme: [1, 1.5, 1.5, 3] },
  moderate: { low: [1.5, 2, 3, 4], moderate: [2, 2, 4, 6], extreme: [2, 2.5, 5, 6] },
  high: { low: [2.5, 3, 4, 6], moderate: [3, 3, 5, 7], extreme: [3, 4, 5, 10] },
};

export const separationInputSchema = v.partial(
  v.object({
    flameHeightFt: v.nullable(v.number()),
    vegetationHeightFt: v.nullable(v.number()),
    wind: v.picklist(WIND_CLASSES),
    steepness: v.picklist(STEEPNESS_CLASSES),
    burningCondition: v.picklist(BURNING_CONDITIONS),
  }),
);

export type SeparationInput = v.InferOutput<typeof separationInputSchema>;

/** Distances from a firefighter to the flames. */
export interface Separation {
  guideFt: number;
  /** At least `guideFt`; null until all of its input is known. */
  researchFt: number | null;
}

function findResearchSeparationFt(input: SeparationInput): number | null {
  const { vegetationHeightFt, wind, steepness, burningCondition } = input;
  if (!vegetationHeightFt || !wind || !steepness || !burningCondition) return null;
  const factor = SLOPE_WIND_FACTORS[wind][burningCondition][STEEPNESS_CLASSES.indexOf(steepness)];
  return factor ? Math.ceil(VEGETATION_HEIGHT_MULTIPLIER * vegetationHeightFt * factor) : null;
}

/** Null without a flame height. */
export function computeSeparation(input: SeparationInput): Separation | null {
  if (!input.flameHeightFt) return null;
  const guideFt = FLAME_HEIGHT_MULTIPLIER * input.flameHeightFt;
  const researchFt = findResearchSeparationFt(input);
  return { guideFt, researchFt: researchFt === null ? null : Math.max(guideFt, researchFt) };
}

export function getLargestSeparationFt({ guideFt, researchFt }: Separation): number {
  return researchFt ?? guideFt;
}

export function getCircleAreaM2(radiusFt: number): number {
  return Math.PI * (radiusFt * METERS_PER_FOOT) ** 2;
}
