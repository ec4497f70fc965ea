import type { PermissionState } from '@wildland/app/src/services/LocationSource';
import type { AlertSound, Notifier, SystemNotification } from '@wildland/app/src/services/Notifier';

export class RecordingNotifier implements Notifier {
  permission: PermissionState = 'prompt';
  /** The path of the notification that launches the app. */
  launchPath: string | undefined;
  readonly notifications: SystemNotification[] = [];
  readonly sounds: AlertSound[] = [];
  private pressListener: ((path: string) => void) | undefined;

  getPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'prompt') this.permission = 'granted';
  };

  showNotification = async (notification: SystemNotification) => {
    this.notifications.push(notification);
  };

  playSound = async (sound: AlertSound) => {
    this.sounds.push(sound);
  };

  watchPresses = (listener: (path: string) => void) => {
    this.pressListener = listener;
    if (this.launchPath) listener(this.launchPath);
    return () => (this.pressListener = undefined);
  };

  pressLastNotification() {
    const notification = this.notifications.at(-1);
    if (!notification) throw new Error('No notification has been shown');
    this.pressListener?.(notification.path);
  }
}
