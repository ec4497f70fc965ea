import type {
  HeatDetection,
  OfficialFire,
  WeatherAlert,
} from '@wildland/core/liveFire/liveFireItems';
import type { Bounds, Position } from '@wildland/core/model/geometry';

/** Each function rejects on any failure, so an empty array means that the provider reports nothing. */
export interface LiveFireUpstream {
  fetchFires: (bounds: Bounds) => Promise<OfficialFire[]>;
  fetchHeatDetections: (bounds: Bounds) => Promise<HeatDetection[]>;
  fetchWeatherAlerts: (position: Position) => Promise<WeatherAlert[]>;
}
