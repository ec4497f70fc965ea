import type { AlertZone } from '@wildland/core/alerts/alertZones';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSettingValue } from '../../runtime/useSetting';
import { useLocationController } from '../location/useLocationController';
import { mutedZoneIdsSetting } from './AlertMonitor';

export interface ZoneStatus {
  zone: AlertZone;
  isMuted: boolean;
}

/** The alert zones of the personal map and all active incidents. */
export function useAlertZones(): ZoneStatus[] {
  const zones = useStore(useLocationController().alerts.state, (state) => state.zones);
  const mutedIds = useSettingValue(mutedZoneIdsSetting);
  return useMemo(
    () => zones.map((zone) => ({ zone, isMuted: mutedIds.includes(zone.id) })),
    [zones, mutedIds],
  );
}
