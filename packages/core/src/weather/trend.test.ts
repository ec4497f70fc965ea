import { expect, test } from 'vitest';
import { buildObservation } from '../testing/weatherFactories';
import { HOUR_MS } from '../time/durations';
import { findPreviousObservation } from './trend';

test('an observation is compared with the newest one before it', () => {
  const observations = [3, 2, 1, 0].map((hour) => buildObservation({ timeMs: hour * HOUR_MS }));
  expect(findPreviousObservation(observations, 2 * HOUR_MS)?.timeMs).toBe(HOUR_MS);
});

test('an observation from more than 3 hours earlier is not compared', () => {
  expect(findPreviousObservation([buildObservation({ timeMs: 0 })], 4 * HOUR_MS)).toBeUndefined();
});
