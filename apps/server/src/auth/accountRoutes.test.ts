import {
  deleteAccountEndpoint,
  listSharedIncidentsEndpoint,
  updateProfileEndpoint,
} from '@wildland/core/api/accountEndpoints';
import { refreshSessionEndpoint } from '@wildland/core/api/authEndpoints';
import { joinIncidentEndpoint } from '@wildland/core/api/incidentEndpoints';
import type { MemberKey } from '@wildland/core/model/member';
import { buildFeatureChange } from '@wildland/core/testing/syncFactories';
import { expect, test } from 'vitest';
import { setUpStripeServer } from '../billing/stripe/testing/setUpStripeServer';
import { assignAuthors } from '../sync/sender';
import { getRecords } from '../sync/testing/syncFixtures';
import { getFeatures, getIncidents, type TestUser } from '../testing/TestServer';

const { server, stripe, createSubscriber } = await setUpStripeServer();

function postDeletion(user: TestUser, newOwners: MemberKey[] = []) {
  return server.postRequest(user, deleteAccountEndpoint, { newOwners });
}

async function hasAccount(user: TestUser) {
  return (await server.postRequest(user, refreshSessionEndpoint, {})).status === 200;
}

async function createRelayedChange() {
  const incident = await server.createIncident();
  const author = await server.addMember(incident, 'editor');
  const relay = await server.addMember(incident, 'editor');
  const change = buildFeatureChange({ incidentId: incident.id, authorId: author.userId });
  return { incidentId: incident.id, author, relay, change };
}

function readAuthorship({ changeId }: { changeId: string }) {
  return server.db
    .selectFrom('history')
    .select(['authorId', 'relayId'])
    .where('changeId', '=', changeId)
    .executeTakeFirst();
}

test('other members pull a changed profile', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  const { cursor } = await server.postSync(incident.owner);
  const profile = { displayName: 'Dozer Boss', callsign: 'DOZER 2' };

  await server.postRequest(member, updateProfileEndpoint, profile);

  const response = await server.postSync(incident.owner, { since: cursor });
  expect(getRecords(response, 'member')).toMatchObject([profile]);
});

test('an empty callsign removes the callsign', async () => {
  const user = await server.createUser({ callsign: 'DIV A' });
  const profile = { displayName: 'Crew 7', callsign: ' ' };

  expect((await server.postRequest(user, updateProfileEndpoint, profile)).body.callsign).toBeNull();
});

test('deletion erases the user and their personal map', async () => {
  const user = await server.createUser();
  await server.postSync(user, { changes: [buildFeatureChange()] });

  await postDeletion(user);

  const users = server.db.selectFrom('users').selectAll().where('email', '=', user.email);
  const features = server.db.selectFrom('features').selectAll().where('scopeId', '=', user.userId);
  expect([await users.execute(), await features.execute()]).toEqual([[], []]);
});

test('features of a deleted account stay on the shared map without an author', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  await server.postSync(member, { changes: [buildFeatureChange({ incidentId: incident.id })] });

  await postDeletion(member);

  const response = await server.postSync(incident.owner);
  expect(getFeatures(response)).toMatchObject([{ name: 'Waypoint 1', authorId: null }]);
});

test('deletion erases the history of the personal map', async () => {
  const user = await server.createUser();
  const change = buildFeatureChange();
  await server.postSync(user, { changes: [change] });

  await postDeletion(user);

  expect(await readAuthorship(change)).toBeUndefined();
});

test('deletion removes the author from shared history', async () => {
  const { author, relay, change } = await createRelayedChange();
  await server.postSync(relay, { changes: [change] });

  await postDeletion(author);

  expect(await readAuthorship(change)).toEqual({ authorId: null, relayId: relay.userId });
});

test('deletion removes the relaying member from shared history', async () => {
  const { author, relay, change } = await createRelayedChange();
  await server.postSync(relay, { changes: [change] });

  await postDeletion(relay);

  expect(await readAuthorship(change)).toEqual({ authorId: author.userId, relayId: null });
});

test('the author of a relayed change cannot be deleted while it is applied', async () => {
  const { incidentId, author, relay, change } = await createRelayedChange();
  const userRow = server.db.selectFrom('users').selectAll().where('userId', '=', author.userId);

  const concurrentLock = server.db.transaction().execute(async (transaction) => {
    await assignAuthors(transaction, { ...relay, receivedAtMs: 0 }, incidentId, [change]);
    await userRow.forUpdate().noWait().execute();
  });

  await expect(concurrentLock).rejects.toThrow('could not obtain lock');
});

test('a relayed change whose author has deleted their account is credited to its sender', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor');
  const change = buildFeatureChange({ incidentId: incident.id, authorId: member.userId });
  await postDeletion(member);

  await server.postSync(incident.owner, { changes: [change] });

  const response = await server.postSync(incident.owner);
  expect(getFeatures(response)).toMatchObject([{ authorId: incident.owner.userId }]);
});

test('only owned incidents with other members need a new owner', async () => {
  const incident = await server.createIncident({ name: 'Tenaya' });
  const { userId } = await server.addMember(incident, 'viewer');
  await server.createIncident({ owner: incident.owner });

  const response = await server.postRequest(incident.owner, listSharedIncidentsEndpoint, {});

  expect(response.body).toMatchObject([{ name: 'Tenaya', otherMembers: [{ userId }] }]);
});

test('deletion passes a shared incident to the chosen member', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'viewer');

  await postDeletion(incident.owner, [{ incidentId: incident.id, userId: member.userId }]);

  expect(getIncidents(await server.postSync(member))).toMatchObject([{ role: 'owner' }]);
});

test('a new owner who is not a member leaves the account and its subscription', async () => {
  const { user, subscription } = await createSubscriber();
  const incident = await server.createIncident({ owner: user });
  await server.addMember(incident, 'editor');
  const { userId } = await server.createUser();

  const response = await postDeletion(user, [{ incidentId: incident.id, userId }]);

  expect(response.body).toEqual({ code: 'new_owner_required' });
  expect([await hasAccount(user), subscription.status]).toEqual([true, 'active']);
});

test('an editor cannot choose an owner by deleting their account', async () => {
  const incident = await server.createIncident();
  const editor = await server.addMember(incident, 'editor');
  const viewer = await server.addMember(incident, 'viewer');

  await postDeletion(editor, [{ incidentId: incident.id, userId: viewer.userId }]);

  expect(getIncidents(await server.postSync(viewer))).toMatchObject([{ role: 'viewer' }]);
});

test('an incident with no other member is deleted with its owner', async () => {
  const { owner, inviteCode } = await server.createIncident();

  await postDeletion(owner);

  const user = await server.createUser();
  expect((await server.postRequest(user, joinIncidentEndpoint, { inviteCode })).status).toBe(404);
});

test('deletion cancels the subscription', async () => {
  const { user, subscription } = await createSubscriber();

  await postDeletion(user);

  expect([await hasAccount(user), subscription.status]).toEqual([false, 'canceled']);
});

test('the account stays when its subscription cannot be canceled', async () => {
  const { user } = await createSubscriber();
  stripe.isKeyRevoked = true;

  const response = await postDeletion(user);

  expect(response.body).toEqual({ code: 'payment_provider_failed' });
  expect(await hasAccount(user)).toBe(true);
});
