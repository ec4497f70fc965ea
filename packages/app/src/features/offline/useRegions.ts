import type { OfflineRegion } from '@wildland/core/offline/offlineRegion';
import type { RegionManager } from '@wildland/core/offline/RegionManager';
import { useSyncExternalStore } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { getRegionManager } from './offlineRuntime';

export function useRegionManager(): RegionManager {
  return getRegionManager(useRuntime());
}

/** Re-renders only when the selected value changes, and not for each step of a download. */
export function useRegionSelector<Value>(selectValue: (regions: OfflineRegion[]) => Value): Value {
  const { store } = useRegionManager();
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getRegions()));
}

export function useRegions(): OfflineRegion[] {
  return useRegionSelector((regions) => regions);
}
