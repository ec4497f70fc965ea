import type { Observation } from '../weather/observation';
import type { WeatherInput } from '../weather/weatherInput';

export function buildWeatherInput(overrides: Partial<WeatherInput> = {}): WeatherInput {
  return {
    dryBulbF: 85,
    wetBulbF: 56,
    windMph: 8,
    windDirection: 'SW',
    elevationFt: 6940,
    isAlaska: false,
    aspect: 'S',
    slopePercent: 40,
    shading: 'unshaded',
    relativeElevation: 'L',
    month: 8,
    hour: 14,
    ...overrides,
  };
}

export function buildObservation(overrides: Partial<Observation> = {}): Observation {
  return {
    ...buildWeatherInput(),
    id: 'observation',
    timeMs: new Date(2026, 7, 15, 14, 32).getTime(),
    position: [-119.5145, 37.7369],
    dryBulbF: 85,
    humidityPercent: 17,
    dewPointF: 35,
    fuelMoisturePercent: 3,
    ignitionPercent: 90,
    ...overrides,
  };
}
