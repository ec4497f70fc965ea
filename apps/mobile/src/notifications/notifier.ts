import { ALERT_SOUND_ASSETS } from '@wildland/app/src/features/alerts/alertSounds';
import type { AlertSound, Notifier } from '@wildland/app/src/services/Notifier';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';
import { getPermissionState } from '../location/getPermissionState';
import {
  createNotificationChannels,
  isAlertChannelBlocked,
  NOTIFICATION_CHANNELS,
} from './notificationChannels';

const players: Partial<Record<AlertSound, AudioPlayer>> = {};

// Without a handler, a notification that is posted in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification({ request }) {
    // In the foreground, the app shows and sounds its alerts itself.
    const isPresented =
      AppState.currentState === 'background' || request.content.data?.kind === 'status';
    return Promise.resolve({
      shouldShowList: true,
      shouldShowBanner: isPresented,
      shouldPlaySound: isPresented,
      shouldSetBadge: false,
    });
  },
});

export const notifier: Notifier = {
  async getPermission() {
    if (await isAlertChannelBlocked()) return 'denied';
    return getPermissionState(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows the permission dialog only once a channel exists.
    await createNotificationChannels();
    await Notifications.requestPermissionsAsync();
  },

  async showNotification({ kind, title, body, path }) {
    await createNotificationChannels();
    await Notifications.scheduleNotificationAsync({
      content: {
        title,
        body,
        data: { kind, path },
        sound: kind === 'status' ? true : NOTIFICATION_CHANNELS[kind].sound,
        interruptionLevel: 'timeSensitive',
      },
      trigger: Platform.OS === 'android' ? { channelId: kind } : null,
    });
  },

  async playSound(sound) {
    Vibration.vibrate(NOTIFICATION_CHANNELS[sound].vibrationPattern);
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    const player = (players[sound] ??= createAudioPlayer(ALERT_SOUND_ASSETS[sound]));
    await player.seekTo(0);
    player.play();
  },

  watchPresses(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
