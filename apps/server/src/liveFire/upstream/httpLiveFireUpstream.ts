import type { Config } from '../../config';
import { fetchHeatDetections } from './firms';
import type { LiveFireUpstream } from './LiveFireUpstream';
import { fetchFires } from './nifc';
import { fetchWeatherAlerts } from './nws';

export function createHttpLiveFireUpstream(config: Config): LiveFireUpstream {
  return {
    fetchFires: (bounds) => fetchFires(config, bounds),
    fetchHeatDetections: (bounds) => fetchHeatDetections(config, bounds),
    fetchWeatherAlerts: (position) => fetchWeatherAlerts(config, position),
  };
}
