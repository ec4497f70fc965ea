import type { LocationFix } from '@wildland/core/location/locationFix';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/useRuntime';
import { getLocationStore, type LocationState } from './locationStore';

export function useLocationState<Value>(selectValue: (state: LocationState) => Value): Value {
  return useStore(getLocationStore(useRuntime()), selectValue);
}

/** The latest fix, however old; null before the first. */
export function useOwnFix(): LocationFix | null {
  return useLocationState((state) => state.fix);
}
