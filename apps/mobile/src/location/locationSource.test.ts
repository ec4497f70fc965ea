import { ORIGIN } from '@wildland/core/testing/locationFactories';
import * as Location from 'expo-location';
import { backgroundLocation } from './backgroundLocation';
import { locationSource } from './locationSource';
import { buildLocationObject, DENIED, GRANTED, resetLocationMock } from './testing/mockLocation';

jest.mock('expo-location');
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const location = jest.mocked(Location);

beforeEach(resetLocationMock);

test.each([
  { ios: { scope: 'whenInUse', accuracy: 'reduced' } },
  { android: { accuracy: 'coarse' } },
] as const)('reports %o as approximate', async (details) => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });

  expect(await locationSource.getAccess()).toMatchObject({
    foreground: 'granted',
    isPrecise: false,
  });
});

test('distinguishes a denial that can be asked again from a final one', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain: true });
  location.getBackgroundPermissionsAsync.mockResolvedValue(DENIED);

  expect(await locationSource.getAccess()).toMatchObject({
    foreground: 'prompt',
    background: 'denied',
  });
});

test('delivers foreground fixes until unsubscribed', async () => {
  const subscription = { remove: jest.fn() };
  location.watchPositionAsync.mockImplementation(async (_options, callback) => {
    callback(buildLocationObject(ORIGIN, 1000));
    return subscription;
  });
  const listener = jest.fn();

  const unsubscribe = await locationSource.watchFixes(listener, jest.fn());
  unsubscribe();

  expect(listener).toHaveBeenCalledWith({
    position: ORIGIN,
    accuracyM: 4,
    courseDeg: null,
    timeMs: 1000,
  });
  expect(subscription.remove).toHaveBeenCalled();
});

test('reports the error that ends the fixes on iOS', async () => {
  const onError = jest.fn();
  await locationSource.watchFixes(jest.fn(), onError);

  location.watchPositionAsync.mock.lastCall?.[2]?.('kCLErrorDenied');

  expect(onError).toHaveBeenCalled();
});

test('starts background updates that continue while stationary and name what is running', async () => {
  await backgroundLocation.startUpdates({
    intervalMs: 15_000,
    description: 'Sharing your location',
  });

  expect(location.startLocationUpdatesAsync.mock.lastCall?.[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    distanceInterval: 0,
    timeInterval: 15_000,
    foregroundService: { notificationBody: 'Sharing your location' },
  });
});

test('does not stop a task that is not registered', async () => {
  await backgroundLocation.stopUpdates();

  expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
