import { randomUUID } from 'node:crypto';
import {
  removePositionEndpoint,
  reportPositionEndpoint,
} from '@wildland/core/api/positionEndpoints';
import type { PositionReport } from '@wildland/core/location/livePosition';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wildland/core/time/durations';
import { expect, onTestFinished, test } from 'vitest';
import { buildDevServer } from '../../../../dev/server/buildDevServer';
import { writeEntitlement } from '../billing/entitlements';
import { setUpTestServer, type TestUser } from '../testing/TestServer';
import { connectSocket } from '../testing/testSocket';
import { publishEvent, publishPositions } from './events';
import { listRetainedPositions, purgeExpiredPositions, savePositions } from './positionStore';

const server = setUpTestServer();

function buildReport(incident: { id: string }, overrides: Partial<PositionReport> = {}) {
  const reading = { lat: 37.7369, lon: -119.5145, accuracyM: 4, headingDeg: null };
  return { incidentId: incident.id, ...reading, timestamp: server.clock.getTimeMs(), ...overrides };
}

function storePosition(user: TestUser, report: PositionReport) {
  return savePositions(server.db, [{ ...report, userId: user.userId }]);
}

function listPositions(incident: { id: string }) {
  return listRetainedPositions(server.context, [incident.id]);
}

test('broadcasts a socket report under the user id of its session', async () => {
  const incident = await server.createIncident();
  const viewer = await server.addMember(incident, 'viewer');
  const senderSocket = await connectSocket(server, viewer);
  const receiverSocket = await connectSocket(server, incident.owner);
  const { incidentId, ...reading } = buildReport(incident);

  senderSocket.sendText(
    JSON.stringify({ type: 'position', incidentId, ...reading, userId: incident.owner.userId }),
  );

  expect(await receiverSocket.readMessage('position')).toEqual({
    type: 'position',
    incidentId,
    positions: [{ userId: viewer.userId, ...reading }],
  });
});

test('broadcasts an HTTP report to a socket on another replica', async () => {
  const incident = await server.createIncident();
  const replica = await buildDevServer({
    environment: { DATABASE_URL: server.context.config.DATABASE_URL, LOG_LEVEL: 'error' },
    overrides: { clock: server.clock },
  });
  onTestFinished(() => replica.server.close());
  const url = await replica.server.listen({ host: '127.0.0.1', port: 0 });
  const socket = await connectSocket({ url }, await server.addMember(incident, 'editor'));

  await server.postRequest(incident.owner, reportPositionEndpoint, buildReport(incident));

  const { positions } = await socket.readMessage('position');
  expect(positions).toMatchObject([{ userId: incident.owner.userId }]);
});

test("batches only a member's latest report", async () => {
  const incident = await server.createIncident();
  const socket = await connectSocket(server, incident.owner);
  const nowMs = server.clock.getTimeMs();

  for (const timestamp of [nowMs - 2000, nowMs, nowMs - 1000]) {
    socket.sendMessage({ type: 'position', ...buildReport(incident, { timestamp }) });
  }

  expect((await socket.readMessage('position')).positions).toMatchObject([{ timestamp: nowMs }]);
});

test('splits a batch of the longest possible positions to fit NOTIFY payloads', async () => {
  const incident = await server.createIncident();
  const socket = await connectSocket(server, incident.owner);
  const longest = 0.0000012345678901234567;
  const reading = { lat: -longest, lon: -longest, accuracyM: longest, headingDeg: longest };
  const buildPosition = () => ({ ...buildReport(incident, reading), userId: randomUUID() });

  await publishPositions(server.db, Array.from({ length: 70 }, buildPosition));

  const messages = [await socket.readMessage('position'), await socket.readMessage('position')];
  expect(messages.flatMap(({ positions }) => positions)).toHaveLength(70);
});

test('sends a connecting device the stored positions of its own incidents only', async () => {
  const incident = await server.createIncident();
  const otherIncident = await server.createIncident();
  await storePosition(incident.owner, buildReport(incident));
  await storePosition(otherIncident.owner, buildReport(otherIncident));

  const socket = await connectSocket(server, await server.addMember(incident, 'viewer'));

  expect((await socket.readMessage('position-snapshot')).positions).toEqual([
    { ...buildReport(incident), userId: incident.owner.userId },
  ]);
});

