import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Platform, Vibration } from 'react-native';
import appConfig from '../../app.json';
import { NOTIFICATION_CHANNELS } from './notificationChannels';
import { notifier } from './notifier';

// The Android preset lacks this library's native modules, so it cannot be mocked automatically.
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { NONE: 2, HIGH: 6, MAX: 7 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ seekTo: jest.fn(), play: jest.fn() })),
  setAudioModeAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const handler = notifications.setNotificationHandler.mock.lastCall?.[0];
const ALERT = {
  kind: 'proximity',
  title: 'Snag',
  body: 'Within 328 ft',
  path: '/alerts/1',
} as const;

function buildNotification(data: object) {
  return { request: { content: { data } } } as Notifications.Notification;
}

test('posts an alert at once, with its sound, through Focus modes', async () => {
  await notifier.showNotification(ALERT);

  expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    content: { title: 'Snag', sound: 'proximity.wav', interruptionLevel: 'timeSensitive' },
    trigger: Platform.OS === 'android' ? { channelId: 'proximity' } : null,
  });
});

test('creates channels before asking for the permission, on Android only', async () => {
  await notifier.requestPermission();

  const channelIds = notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['proximity', 'arrival', 'status'] : []);
});

test('reports disabled notifications although the runtime permission is granted', async () => {
  const response = { status: 'denied', granted: true, canAskAgain: false };
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.getPermission()).toBe('denied');
});

test('reports a blocked alert channel as denied, on Android only', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  notifications.getNotificationChannelAsync.mockResolvedValueOnce({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await notifier.getPermission()).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
});

test.each(['proximity', 'arrival'] as const)('the app config bundles the %s sound', (kind) => {
  expect(appConfig.expo.plugins).toContainEqual([
    'expo-notifications',
    expect.objectContaining({
      sounds: expect.arrayContaining([expect.stringContaining(NOTIFICATION_CHANNELS[kind].sound)]),
    }),
  ]);
});

test.each([
  ['active', 'proximity', false],
  ['active', 'status', true],
  ['background', 'proximity', true],
] as const)('while %s, a %s notification sounds: %s', async (appState, kind, expected) => {
  AppState.currentState = appState;

  const behavior = await handler?.handleNotification(buildNotification({ kind }));

  expect(behavior?.shouldPlaySound).toBe(expected);
});

test('vibrates and plays a sound with the silent switch on', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  await notifier.playSound('arrival');

  expect(vibrate).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(jest.mocked(createAudioPlayer).mock.results[0]?.value.play).toHaveBeenCalled();
});

test('reports the notification that launched the app', () => {
  const notification = buildNotification({ path: '/alerts/1' });
  notifications.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier: '' });
  const listener = jest.fn();

  notifier.watchPresses(listener);

  expect(listener).toHaveBeenCalledWith('/alerts/1');
});
