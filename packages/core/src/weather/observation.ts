import type { Position } from '../model/geometry';
import { computeWeather, type WeatherOutput } from './computeWeather';
import type { WeatherInput } from './weatherInput';

interface ObservationMetadata {
  id: string;
  timeMs: number;
  position: Position | null;
}

export interface Observation extends ObservationMetadata, WeatherInput, WeatherOutput {
  dryBulbF: number;
  humidityPercent: number;
}

export function formatReadings({ dryBulbF, humidityPercent }: Observation): string {
  return `${dryBulbF} °F · RH ${humidityPercent}%`;
}

/** Null if `input` does not give a humidity. */
export function createObservation(
  input: WeatherInput,
  metadata: ObservationMetadata,
): Observation | null {
  const { dryBulbF } = input;
  const { humidityPercent, ...output } = computeWeather(input);
  if (dryBulbF === null || humidityPercent === undefined) return null;
  return { ...metadata, ...input, ...output, dryBulbF, humidityPercent };
}
