import { useMemo, type ReactNode } from 'react';
import type { Colors } from '../../ui/themes';
import { useMapColors } from '../map/MapCaption';
import { buildGeoJsonSource, type MapScene, type SceneFeature } from '../map/scene/mapScene';
import { useMapScene } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { useZoneOutlines } from './useZoneOutlines';

const SOURCE_ID = 'alert-zones';

function buildZoneScene(outlines: SceneFeature[], colors: Colors): MapScene {
  return {
    sources: { [SOURCE_ID]: buildGeoJsonSource(outlines) },
    layers: [
      {
        id: 'alert-zones-band',
        type: 'line',
        source: SOURCE_ID,
        filter: ['!', ['get', 'isMuted']],
        paint: { 'line-color': colors.accent, 'line-width': 5, 'line-opacity': 0.6 },
      },
      {
        id: 'alert-zones-edge',
        type: 'line',
        source: SOURCE_ID,
        paint: {
          'line-color': ['case', ['get', 'isMuted'], colors.textMuted, colors.warning],
          'line-width': 1.5,
          'line-dasharray': [3, 2],
        },
      },
    ],
  };
}

/** Draws the edge of each alert zone on the open map. A muted zone has no yellow band. */
export function AlertZoneLayer(): ReactNode {
  const outlines = useZoneOutlines(useMapContent().incidentId);
  const colors = useMapColors();
  const scene = useMemo(
    () => (outlines.length > 0 ? buildZoneScene(outlines, colors) : null),
    [outlines, colors],
  );
  useMapScene('zones', scene);
  return null;
}
