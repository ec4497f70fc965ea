import { MAX_PAGE_LENGTH } from '@wildland/core/sync/paging';
import { INITIAL_CURSOR } from '@wildland/core/sync/protocol';
import { buildFeatureChange, buildIncidentChange } from '@wildland/core/testing/syncFactories';
import { expect, test } from 'vitest';
import { getFeatures, getIncidents, setUpTestServer } from '../testing/TestServer';

const server = setUpTestServer();

test('returns only the features changed after the cursor', async () => {
  const user = await server.createUser();
  const { cursor } = await server.postSync(user, { changes: [buildFeatureChange()] });
  const laterChange = buildFeatureChange();
  await server.postSync(user, { changes: [laterChange] });

  const response = await server.postSync(user, { since: cursor });

  expect(getFeatures(response)).toMatchObject([{ id: laterChange.featureId }]);
});

test("returns another device's feature, but not the one that the request creates", async () => {
  const user = await server.createUser();
  const otherChange = buildFeatureChange();
  await server.postSync(user, { changes: [otherChange] });

  const response = await server.postSync(user, { changes: [buildFeatureChange()] });

  expect(getFeatures(response)).toMatchObject([{ id: otherChange.featureId }]);
});

test('returns the edit time of a receipt to the millisecond', async () => {
  const user = await server.createUser();
  const change = buildFeatureChange({ updatedAt: server.clock.getTimeMs() - 1001 });
  const { created } = await server.postSync(user, { changes: [change] });

  const response = await server.postSync(user);

  expect(getFeatures(response)).toMatchObject([{ updatedAt: created[0].updatedAt }]);
});

test("does not return another user's personal features or incidents", async () => {
  const { owner } = await server.createIncident();
  await server.postSync(owner, { changes: [buildFeatureChange()] });

  const response = await server.postSync(await server.createUser());

  expect(response.serverChanges).toEqual([]);
});

test('withholds the invite code from a viewer', async () => {
  const viewer = await server.addMember(await server.createIncident(), 'viewer');

  const response = await server.postSync(viewer);

  expect(getIncidents(response)).toMatchObject([{ role: 'viewer', inviteCode: null }]);
});

test('continues on a second page where the first ended', async () => {
  const user = await server.createUser();
  const lastChange = buildFeatureChange();
  await server.postSync(user, {
    changes: Array.from({ length: MAX_PAGE_LENGTH }, () => buildFeatureChange()),
  });
  await server.postSync(user, { changes: [lastChange] });

  const firstPage = await server.postSync(user);
  const secondPage = await server.postSync(user, { since: firstPage.cursor });

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(getFeatures(secondPage)).toMatchObject([{ id: lastChange.featureId }]);
});

test('skips no feature when pulls interleave with concurrent pushes', async () => {
  const { id: incidentId, owner } = await server.createIncident();
  const changes = Array.from({ length: 30 }, () => buildFeatureChange({ incidentId }));
  const pulledIds = new Set<string>();
  let since = INITIAL_CURSOR;

  const pushes = changes.map((change) => server.postSync(owner, { changes: [change] }));
  for (const push of pushes) {
    await push;
    const response = await server.postSync(owner, { since });
    getFeatures(response).forEach((feature) => pulledIds.add(feature.id));
    since = response.cursor;
  }

  expect(pulledIds.size).toBe(changes.length);
});

test('ignores an out-of-range sequence number for an incident that the request creates', async () => {
  const change = buildIncidentChange();
  const since = { epoch: null, sequences: { [change.incidentId]: 2 ** 40 } };

  const response = await server.postSync(await server.createUser(), { since, changes: [change] });

  expect(getIncidents(response)).toMatchObject([{ id: change.incidentId }]);
});
