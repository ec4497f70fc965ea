import type { AlertZone } from '@wildland/core/alerts/alertZones';
import { buildZoneOutline } from '@wildland/core/alerts/zoneOutline';
import type { Position } from '@wildland/core/model/geometry';
import { useMemo, type ReactNode } from 'react';
import type { Colors } from '../../ui/themes';
import { useMapColors } from '../map/MapCaption';
import { buildGeoJsonSource, type MapScene, type SceneFeature } from '../map/scene/mapScene';
import { useMapScene } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { useAlertZones, type ZoneStatus } from './useAlertZones';

const SOURCE_ID = 'alert-zones';

// Features are immutable, so object identity is a valid cache key.
const outlineCache = new WeakMap<AlertZone, Position[][]>();

function buildOutlineFeature({ zone, isMuted }: ZoneStatus): SceneFeature {
  const coordinates = outlineCache.get(zone) ?? buildZoneOutline(zone);
  outlineCache.set(zone, coordinates);
  return { geometry: { type: 'MultiLineString', coordinates }, properties: { isMuted } };
}

function buildZoneScene(zones: ZoneStatus[], colors: Colors): MapScene {
  return {
    sources: { [SOURCE_ID]: buildGeoJsonSource(zones.map(buildOutlineFeature)) },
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
  const { incidentId } = useMapContent();
  const zones = useAlertZones();
  const colors = useMapColors();
  const scene = useMemo(() => {
    const visibleZones = zones.filter(({ zone }) => zone.incidentId === incidentId);
    return visibleZones.length > 0 ? buildZoneScene(visibleZones, colors) : null;
  }, [zones, incidentId, colors]);
  useMapScene('zones', scene);
  return null;
}
