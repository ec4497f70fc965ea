import type { Geometry } from '@wildland/core/model/geometry';
import { useMemo } from 'react';
import { useMapColors } from '../map/MapCaption';
import { buildGeoJsonSource, type MapScene } from '../map/scene/mapScene';
import { useMapScene } from '../map/useMap';

/** Draws a line in the puck's color, with a casing. `geometry` must be memoized. */
export function useOwnLineScene(
  source: string,
  geometry: Geometry | null,
  style: 'solid' | 'dashed',
): void {
  const { ownLocation, surface } = useMapColors();
  const scene = useMemo((): MapScene | null => {
    if (!geometry) return null;
    const layout = { 'line-join': 'round' } as const;
    const dashes = style === 'dashed' && { 'line-dasharray': [2, 1.2] };
    return {
      sources: { [source]: buildGeoJsonSource([{ geometry }]) },
      layers: [
        {
          id: `${source}-casing`,
          type: 'line',
          source,
          layout,
          paint: { 'line-color': surface, 'line-width': 7 },
        },
        {
          id: `${source}-line`,
          type: 'line',
          source,
          layout,
          paint: { 'line-color': ownLocation, 'line-width': 4, ...dashes },
        },
      ],
    };
  }, [source, geometry, style, ownLocation, surface]);
  useMapScene('draft', scene);
}
