import type { ElevationProfile } from '@wildland/core/terrain/elevationProfile';
import { expect, test } from 'vitest';
import { layOutProfile } from './profileLayout';

/** Samples 100 m apart, with the last step as the steepest. */
function buildProfile(elevationsM: number[]): ElevationProfile {
  const samples = elevationsM.map((elevationM, index) => ({ distanceM: index * 100, elevationM }));
  const steps = samples
    .slice(1)
    .map((to, index) => ({ from: samples[index], to, gradePercent: 0 }));
  const steepestStep = steps[steps.length - 1];
  return { steps, start: samples[0], end: steepestStep.to, climbM: 0, descentM: 0, steepestStep };
}

test('stretches the relief over the chart', () => {
  const { linePath } = layOutProfile(buildProfile([2000, 2025, 2100]), 200);

  expect(linePath).toBe('M0.0 78.0L100.0 65.0L200.0 26.0');
});

test('draws nearly level ground nearly level', () => {
  const { linePath } = layOutProfile(buildProfile([2000, 2003]), 200);

  expect(linePath).toBe('M0.0 78.0L200.0 72.8');
});

test('marks only the steepest step', () => {
  const layout = layOutProfile(buildProfile([2000, 2025, 2100]), 200);

  expect(layout).toMatchObject({ steepestPath: 'M100.0 65.0L200.0 26.0', steepestFraction: 0.75 });
});
