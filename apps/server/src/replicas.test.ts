import {
  passwordSignInEndpoint,
  requestMagicLinkEndpoint,
  signOutEndpoint,
} from '@wildland/core/api/authEndpoints';
import { joinIncidentEndpoint, removeMemberEndpoint } from '@wildland/core/api/incidentEndpoints';
import { reportPositionEndpoint } from '@wildland/core/api/positionEndpoints';
import { CLOSE_CODES } from '@wildland/core/api/realtimeMessages';
import { expect, onTestFinished, test } from 'vitest';
import { buildDevServer } from '../../../dev/server/buildDevServer';
import { TestClient } from '../../../test/support/TestClient';
import { runAdminCommand } from './billing/adminCommand';
import { buildReport } from './realtime/testing/buildReport';
import { setUpTestServer } from './testing/TestServer';
import { connectSocket } from './testing/testSocket';

const server = setUpTestServer();

/** A second server on the database of `server`. */
async function startReplica() {
  const replica = await buildDevServer({
    environment: { DATABASE_URL: server.context.config.DATABASE_URL, LOG_LEVEL: 'error' },
    overrides: { clock: server.clock },
  });
  onTestFinished(() => replica.server.close());
  return new TestClient(await replica.server.listen({ host: '127.0.0.1', port: 0 }), server.clock);
}

async function connectMemberToReplica() {
  const { id: incidentId, owner } = await server.createIncident();
  const member = await server.addMember({ id: incidentId }, 'editor');
  return { incidentId, owner, member, socket: await connectSocket(await startReplica(), member) };
}

type Fixture = Awaited<ReturnType<typeof connectMemberToReplica>>;

test('a position reaches a socket on another replica', async () => {
  const { incidentId, owner, socket } = await connectMemberToReplica();

  await server.postRequest(owner, reportPositionEndpoint, buildReport(server, incidentId));

  const { positions } = await socket.readMessage('position');
  expect(positions).toMatchObject([{ userId: owner.userId }]);
});

test('sign-out closes a socket on another replica', async () => {
  const { member, socket } = await connectMemberToReplica();

  await server.postRequest(member, signOutEndpoint, {});

  expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
});

test.each([
  [
    'removal',
    ({ incidentId, owner, member }: Fixture) =>
      server.postRequest(owner, removeMemberEndpoint, { incidentId, userId: member.userId }),
  ],
  [
    'the end of an entitlement',
    ({ member }: Fixture) => runAdminCommand(server.context, ['revoke', member.email]),
  ],
])('%s ends a room subscription on another replica', async (_cause, endAccess) => {
  const fixture = await connectMemberToReplica();
  const { incidentId, owner, member, socket } = fixture;

  await endAccess(fixture);
  await server.postRequest(owner, reportPositionEndpoint, buildReport(server, incidentId));

  // Events arrive in order, so the socket closes after any position that it was sent.
  await server.postRequest(member, signOutEndpoint, {});
  await socket.closeCode;
  expect(socket.receivedTexts.join()).not.toContain(owner.userId);
});

test.each([
  { endpoint: passwordSignInEndpoint, maxAttemptCount: 10 },
  { endpoint: requestMagicLinkEndpoint, maxAttemptCount: 5 },
  { endpoint: joinIncidentEndpoint, maxAttemptCount: 20 },
])(
  'refuses $endpoint.path after $maxAttemptCount attempts on another replica',
  async ({ endpoint, maxAttemptCount }) => {
    const user = await server.createUser();
    // Each endpoint ignores the fields of the others.
    const body = { email: user.email, password: 'wrong', inviteCode: '22222222' };
    const postAttempt = (client: TestClient) =>
      client.postRequest<object, unknown>(user, endpoint, body);
    await Promise.all(Array.from({ length: maxAttemptCount }, () => postAttempt(server)));

    const response = await postAttempt(await startReplica());

    expect(response.status).toBe(429);
  },
);
