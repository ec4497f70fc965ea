import type { Position } from '@wildland/core/model/geometry';
import { useMemo } from 'react';
import { useColors } from '../../ui/useTheme';
import { buildGeoJsonSource, type MapScene } from '../map/scene/mapScene';
import { useMapScene } from '../map/useMap';

const SOURCE_ID = 'position-marker';

/** Draws a target on the main map at `position`. */
export function usePositionMarker(position: Position): void {
  const { accent, onAccent } = useColors();
  const scene = useMemo(
    (): MapScene => ({
      sources: {
        [SOURCE_ID]: buildGeoJsonSource([{ geometry: { type: 'Point', coordinates: position } }]),
      },
      layers: [
        {
          id: `${SOURCE_ID}-disc`,
          type: 'circle',
          source: SOURCE_ID,
          paint: {
            'circle-color': accent,
            'circle-radius': 11,
            'circle-stroke-color': onAccent,
            'circle-stroke-width': 2.5,
          },
        },
        {
          id: `${SOURCE_ID}-dot`,
          type: 'circle',
          source: SOURCE_ID,
          paint: { 'circle-color': onAccent, 'circle-radius': 3.5 },
        },
      ],
    }),
    [position, accent, onAccent],
  );
  useMapScene('draft', scene);
}
