import { ALERT_SOUND_ASSETS } from '@wildland/app/src/features/alerts/alertSounds';
import type { Notifier } from '@wildland/app/src/services/Notifier';
import { Asset } from 'expo-asset';

const pressListeners = new Set<(path: string) => void>();

export const notifier: Notifier = {
  async getPermission() {
    return (await navigator.permissions.query({ name: 'notifications' })).state;
  },

  async requestPermission() {
    await Notification.requestPermission();
  },

  showNotification({ kind, title, body, path }) {
    // A focused page shows and sounds its alerts itself.
    if (!document.hasFocus() || kind === 'status') {
      new Notification(title, { body }).addEventListener('click', () => {
        window.focus();
        for (const listener of pressListeners) listener(path);
      });
    }
    return Promise.resolve();
  },

  playSound: (sound) => new Audio(Asset.fromModule(ALERT_SOUND_ASSETS[sound]).uri).play(),

  watchPresses(listener) {
    pressListeners.add(listener);
    return () => void pressListeners.delete(listener);
  },
};
