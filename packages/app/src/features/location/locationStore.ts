import type { CompassReading } from '@wildland/core/location/heading';
import type { LocationFix } from '@wildland/core/location/locationFix';
import { createStore } from 'zustand/vanilla';
import { memoizePerRuntime } from '../../runtime/runtime';
import type { LocationAccess, PermissionState } from '../../services/LocationSource';

export interface Permissions extends LocationAccess {
  notifications: PermissionState;
}

export type FollowMode = 'off' | 'northUp' | 'headingUp';

export interface LocationState {
  /** Null until first read. */
  permissions: Permissions | null;
  /** Android reports the app as backgrounded while a permission dialog is open. */
  isRequestingPermission: boolean;
  isForeground: boolean;
  /** The number of focused screens that show the position. */
  viewerCount: number;
  fix: LocationFix | null;
  /** At the position of `fix`. */
  declinationDeg: number;
  compass: CompassReading | null;
  followMode: FollowMode;
  hasGpsFailed: boolean;
  hasSaveFailed: boolean;
}

export const getLocationStore = memoizePerRuntime(() =>
  createStore<LocationState>(() => ({
    permissions: null,
    isRequestingPermission: false,
    isForeground: false,
    viewerCount: 0,
    fix: null,
    declinationDeg: 0,
    compass: null,
    followMode: 'off',
    hasGpsFailed: false,
    hasSaveFailed: false,
  })),
);
