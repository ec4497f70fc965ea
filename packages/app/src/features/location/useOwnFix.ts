import type { LocationFix } from '@wildland/core/location/locationFix';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { memoizePerRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/useRuntime';
import type { LocationAccess } from '../../services/LocationSource';

interface LocationState {
  access: LocationAccess | null;
  fix: LocationFix | null;
}

export const getLocationStore = memoizePerRuntime(() =>
  createStore<LocationState>(() => ({ access: null, fix: null })),
);

/** The latest fix, however old; null before the first. */
export function useOwnFix(): LocationFix | null {
  return useStore(getLocationStore(useRuntime()), (state) => state.fix);
}
