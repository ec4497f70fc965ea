import type { CompassReading } from '@wildland/core/location/heading';
import type { LocationFix } from '@wildland/core/location/locationFix';

/** `prompt`: a request shows the system dialog. `denied`: only the system settings can grant it. */
export type PermissionState = 'prompt' | 'granted' | 'denied';

export interface LocationAccess {
  /** False when location is switched off for the whole device. */
  isServiceEnabled: boolean;
  /** The "while using" permission. */
  foreground: PermissionState;
  /** The "always" permission. */
  background: PermissionState;
  /** False when the user allowed only approximate location. */
  isPrecise: boolean;
}

export interface BackgroundOptions {
  /** How often the task receives fixes. */
  intervalMs: number;
  /** The text of Android's foreground-service notification. */
  description: string;
}

export type BackgroundTask = (fixes: LocationFix[]) => Promise<void>;

/** Location updates that continue while the app is in the background or its process is restarted. */
export interface BackgroundLocation {
  /** Call at module scope in the entry point: the system runs `task` without mounting React. */
  defineTask: (task: BackgroundTask) => void;
  requestPermission: () => Promise<void>;
  /** Starts updates or replaces their options. Android rejects the call in the background. */
  startUpdates: (options: BackgroundOptions) => Promise<void>;
  stopUpdates: () => Promise<void>;
}

/** Resolves to a function that unsubscribes. No reading follows a call to `onError`. */
type WatchSensor<Reading> = (
  listener: (reading: Reading) => void,
  onError: () => void,
) => Promise<() => void>;

export interface LocationSource {
  getAccess: () => Promise<LocationAccess>;
  /** Requests the "while using" permission. `getAccess` reports the outcome. */
  requestPermission: () => Promise<void>;
  /** Delivers about one fix a second in the foreground. */
  watchFixes: WatchSensor<LocationFix>;
  /** `listener` is never called on a device without a compass. */
  watchCompass: WatchSensor<CompassReading>;
  /** Null in a browser, which gives a page no location in the background. */
  background: BackgroundLocation | null;
}
