import type { PermissionState } from './LocationSource';

export type AlertSound = 'proximity' | 'arrival';

export interface SystemNotification {
  /** Selects the sound and the Android channel. `status` has the system's default sound. */
  kind: AlertSound | 'status';
  title: string;
  body: string;
  /** The route that opens when the notification is pressed. */
  path: string;
}

export interface Notifier {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<void>;
  /** Sounds and vibrates in the background. In the foreground, only `status` does. */
  showNotification: (notification: SystemNotification) => Promise<void>;
  /** Sounds and vibrates in the foreground, also in silent mode and without the permission. */
  playSound: (sound: AlertSound) => Promise<void>;
  /** Reports the `path` of each pressed notification, including the one that launched the app. */
  watchPresses: (listener: (path: string) => void) => () => void;
}