test('keeps the stored position when an older fix arrives late', async () => {
  const incident = await server.createIncident();
  const report = buildReport(incident);
  await storePosition(incident.owner, report);

  await storePosition(incident.owner, { ...report, lat: 1, timestamp: report.timestamp - 1 });

  expect(await listPositions(incident)).toMatchObject([report]);
});

test('clamps a future timestamp to the present', async () => {
  const incident = await server.createIncident();
  const nowMs = server.clock.getTimeMs();
  const report = buildReport(incident, { timestamp: nowMs + HOUR_MS });

  await server.postRequest(incident.owner, reportPositionEndpoint, report);

  expect(await listPositions(incident)).toMatchObject([{ timestamp: nowMs }]);
});

test('removes the stored position and notifies the room when sharing is turned off', async () => {
  const incident = await server.createIncident();
  await storePosition(incident.owner, buildReport(incident));
  const socket = await connectSocket(server, await server.addMember(incident, 'editor'));

  await server.postRequest(incident.owner, removePositionEndpoint, { incidentId: incident.id });

  expect((await socket.readMessage('position-removed')).userId).toBe(incident.owner.userId);
  expect(await listPositions(incident)).toEqual([]);
});

test('ignores a report that was in flight when sharing was turned off', async () => {
  const incident = await server.createIncident();
  const report = buildReport(incident);
  await server.postRequest(incident.owner, removePositionEndpoint, { incidentId: incident.id });

  await storePosition(incident.owner, report);

  expect(await listPositions(incident)).toEqual([]);
});

test('stores the rest of a batch that holds the position of a former member', async () => {
  const incident = await server.createIncident();
  const userIds = [(await server.createUser()).userId, incident.owner.userId];

  await savePositions(
    server.db,
    userIds.map((userId) => ({ ...buildReport(incident), userId })),
  );

  expect(await listPositions(incident)).toMatchObject([{ userId: incident.owner.userId }]);
});

test('refuses an HTTP report from a user outside the incident', async () => {
  const report = buildReport(await server.createIncident());

  const response = await server.postRequest(
    await server.createUser(),
    reportPositionEndpoint,
    report,
  );

  expect(response).toEqual({ status: 403, body: { code: 'not_a_member' } });
});

test('refuses an HTTP report from a member whose subscription has expired', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor', { entitlementStatus: 'expired' });

  const response = await server.postRequest(member, reportPositionEndpoint, buildReport(incident));

  expect(response).toEqual({ status: 402, body: { code: 'subscription_required' } });
});

test('stops sending positions to a removed member', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  const ownIncident = await server.createIncident({ owner: member });
  const socket = await connectSocket(server, member);
  await server.db
    .deleteFrom('memberships')
    .where('incidentId', '=', incident.id)
    .where('userId', '=', member.userId)
    .execute();
  await publishEvent(server.db, { type: 'access-changed', userId: member.userId });
  await socket.readMessage('subscribed');

  await storePosition(incident.owner, buildReport(incident));
  await storePosition(member, buildReport(ownIncident));

  expect((await socket.readMessage('position')).incidentId).toBe(ownIncident.id);
});

test('drops socket reports from the moment the subscription expires', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  const expiresAt = server.clock.getTimeMs() + MINUTE_MS;
  await writeEntitlement(server.db, member.userId, { ...member.account.entitlement, expiresAt });
  const socket = await connectSocket(server, member);
  await server.clock.advanceTime(MINUTE_MS);
  await socket.readMessage('subscribed');

  socket.sendMessage({ type: 'position', ...buildReport(incident) });
  await server.postRequest(incident.owner, reportPositionEndpoint, buildReport(incident));

  expect(await listPositions(incident)).toMatchObject([{ userId: incident.owner.userId }]);
});

test('purges a position after 24 h and keeps a newer one', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  const timestamp = server.clock.getTimeMs() - DAY_MS;
  await storePosition(incident.owner, buildReport(incident, { timestamp }));
  await storePosition(member, buildReport(incident, { timestamp: timestamp + 1 }));

  await purgeExpiredPositions(server.context);

  const query = server.db.selectFrom('positions').where('incidentId', '=', incident.id);
  expect(await query.select('userId').execute()).toEqual([{ userId: member.userId }]);
});
