import type { HeatDetection } from '@wildland/core/liveFire/liveFireItems';
import { HOUR_MS } from '@wildland/core/time/durations';
import { buildGeoJsonSource, type GeoJsonSource, type MapScene } from '../map/scene/mapScene';

const SOURCE = 'heat-detections';

export const HEAT_AGE_CLASSES = [
  { label: 'Under 6 h', color: '#E8290B', maxAgeMs: 6 * HOUR_MS },
  { label: '6–24 h', color: '#F98E1B', maxAgeMs: 24 * HOUR_MS },
  { label: 'Older', color: '#F7DC6F' },
] as const;

/** Oldest first, so that the newest detections are drawn on top. */
export function buildHeatSource(detections: HeatDetection[]): GeoJsonSource {
  return buildGeoJsonSource(
    [...detections]
      .sort((a, b) => a.detectedAt - b.detectedAt)
      .map(({ position, detectedAt }) => ({
        geometry: { type: 'Point', coordinates: position },
        properties: { detectedAt },
      })),
  );
}

export function buildHeatScene(source: GeoJsonSource, nowMs: number): MapScene {
  const [newest, recent, oldest] = HEAT_AGE_CLASSES;
  return {
    sources: { [SOURCE]: source },
    layers: [
      {
        id: SOURCE,
        type: 'circle',
        source: SOURCE,
        paint: {
          'circle-color': [
            'step',
            ['-', nowMs, ['get', 'detectedAt']],
            newest.color,
            newest.maxAgeMs,
            recent.color,
            recent.maxAgeMs,
            oldest.color,
          ],
          'circle-radius': ['interpolate', ['exponential', 2], ['zoom'], 8, 3, 14, 16],
          'circle-opacity': 0.7,
          // A soft edge, because a detection is a 375 m pixel and must not look like a mapped spot fire.
          'circle-blur': 0.35,
        },
      },
    ],
  };
}
