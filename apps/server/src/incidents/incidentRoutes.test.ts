import { joinIncidentEndpoint } from '@wildland/core/api/incidentEndpoints';
import { formatInviteCode } from '@wildland/core/model/inviteCode';
import { expect, test } from 'vitest';
import { setUpTestServer, type TestUser } from '../testing/TestServer';

const server = setUpTestServer();

function postJoin(user: TestUser | null, inviteCode: string) {
  return server.postRequest(user, joinIncidentEndpoint, { inviteCode });
}

test('joins as an editor with a code in any letter case and spacing', async () => {
  const incident = await server.createIncident();
  const typedCode = formatInviteCode(incident.inviteCode).toLowerCase();

  const response = await postJoin(await server.createUser(), typedCode);

  expect(response.body).toMatchObject({ id: incident.id, role: 'editor' });
});

test('an owner who joins their own incident stays its owner', async () => {
  const incident = await server.createIncident();

  const response = await postJoin(incident.owner, incident.inviteCode);

  expect(response.body.role).toBe('owner');
});

test('refuses an unknown code', async () => {
  const response = await postJoin(await server.createUser(), '22222222');

  expect(response).toEqual({ status: 404, body: { code: 'unknown_invite_code' } });
});

test('refuses a user without a subscription', async () => {
  const incident = await server.createIncident();
  const user = await server.createUser({ entitlementStatus: 'none' });

  expect((await postJoin(user, incident.inviteCode)).status).toBe(402);
});

test('refuses a request without a session', async () => {
  const incident = await server.createIncident();

  expect((await postJoin(null, incident.inviteCode)).status).toBe(401);
});

test('refuses a valid code after 20 attempts', async () => {
  const incident = await server.createIncident();
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 20 }, () => postJoin(user, '22222222')));

  expect((await postJoin(user, incident.inviteCode)).status).toBe(429);
});
