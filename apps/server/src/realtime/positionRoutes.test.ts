import { randomUUID } from 'node:crypto';
import {
  removePositionEndpoint,
  reportPositionEndpoint,
} from '@wildland/core/api/positionEndpoints';
import type { PositionReport } from '@wildland/core/location/livePosition';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import { writeEntitlement } from '../billing/entitlements';
import { setUpTestServer, type TestUser } from '../testing/TestServer';
import { connectSocket } from '../testing/testSocket';
import { publishPositions } from './events';
import { listRetainedPositions, purgeExpiredPositions, savePositions } from './positionStore';
import { buildReport } from './testing/buildReport';

const server = setUpTestServer();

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
  const { incidentId, ...reading } = buildReport(server, incident.id);

  senderSocket.sendText(
    JSON.stringify({ type: 'position', incidentId, ...reading, userId: incident.owner.userId }),
  );

  expect(await receiverSocket.readMessage('position')).toEqual({
    type: 'position',
    incidentId,
    positions: [{ userId: viewer.userId, ...reading }],
  });
});

test("batches only a member's latest report", async () => {
  const incident = await server.createIncident();
  const socket = await connectSocket(server, incident.owner);
  const nowMs = server.clock.getTimeMs();

  for (const timestamp of [nowMs - 2000, nowMs, nowMs - 1000]) {
    socket.sendMessage({ type: 'position', ...buildReport(server, incident.id, { timestamp }) });
  }

  expect((await socket.readMessage('position')).positions).toMatchObject([{ timestamp: nowMs }]);
});

test('splits a batch of the longest possible positions to fit NOTIFY payloads', async () => {
  const incident = await server.createIncident();
  const socket = await connectSocket(server, incident.owner);
  const longest = 0.0000012345678901234567;
  const reading = { lat: -longest, lon: -longest, accuracyM: longest, headingDeg: longest };
  const buildPosition = () => ({
    ...buildReport(server, incident.id, reading),
    userId: randomUUID(),
  });

  await publishPositions(server.db, Array.from({ length: 70 }, buildPosition));

  const messages = [await socket.readMessage('position'), await socket.readMessage('position')];
  expect(messages.flatMap(({ positions }) => positions)).toHaveLength(70);
});

test('sends a connecting device the stored positions of its own incidents only', async () => {
  const incident = await server.createIncident();
  const otherIncident = await server.createIncident();
  await storePosition(incident.owner, buildReport(server, incident.id));
  await storePosition(otherIncident.owner, buildReport(server, otherIncident.id));

  const socket = await connectSocket(server, await server.addMember(incident, 'viewer'));

  expect((await socket.readMessage('position-snapshot')).positions).toEqual([
    { ...buildReport(server, incident.id), userId: incident.owner.userId },
  ]);
});

test('keeps the stored position when an older fix arrives late', async () => {
  const incident = await server.createIncident();
  const report = buildReport(server, incident.id);
  await storePosition(incident.owner, report);

  await storePosition(incident.owner, { ...report, lat: 1, timestamp: report.timestamp - 1 });

  expect(await listPositions(incident)).toMatchObject([report]);
});

test('clamps a future timestamp to the present', async () => {
  const incident = await server.createIncident();
  const nowMs = server.clock.getTimeMs();
  const report = buildReport(server, incident.id, { timestamp: nowMs + HOUR_MS });

  await server.postRequest(incident.owner, reportPositionEndpoint, report);

  expect(await listPositions(incident)).toMatchObject([{ timestamp: nowMs }]);
});

test('removes the stored position and notifies the room when sharing is turned off', async () => {
  const incident = await server.createIncident();
  await storePosition(incident.owner, buildReport(server, incident.id));
  const socket = await connectSocket(server, await server.addMember(incident, 'editor'));

  await server.postRequest(incident.owner, removePositionEndpoint, { incidentId: incident.id });

  expect((await socket.readMessage('position-removed')).userId).toBe(incident.owner.userId);
  expect(await listPositions(incident)).toEqual([]);
});

test("not even the owner can remove another member's position", async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  await storePosition(member, buildReport(server, incident.id));
  const memberKey = { incidentId: incident.id, userId: member.userId };

  await server.postRequest(incident.owner, removePositionEndpoint, memberKey);

  expect(await listPositions(incident)).toMatchObject([memberKey]);
});

test('ignores a report that was in flight when sharing was turned off', async () => {
  const incident = await server.createIncident();
  const report = buildReport(server, incident.id);
  await server.postRequest(incident.owner, removePositionEndpoint, { incidentId: incident.id });

  await storePosition(incident.owner, report);

  expect(await listPositions(incident)).toEqual([]);
});

test('stores the rest of a batch that holds the position of a former member', async () => {
  const incident = await server.createIncident();
  const userIds = [(await server.createUser()).userId, incident.owner.userId];

  await savePositions(
    server.db,
    userIds.map((userId) => ({ ...buildReport(server, incident.id), userId })),
  );

  expect(await listPositions(incident)).toMatchObject([{ userId: incident.owner.userId }]);
});

test('refuses an HTTP report from a user outside the incident', async () => {
  const report = buildReport(server, (await server.createIncident()).id);

  const response = await server.postRequest(
    await server.createUser(),
    reportPositionEndpoint,
    report,
  );

  expect(response).toEqual({ status: 403, body: { code: 'not_a_member' } });
});

test('drops socket reports from the moment the subscription expires', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  const expiresAt = server.clock.getTimeMs() + MINUTE_MS;
  await writeEntitlement(server.db, member.userId, { ...member.account.entitlement, expiresAt });
  const socket = await connectSocket(server, member);
  await server.clock.advanceTime(MINUTE_MS);
  await socket.readMessage('subscribed');

  socket.sendMessage({ type: 'position', ...buildReport(server, incident.id) });
  await server.postRequest(
    incident.owner,
    reportPositionEndpoint,
    buildReport(server, incident.id),
  );

  expect(await listPositions(incident)).toMatchObject([{ userId: incident.owner.userId }]);
});

test('purges a position after 24 h and keeps a newer one', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  const timestamp = server.clock.getTimeMs() - DAY_MS;
  await storePosition(incident.owner, buildReport(server, incident.id, { timestamp }));
  await storePosition(member, buildReport(server, incident.id, { timestamp: timestamp + 1 }));

  await purgeExpiredPositions(server.context);

  const query = server.db.selectFrom('positions').where('incidentId', '=', incident.id);
  expect(await query.select('userId').execute()).toEqual([{ userId: member.userId }]);
});
