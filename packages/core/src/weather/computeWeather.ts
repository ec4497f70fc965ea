import { computeHumidity, findPressureInHg } from './humidity';
import { IGNITION_MOISTURE_PERCENTS } from './ignitionTable';
import {
  findIgnitionPercent,
  findMoistureCorrectionPercent,
  findReferenceMoisturePercent,
  type FuelSite,
} from './tableLookups';
import type { WeatherInput } from './weatherInput';

export type WeatherProblem =
  | 'missingReadings'
  | 'missingElevation'
  | 'missingTerrain'
  | 'elevationAboveTable'
  | 'wetBulbAboveDryBulb'
  | 'wetBulbTooLow'
  | 'temperatureBelowMoistureTable'
  | 'temperatureBelowIgnitionTable'
  | 'moistureBelowIgnitionTable'
  | 'moistureAboveIgnitionTable';

/** Each figure depends on the one before it. `problem` says why the rest are absent. */
export interface WeatherOutput {
  humidityPercent?: number;
  dewPointF?: number;
  fuelMoisturePercent?: number;
  ignitionPercent?: number;
  problem?: WeatherProblem;
}

function getIgnitionProblem(fuelMoisturePercent: number): WeatherProblem {
  if (IGNITION_MOISTURE_PERCENTS.includes(fuelMoisturePercent)) {
    return 'temperatureBelowIgnitionTable';
  }
  return fuelMoisturePercent < Math.min(...IGNITION_MOISTURE_PERCENTS)
    ? 'moistureBelowIgnitionTable'
    : 'moistureAboveIgnitionTable';
}

function computeFuelFigures(
  dryBulbF: number,
  humidityPercent: number,
  site: FuelSite,
): WeatherOutput {
  const referencePercent = findReferenceMoisturePercent(dryBulbF, humidityPercent);
  if (referencePercent === undefined) return { problem: 'temperatureBelowMoistureTable' };
  const correctionPercent = findMoistureCorrectionPercent(site);
  if (correctionPercent === undefined) return { problem: 'missingTerrain' };

  const fuelMoisturePercent = referencePercent + correctionPercent;
  const ignitionPercent = findIgnitionPercent(dryBulbF, fuelMoisturePercent, site.shading);
  return ignitionPercent === undefined
    ? { fuelMoisturePercent, problem: getIgnitionProblem(fuelMoisturePercent) }
    : { fuelMoisturePercent, ignitionPercent };
}

/** Computes every figure that `input` and the tables allow, and extrapolates none. */
export function computeWeather(input: WeatherInput): WeatherOutput {
  const { dryBulbF, wetBulbF, elevationFt } = input;
  if (dryBulbF === null || wetBulbF === null) return { problem: 'missingReadings' };
  if (elevationFt === null) return { problem: 'missingElevation' };
  const pressureInHg = findPressureInHg(elevationFt, input.isAlaska);
  if (pressureInHg === undefined) return { problem: 'elevationAboveTable' };

  const humidity = computeHumidity({ dryBulbF, wetBulbF, pressureInHg });
  if (!humidity.ok) return { problem: humidity.error };
  return {
    ...humidity.value,
    ...computeFuelFigures(dryBulbF, humidity.value.humidityPercent, input),
  };
}
