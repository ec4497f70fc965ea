import { buildIncidentDetails } from '@wildland/core/testing/factories';
import { HOUR_MS } from '@wildland/core/time/durations';
import { createUser, readAccount } from '@wildland/server/auth/accounts';
import { createSession } from '@wildland/server/auth/sessions';
import { addEditor, setEntitlement, type Scenario } from './scenario';
import { SeededRandom } from './SeededRandom';
import { ServerArchive } from './ServerArchive';
import { SimulatedDevice } from './SimulatedDevice';
import type { SimulatedServer } from './SimulatedServer';
import { syncDevice } from './syncActions';

const START_TIME_MS = Date.UTC(2026, 7, 15);
// The user of each device. User 0 owns the incident, and user 1 has two devices.
const USER_INDEXES = [0, 1, 1, 2, 3];

async function createDevices(server: SimulatedServer, random: SeededRandom, userIds: string[]) {
  const { context } = server;
  for (const userId of userIds) {
    await createUser(context.db, { userId, email: `${userId}@example.com`, displayName: 'Crew' });
    await setEntitlement(server, userId, 'active');
  }

  const devices: SimulatedDevice[] = [];
  for (const userIndex of USER_INDEXES) {
    const userId = userIds[userIndex];
    const device = new SimulatedDevice(`device ${devices.length}`, userId, {
      server,
      clockSkewMs: random.pickInteger(-24, 24) * HOUR_MS,
      generateId: random.generateId,
    });
    await device.installApp();
    await device.data.session.startSession({
      token: await createSession(context, userId),
      account: await readAccount(context.db, userId),
    });
    devices.push(device);
  }
  return devices;
}

/** Five signed-in devices that have all synced one empty incident. */
export async function createScenario(
  server: SimulatedServer,
  seed: number,
  recordEvent: Scenario['recordEvent'],
): Promise<Scenario> {
  server.timeMs = START_TIME_MS;
  const random = new SeededRandom(seed);
  const userIds = [...new Set(USER_INDEXES)].map(random.generateId);
  const devices = await createDevices(server, random, userIds);
  const incident = await devices[0].data.incidents.createIncident(buildIncidentDetails());
  const scenario: Scenario = {
    server,
    random,
    userIds,
    devices,
    incidentId: incident.id,
    stepIndex: 0,
    valueCount: 0,
    edits: [],
    archive: new ServerArchive(),
    deliveredNoticeKeys: new Set(),
    acknowledgedRequests: [],
    violations: [],
    recordEvent,
  };

  await syncDevice(scenario, devices[0]);
  for (const userId of userIds.slice(1)) await addEditor(scenario, userId);
  for (const device of devices.slice(1)) await syncDevice(scenario, device);
  return scenario;
}
