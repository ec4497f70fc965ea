import { expect, test } from 'vitest';
import { buildObservation, buildWeatherInput } from '../testing/weatherFactories';
import { createObservation } from './observation';

test('an observation keeps its input with the figures computed from it', () => {
  const { id, timeMs, position } = buildObservation();
  expect(createObservation(buildWeatherInput(), { id, timeMs, position })).toEqual(
    buildObservation(),
  );
});
