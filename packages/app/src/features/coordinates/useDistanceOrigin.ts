import { getDistanceM } from '@wildland/core/geo/sphere';
import { formatDistanceAndDirection } from '@wildland/core/location/bearings';
import { isFixCurrent } from '@wildland/core/location/locationFix';
import type { Position } from '@wildland/core/model/geometry';
import { useState } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useSettingValue } from '../../runtime/useSetting';
import { useOwnFix } from '../location/useOwnFix';
import { useMap } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';

const MAX_FIX_DISTANCE_M = 80_000;

export interface DistanceOrigin {
  position: Position;
  name: 'you' | 'the map center';
  /** "2.4 mi NE" */
  formatOffset: (target: Position) => string;
}

/** The user's position while it is current and near the map, or else the map's center on mount. */
export function useDistanceOrigin(): DistanceOrigin {
  const { clock } = useRuntime();
  const unitSystem = useSettingValue(unitSystemSetting);
  const [mapCenter] = useState(useMap().state.getState().camera.center);
  const fix = useOwnFix();
  const isUserNearby =
    fix !== null &&
    isFixCurrent(fix, clock.getTimeMs()) &&
    getDistanceM(fix.position, mapCenter) <= MAX_FIX_DISTANCE_M;
  const position = isUserNearby ? fix.position : mapCenter;
  return {
    position,
    name: isUserNearby ? 'you' : 'the map center',
    formatOffset: (target) => formatDistanceAndDirection(position, target, unitSystem),
  };
}
