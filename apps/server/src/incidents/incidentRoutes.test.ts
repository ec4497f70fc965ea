import {
  joinIncidentEndpoint,
  leaveIncidentEndpoint,
  regenerateInviteCodeEndpoint,
  removeMemberEndpoint,
  setMemberRoleEndpoint,
} from '@wildland/core/api/incidentEndpoints';
import { formatInviteCode } from '@wildland/core/model/inviteCode';
import type { Role } from '@wildland/core/model/member';
import { expect, test } from 'vitest';
import { getIncidents, setUpTestServer, type TestUser } from '../testing/TestServer';

const server = setUpTestServer();

function postJoin(user: TestUser | null, inviteCode: string) {
  return server.postRequest(user, joinIncidentEndpoint, { inviteCode });
}

interface TestIncident {
  id: string;
  owner: TestUser;
}

function postRole({ id, owner }: TestIncident, { userId }: TestUser, role: Role) {
  return server.postRequest(owner, setMemberRoleEndpoint, { incidentId: id, userId, role });
}

function postRemoval({ id, owner }: TestIncident, { userId }: TestUser) {
  return server.postRequest(owner, removeMemberEndpoint, { incidentId: id, userId });
}

function postLeave({ id }: TestIncident, user: TestUser) {
  return server.postRequest(user, leaveIncidentEndpoint, { incidentId: id });
}

async function regenerateCode({ id, owner }: TestIncident) {
  const response = await server.postRequest(owner, regenerateInviteCodeEndpoint, {
    incidentId: id,
  });
  return response.body.inviteCode;
}

async function pullRole(user: TestUser) {
  return getIncidents(await server.postSync(user))[0]?.role;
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

test('refuses a valid code after 20 wrong ones', async () => {
  const incident = await server.createIncident();
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 20 }, () => postJoin(user, '22222222')));

  expect((await postJoin(user, incident.inviteCode)).status).toBe(429);
});

test('a regenerated code replaces the previous one', async () => {
  const incident = await server.createIncident();
  const user = await server.createUser();

  const inviteCode = await regenerateCode(incident);

  expect((await postJoin(user, incident.inviteCode)).status).toBe(404);
  expect((await postJoin(user, inviteCode)).status).toBe(200);
});

test('an editor pulls the regenerated code', async () => {
  const incident = await server.createIncident();
  const editor = await server.addMember(incident, 'editor');
  const { cursor } = await server.postSync(editor);

  const inviteCode = await regenerateCode(incident);

  const response = await server.postSync(editor, { since: cursor });
  expect(getIncidents(response)).toMatchObject([{ inviteCode }]);
});

test('a member who becomes a viewer pulls the new role and loses the code', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  const { cursor } = await server.postSync(member);

  await postRole(incident, member, 'viewer');

  const response = await server.postSync(member, { since: cursor });
  expect(getIncidents(response)).toMatchObject([{ role: 'viewer', inviteCode: null }]);
});

test('transferring ownership makes the previous owner an editor', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'viewer');

  await postRole(incident, member, 'owner');

  expect([await pullRole(member), await pullRole(incident.owner)]).toEqual(['owner', 'editor']);
});

test('only one of two concurrent transfers succeeds', async () => {
  const incident = await server.createIncident();
  const members = [
    await server.addMember(incident, 'editor'),
    await server.addMember(incident, 'editor'),
  ];

  const responses = await Promise.all(members.map((member) => postRole(incident, member, 'owner')));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test('refuses to transfer ownership to a non-member', async () => {
  const incident = await server.createIncident();

  const response = await postRole(incident, await server.createUser(), 'owner');

  expect(response.body).toEqual({ code: 'unknown_member' });
});

test.each([
  ['leave', postLeave],
  ['remove themselves', postRemoval],
  [
    'demote themselves',
    (incident: TestIncident, owner: TestUser) => postRole(incident, owner, 'editor'),
  ],
])('the owner cannot %s', async (_action, postAction) => {
  const incident = await server.createIncident();

  expect((await postAction(incident, incident.owner)).body).toEqual({ code: 'owner_required' });
});

test('a removed member cannot rejoin with the code from before the removal', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');

  await postRemoval(incident, member);

  expect((await postJoin(member, incident.inviteCode)).status).toBe(404);
});

test('a removed member can rejoin with a code issued afterwards', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  await postRemoval(incident, member);

  await postJoin(member, await regenerateCode(incident));

  expect(await pullRole(member)).toBe('editor');
});

test.each(['editor', 'viewer'] as const)(
  'a member who leaves as %s rejoins with the same role',
  async (role) => {
    const incident = await server.createIncident();
    const member = await server.addMember(incident, role);
    await postLeave(incident, member);

    const response = await postJoin(member, incident.inviteCode);

    expect(response.body.role).toBe(role);
  },
);
