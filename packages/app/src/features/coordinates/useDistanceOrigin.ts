import { containsPosition, getNearestPoint } from '@wildland/core/geo/nearestPoint';
import { getDistanceM } from '@wildland/core/geo/sphere';
import { formatDistanceAndDirection } from '@wildland/core/location/bearings';
import { isFixCurrent } from '@wildland/core/location/locationFix';
import type { Geometry, Position } from '@wildland/core/model/geometry';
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
  /** The offset of the nearest point of `geometry`, or "Inside". */
  formatGeometryOffset: (geometry: Geometry) => string;
}

/** The user's position while it is current and near `mapCenter`, or else `mapCenter`. */
export function useDistanceOriginNear(mapCenter: Position): DistanceOrigin {
  const { clock } = useRuntime();
  const unitSystem = useSettingValue(unitSystemSetting);
  const fix = useOwnFix();
  const isUserNearby =
    fix !== null &&
    isFixCurrent(fix, clock.getTimeMs()) &&
    getDistanceM(fix.position, mapCenter) <= MAX_FIX_DISTANCE_M;
  const position = isUserNearby ? fix.position : mapCenter;
  const formatOffset = (target: Position): string =>
    formatDistanceAndDirection(position, target, unitSystem);
  return {
    position,
    name: isUserNearby ? 'you' : 'the map center',
    formatOffset,
    formatGeometryOffset: (geometry) =>
      containsPosition(geometry, position)
        ? 'Inside'
        : formatOffset(getNearestPoint(geometry, position)),
  };
}

/** The origin for the view that the map had when the component mounted. */
export function useDistanceOrigin(): DistanceOrigin {
  const [mapCenter] = useState(useMap().state.getState().camera.center);
  return useDistanceOriginNear(mapCenter);
}
