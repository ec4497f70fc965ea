import { expect, test } from 'vitest';
import { SQUARE_METERS_PER_ACRE } from '../units/quantities';
import { computeSeparation, getCircleAreaM2 } from './separation';

const CONDITIONS = {
  wind: 'moderate',
  steepness: 'moderate',
  burningCondition: 'extreme',
} as const;

test.each([
  [10, 40, 0.1],
  [20, 80, 0.5],
  [50, 200, 3],
  [100, 400, 12],
  [200, 800, 46],
])(
  '%d ft flames need %d ft and %d acres, as on IRPG p. 6',
  (flameHeightFt, expectedFt, expectedAcres) => {
    const acres = getCircleAreaM2(expectedFt) / SQUARE_METERS_PER_ACRE;
    expect(computeSeparation({ flameHeightFt })).toEqual({ guideFt: expectedFt, researchFt: null });
    expect(acres).toBeCloseTo(expectedAcres, expectedAcres < 1 ? 1 : 0);
  },
);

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
