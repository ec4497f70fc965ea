import { randomUUID } from 'node:crypto';
import { buildLine } from '@wildland/core/testing/factories';
import { buildFeatureChange, buildFeatureEdit } from '@wildland/core/testing/syncFactories';
import { expect, test } from 'vitest';
import { removeMember } from '../incidents/removals';
import { getFeatures, setUpTestServer, type TestUser } from '../testing/TestServer';
import { createIncidentWithFeature, getRecords } from './testing/syncFixtures';

const server = setUpTestServer();

async function removeFromIncident(incidentId: string, { userId }: TestUser) {
  const removal = { incidentId, userId, reason: 'removed' as const };
  await server.db.transaction().execute((transaction) => removeMember(transaction, removal));
  return removal;
}

test.each(['active', 'expired'] as const)(
  'sends a removed member with an %s subscription their removal and nothing else',
  async (entitlementStatus) => {
    const { incident } = await createIncidentWithFeature(server);
    const editor = await server.addMember(incident, 'editor', { entitlementStatus });
    const removal = await removeFromIncident(incident.id, editor);

    const since = { epoch: null, sequences: { [incident.id]: 0 } };
    const response = await server.postSync(editor, { since });

    expect(response.serverChanges).toEqual([{ type: 'removal', record: removal }]);
  },
);

test('tells the remaining members of a removal', async () => {
  const { incident, owner, cursor } = await createIncidentWithFeature(server);
  const removal = await removeFromIncident(incident.id, await server.addMember(incident, 'editor'));

  const response = await server.postSync(owner, { since: cursor });

  expect(getRecords(response, 'removal')).toEqual([removal]);
});

test('processes nothing for a user whose subscription has expired', async () => {
  const user = await server.createUser({ entitlementStatus: 'expired' });

  const response = await server.postSync(user, { changes: [buildFeatureChange()] });

  expect(response).toMatchObject({
    status: 'paused',
    processedCount: 0,
    account: { entitlement: { status: 'expired' } },
  });
});

test('applies nothing from a request with an old epoch', async () => {
  const user = await server.createUser();
  const since = { epoch: randomUUID(), sequences: {} };

  const response = await server.postSync(user, { since, changes: [buildFeatureChange()] });

  expect(response).toMatchObject({ status: 'reset', processedCount: 0 });
  expect(getFeatures(await server.postSync(user))).toEqual([]);
});

test('resets a cursor that is ahead of the server', async () => {
  const user = await server.createUser();
  const { cursor } = await server.postSync(user);

  const since = { ...cursor, sequences: { [user.userId]: Number.MAX_SAFE_INTEGER } };
  const response = await server.postSync(user, { since });

  expect(response.status).toBe('reset');
});

test('returns the current row with the rejection of an invalid change', async () => {
  const { owner, creation, cursor } = await createIncidentWithFeature(server);
  const change = buildFeatureEdit(creation, { fields: { color: 'red' } });

  const response = await server.postSync(owner, { since: cursor, changes: [change] });

  expect(response.rejected).toMatchObject([{ reason: 'invalid' }]);
  expect(getFeatures(response)).toMatchObject([{ id: creation.featureId, version: 1 }]);
});

test('a rejection does not consume the change id', async () => {
  const { incident, owner, postEdit } = await createIncidentWithFeature(server);
  const { change } = await postEdit(await server.addMember(incident, 'viewer'), { name: 'DP-2' });

  const response = await server.postSync(owner, { changes: [change] });

  expect(getFeatures(response)).toMatchObject([{ name: 'DP-2' }]);
});

test('processes only as many small edits as have rows that fit in one response', async () => {
  const incident = await server.createIncident();
  const geometry = buildLine(...Array(30_000).fill([-119.514512, 37.736912]));
  const creations = await server.addFeatures(incident, [{ geometry }, { geometry }]);
  const changes = creations.map((creation) =>
    buildFeatureEdit(creation, { fields: { name: 'A' } }),
  );

  const response = await server.postSync(incident.owner, { changes });

  expect(response.processedCount).toBe(1);
});
