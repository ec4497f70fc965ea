import { expect, test } from 'vitest';
import { buildObservation, buildWeatherInput } from '../testing/weatherFactories';
import { HOUR_MS } from '../time/durations';
import { createObservation } from './observation';
import { buildRadioScript } from './radioScript';
import { findPreviousObservation } from './trend';
import { writeObservationCsv } from './writeObservationCsv';

test('an observation keeps its input with the figures computed from it', () => {
  const { id, timeMs, position } = buildObservation();
  expect(createObservation(buildWeatherInput(), { id, timeMs, position })).toEqual(
    buildObservation(),
  );
});

test('the radio script gives the changes since the previous observation', () => {
  const previous = buildObservation({ dryBulbF: 82, humidityPercent: 21 });
  expect(buildRadioScript(buildObservation(), previous)).toEqual([
    'Weather at 1432.',
    'Dry bulb 85, up 3.',
    'RH 17%, down 4.',
    'Wind 8 mph from the southwest.',
    'Fine dead fuel moisture 3%.',
    'Probability of ignition 90%, unshaded.',
  ]);
});

test('the radio script omits a wind that was not measured', () => {
  const observation = buildObservation({ windMph: null, windDirection: null });
  expect(buildRadioScript(observation).join()).not.toContain('Wind');
});

test('the radio script says when fuel is too dry for the ignition table', () => {
  const observation = buildObservation({
    ignitionPercent: undefined,
    problem: 'moistureBelowIgnitionTable',
  });
  expect(buildRadioScript(observation).at(-1)).toBe('Fuel is drier than the ignition table goes.');
});

test('an observation from more than 3 hours earlier is not compared', () => {
  expect(findPreviousObservation([buildObservation({ timeMs: 0 })], 4 * HOUR_MS)).toBeUndefined();
});

test('the CSV keeps negative numbers numeric and leaves unknown cells empty', () => {
  const csv = writeObservationCsv([buildObservation({ dewPointF: -4, windMph: null })]);
  expect(csv).toContain(',85,56,17,-4,,SW,3,90,6940,S,40,unshaded,L,8,14,37.7369,-119.5145\r\n');
});
