import type { AlertZone } from '@wildland/core/alerts/alertZones';
import { buildZoneOutline } from '@wildland/core/alerts/zoneOutline';
import type { Position } from '@wildland/core/model/geometry';
import { useEffect, useState } from 'react';
import type { SceneFeature } from '../map/scene/mapScene';
import { useAlertZones } from './useAlertZones';

// Features are immutable, so object identity is a valid cache key.
const outlineCache = new WeakMap<AlertZone, Position[][]>();

/** The outlines of one map's zones. One is built per task, so that many zones do not block input. */
export function useZoneOutlines(incidentId: string | null): SceneFeature[] {
  const allZones = useAlertZones();
  const [outlines, setOutlines] = useState<SceneFeature[]>([]);

  useEffect(() => {
    const zones = allZones.filter(({ zone }) => zone.incidentId === incidentId);
    let timer = setTimeout(buildNextOutline);

    function buildNextOutline(): void {
      const pendingZone = zones.find(({ zone }) => !outlineCache.has(zone))?.zone;
      if (pendingZone) {
        outlineCache.set(pendingZone, buildZoneOutline(pendingZone));
        timer = setTimeout(buildNextOutline);
        return;
      }
      setOutlines(
        zones.map(({ zone, isMuted }) => ({
          geometry: { type: 'MultiLineString', coordinates: outlineCache.get(zone) ?? [] },
          properties: { isMuted },
        })),
      );
    }

    return () => clearTimeout(timer);
  }, [allZones, incidentId]);

  return outlines;
}
