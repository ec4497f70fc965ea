import { lightFormat } from 'date-fns/lightFormat';
import { getCompassPointName } from '../location/compassPointNames';
import type { Observation } from './observation';

function formatChange(value: number, previousValue: number | undefined): string {
  if (previousValue === undefined) return '';
  if (value === previousValue) return ', no change';
  return `, ${value > previousValue ? 'up' : 'down'} ${Math.abs(value - previousValue)}`;
}

function formatWind({ windMph, windDirection }: Observation): string | false {
  if (windMph === 0) return 'Wind calm.';
  const speed = windMph === null ? '' : ` ${windMph} mph`;
  const direction =
    windDirection === null ? '' : ` from the ${getCompassPointName(windDirection).toLowerCase()}`;
  return speed + direction !== '' && `Wind${speed}${direction}.`;
}

/** The sentences to read over the radio, with the changes since `previous`. */
export function buildRadioScript(observation: Observation, previous?: Observation): string[] {
  const { timeMs, dryBulbF, humidityPercent, fuelMoisturePercent, ignitionPercent } = observation;
  return [
    `Weather at ${lightFormat(timeMs, 'HHmm')}.`,
    `Dry bulb ${dryBulbF}${formatChange(dryBulbF, previous?.dryBulbF)}.`,
    `RH ${humidityPercent}%${formatChange(humidityPercent, previous?.humidityPercent)}.`,
    formatWind(observation),
    fuelMoisturePercent !== undefined && `Fine dead fuel moisture ${fuelMoisturePercent}%.`,
    ignitionPercent !== undefined &&
      `Probability of ignition ${ignitionPercent}%, ${observation.shading}.`,
    observation.problem === 'moistureBelowIgnitionTable' &&
      'Fuel is drier than the ignition table goes.',
  ].filter((sentence) => sentence !== false);
}
