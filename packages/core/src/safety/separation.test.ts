import { expect, test } from 'vitest';
import { SQUARE_METERS_PER_ACRE } from '../units/quantities';
import { computeSeparation, getCircleAreaM2 } from './separation';

const CONDITIONS = {
  wind: 'moderate',
  steepness: 'moderate',
  burningCondition: 'extreme',
} as const;

/** IRPG p. 6. */
const GUIDE_TABLE = [
  { flameHeightFt: 10, guideFt: 40, acres: 0.1 },
  { flameHeightFt: 20, guideFt: 80, acres: 0.5 },
  { flameHeightFt: 50, guideFt: 200, acres: 3 },
  { flameHeightFt: 100, guideFt: 400, acres: 12 },
  { flameHeightFt: 200, guideFt: 800, acres: 46 },
];

test.each(GUIDE_TABLE)(
  '$flameHeightFt ft flames need $guideFt ft',
  ({ flameHeightFt, guideFt }) => {
    expect(computeSeparation({ flameHeightFt })).toEqual({ guideFt, researchFt: null });
  },
);

test.each(GUIDE_TABLE)('a radius of $guideFt ft encloses $acres acres', ({ guideFt, acres }) => {
  expect(getCircleAreaM2(guideFt) / SQUARE_METERS_PER_ACRE).toBeCloseTo(acres, acres < 1 ? 1 : 0);
});

test('the research distance is 8 times the vegetation height times the factor', () => {
  const input = { ...CONDITIONS, flameHeightFt: 20, vegetationHeightFt: 6 };
  expect(computeSeparation(input)?.researchFt).toBe(240);
});

test('the research distance is never less than the guide’s', () => {
  const input = { ...CONDITIONS, flameHeightFt: 100, vegetationHeightFt: 1 };
  expect(computeSeparation(input)?.researchFt).toBe(400);
});

test('there is no research distance without a flame height to bound it', () => {
  expect(computeSeparation({ ...CONDITIONS, vegetationHeightFt: 6 })).toBeNull();
});
