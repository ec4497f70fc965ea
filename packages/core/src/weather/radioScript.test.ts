import { expect, test } from 'vitest';
import { buildObservation } from '../testing/weatherFactories';
import { buildRadioScript } from './radioScript';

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

test('the radio script reports 0 mph as calm, without a direction', () => {
  expect(buildRadioScript(buildObservation({ windMph: 0 }))).toContain('Wind calm.');
});
