import { defineLocationTask } from '@wildland/app/src/features/location/defineLocationTask';
import { guideSessionSetting } from '@wildland/app/src/features/guideMe/guideTarget';
import { sharedIncidentIdsSetting } from '@wildland/app/src/features/sharing/sharingSettings';
import { readServerPositions } from '@wildland/app/src/features/sharing/testing/serverPositions';
import { trackPointCollection } from '@wildland/app/src/features/tracks/trackCollections';
import { TrackRecorder } from '@wildland/app/src/features/tracks/TrackRecorder';
import { getRuntime } from '@wildland/app/src/runtime/runtime';
import { createTestServices, server } from '@wildland/app/src/testing/testServices';
import { buildPoint } from '@wildland/core/testing/factories';
import { FakeClock } from '@wildland/core/testing/FakeClock';
import { getOffsetPosition, ORIGIN } from '@wildland/core/testing/locationFactories';
import { HOUR_MS, SECOND_MS } from '@wildland/core/time/durations';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { secureStorage } from '../secureStorage';
import { locationSource } from './locationSource';
import { buildLocationObject, DENIED, resetLocationMock } from './testing/mockLocation';

jest.mock('expo-location');
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const START_MS = Date.now() - HOUR_MS;
const SNAG = { name: 'Burning snag', geometry: buildPoint(ORIGIN), alertRadiusM: 100 };

type Step = [timeS: number, eastM: number];

beforeEach(() => {
  resetLocationMock();
  // Like the keychain of a locked iPhone, which refuses items that have the default accessibility.
  jest.mocked(SecureStore.setItemAsync).mockImplementation(async (_key, value, options) => {
    jest.mocked(SecureStore.getItemAsync).mockImplementation(async () => {
      if (options?.keychainAccessible === SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY)
        return value;
      throw new Error('User interaction is not allowed.');
    });
  });
});

/** A locked phone that has synced an incident with one alert zone. React is never mounted. */
async function createLockedPhone({ isSharing = false } = {}) {
  const incident = await server.createIncident();
  await server.addFeatures(incident, [SNAG]);
  const clock = new FakeClock(START_MS);
  const services = {
    ...createTestServices(),
    MapRenderer: () => null,
    clock,
    locationSource,
    secureStorage,
  };
  const runtime = await getRuntime(services);
  await runtime.session.startSession(incident.owner);
  await runtime.sync.requestSync();
  await runtime.settings.setValue(sharedIncidentIdsSetting, isSharing ? [incident.id] : []);

  /** Starts a new process on the same storage, and runs the task once in it. */
  async function runTask(steps: Step[] | null) {
    const nowMs = START_MS + Math.max(0, ...(steps ?? []).map(([timeS]) => timeS)) * SECOND_MS;
    defineLocationTask({ ...services, clock: new FakeClock(nowMs) });
    const [taskName, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
    const locations = steps?.map(([timeS, eastM]) =>
      buildLocationObject(getOffsetPosition(eastM), START_MS + timeS * SECOND_MS),
    );
    await executeTask({
      data: { locations },
      error: locations ? null : { code: 1, message: 'kCLErrorDenied' },
      executionInfo: { taskName, eventId: 'event' },
    });
  }

  async function readSharedTimesS() {
    const positions = await readServerPositions(incident.owner);
    return positions.map(({ timestamp }) => (timestamp - START_MS) / SECOND_MS);
  }

  return { incident, services, runtime, runTask, readSharedTimesS };
}

test('sends the latest fix of a batch over HTTP with the token from the locked keychain', async () => {
  const phone = await createLockedPhone({ isSharing: true });

  await phone.runTask([
    [20, 900],
    [40, 950],
    [0, 850],
  ]);

  expect(await phone.readSharedTimesS()).toEqual([40]);
});

test('sends nothing unless sharing is on', async () => {
  const phone = await createLockedPhone();

  await phone.runTask([[0, 900]]);

  expect(await phone.readSharedTimesS()).toEqual([]);
});

test('drops a position that cannot be sent', async () => {
  const phone = await createLockedPhone({ isSharing: true });
  phone.services.network.setIsOnline(false);
  await phone.runTask([[0, 900]]);

  phone.services.network.setIsOnline(true);
  await phone.runTask([]);
  await phone.runtime.sync.requestSync();

  expect(await phone.readSharedTimesS()).toEqual([]);
});

test('keeps to the sharing interval across processes', async () => {
  const phone = await createLockedPhone({ isSharing: true });

  for (const timeS of [0, 15, 20]) await phone.runTask([[timeS, 900]]);

  expect(await phone.readSharedTimesS()).toEqual([15]);
});

test('alerts without signal for a zone that was entered and left within one batch', async () => {
  const { services, runTask } = await createLockedPhone({ isSharing: true });
  services.network.setIsOnline(false);

  await runTask([
    [0, 300],
    [100, 80],
    [200, 300],
  ]);

  expect(services.notifier.notifications).toMatchObject([{ kind: 'proximity' }]);
});

test('alerts for a zone that was crossed between two processes', async () => {
  const { services, runTask } = await createLockedPhone();

  await runTask([[0, -150]]);
  await runTask([[10, 150]]);

  expect(services.notifier.notifications).toHaveLength(1);
});

test('keeps the 5 min debounce across processes', async () => {
  const { services, runTask } = await createLockedPhone();

  await runTask([[0, 80]]);
  await runTask([[100, 300]]);
  await runTask([[299, 80]]);

  expect(services.notifier.notifications).toHaveLength(1);
});

test('remembers across processes that it is inside a zone', async () => {
  const { services, runTask } = await createLockedPhone();

  await runTask([[0, 80]]);
  await runTask([[900, 70]]);

  expect(services.notifier.notifications).toHaveLength(1);
});

test('alerts for a zone that a teammate adds while the app is closed', async () => {
  const { incident, services, runTask } = await createLockedPhone();
  await runTask([[0, 900]]);
  await server.addFeatures(incident, [
    { name: 'Mine shaft', geometry: buildPoint(getOffsetPosition(900)), alertRadiusM: 50 },
  ]);

  for (const timeS of [120, 125]) await runTask([[timeS, 900]]);

  expect(services.notifier.notifications).toMatchObject([{ title: 'Proximity alert: Mine shaft' }]);
});

test('appends each fix of each batch to the track', async () => {
  const { services, runtime, runTask } = await createLockedPhone();
  await new TrackRecorder(runtime).startRecording(null);

  await runTask([
    [0, 900],
    [10, 910],
  ]);
  await runTask([
    [10, 910],
    [20, 920],
  ]);

  const { documents } = await getRuntime({ ...services });
  expect(await documents.readDocuments(trackPointCollection)).toHaveLength(3);
});

test('announces arrival with a notification', async () => {
  const { services, runtime, runTask } = await createLockedPhone();
  const target = { type: 'position' as const, position: getOffsetPosition(900), name: 'Meadow' };
  await runtime.settings.setValue(guideSessionSetting, { target, hasArrived: false });

  await runTask([[0, 895]]);
  await runTask([[5, 899]]);

  expect(services.notifier.notifications).toMatchObject([{ kind: 'arrival' }]);
});

test('stops itself when the system reports that the permission was revoked', async () => {
  const { runTask } = await createLockedPhone({ isSharing: true });
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(DENIED);

  await runTask(null);

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('neither stops nor restarts updates that are still needed', async () => {
  const { runTask } = await createLockedPhone();
  jest.mocked(Location.hasStartedLocationUpdatesAsync).mockResolvedValue(true);

  await runTask([[0, 900]]);

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});
