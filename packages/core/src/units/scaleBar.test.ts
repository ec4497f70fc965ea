import { expect, test } from 'vitest';
import { getScaleBarDistanceM } from './scaleBar';

test.each([
  [900, 'metric', 500],
  [900, 'us', 804.672],
  [100, 'us', 60.96],
] as const)('a bar of at most %d m in %s units spans %d m', (maxM, unitSystem, expectedM) => {
  expect(getScaleBarDistanceM(maxM, unitSystem)).toBeCloseTo(expectedM);
});
