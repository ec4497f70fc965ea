import type { HeatDetection } from '@wildland/core/liveFire/liveFireItems';
import { HOUR_MS } from '@wildland/core/time/durations';
import { buildGeoJsonSource, type GeoJsonSource, type MapScene } from '../map/scene/mapScene';

const SOURCE = 'heat-detections';

const AGE_CLASSES = [
  { label: 'Under 6 h', dayColor: '#E8290B', nightColor: '#FF0000', minAgeMs: 0 },
  { label: '6–24 h', dayColor: '#F98E1B', nightColor: '#B00000', minAgeMs: 6 * HOUR_MS },
  { label: 'Older', dayColor: '#F7DC6F', nightColor: '#700000', minAgeMs: 24 * HOUR_MS },
] as const;

export function getHeatLegend(isNightRed: boolean): { label: string; color: string }[] {
  return AGE_CLASSES.map(({ label, dayColor, nightColor }) => ({
    label,
    color: isNightRed ? nightColor : dayColor,
  }));
}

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

export function buildHeatScene(
  source: GeoJsonSource,
  nowMs: number,
  isNightRed: boolean,
): MapScene {
  const [newest, recent, oldest] = AGE_CLASSES;
  const colorName = isNightRed ? 'nightColor' : 'dayColor';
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
            newest[colorName],
            recent.minAgeMs,
            recent[colorName],
            oldest.minAgeMs,
            oldest[colorName],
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
