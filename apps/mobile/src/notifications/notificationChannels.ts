import type { SystemNotification } from '@wildland/app/src/services/Notifier';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Alarm usage sounds at the alarm volume, which muting the ringer does not lower.
const URGENT_CHANNEL = {
  importance: Notifications.AndroidImportance.MAX,
  audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  enableVibrate: true,
};

/** The sound files are those that the expo-notifications plugin lists in the app config. */
export const NOTIFICATION_CHANNELS = {
  proximity: {
    ...URGENT_CHANNEL,
    name: 'Proximity alerts',
    sound: 'proximity.wav',
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  },
  arrival: {
    ...URGENT_CHANNEL,
    name: 'Guide me arrival',
    sound: 'arrival.wav',
    vibrationPattern: [0, 200, 100, 200],
  },
  status: {
    name: 'Location status',
    importance: Notifications.AndroidImportance.HIGH,
  },
} satisfies Record<SystemNotification['kind'], Notifications.NotificationChannelInput>;

/** Creating a channel that exists changes nothing. */
export async function createNotificationChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, channel] of Object.entries(NOTIFICATION_CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
}

/** An Android user can turn off one channel and leave the app's permission granted. */
export async function isAlertChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync('proximity');
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
