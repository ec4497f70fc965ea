import {
  featureHistoryEndpoint,
  featureVersionEndpoint,
} from '@wildland/core/sync/historyEndpoints';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../testing/TestServer';
import { createIncidentWithFeature } from './testing/syncFixtures';

const server = setUpTestServer();

/** Version 2 renames the waypoint, version 3 is a rename that loses, and version 4 adds notes. */
async function createFeatureWithHistory() {
  const { incident, owner, creation, postEdit } = await createIncidentWithFeature(server);
  const editor = await server.addMember(incident, 'editor', { callsign: 'DOZER 2' });
  await postEdit(owner, { name: 'DP-2' });
  await postEdit(editor, { name: 'DP-3' }, { ageMs: MINUTE_MS });
  await postEdit(owner, { notes: 'Gate locked' }, { authorId: editor.userId });
  return { owner, featureId: creation.featureId };
}

test('lists who changed what, newest first, including a value that lost', async () => {
  const { owner, featureId } = await createFeatureWithHistory();

  const { body } = await server.postRequest(owner, featureHistoryEndpoint, { featureId });

  expect(body.items).toMatchObject([
    { authorName: 'DOZER 2', relayName: 'Crew 7', fieldNames: ['notes'] },
    { authorName: 'DOZER 2', previewFields: { name: 'DP-3' }, lostFieldNames: ['name'] },
    { authorName: 'Crew 7', previewFields: { name: 'DP-2' }, lostFieldNames: [] },
    { authorName: 'Crew 7', version: 1 },
  ]);
});

test('continues the list before a given version', async () => {
  const { owner, featureId } = await createFeatureWithHistory();

  const request = { featureId, beforeVersion: 3 };
  const { body } = await server.postRequest(owner, featureHistoryEndpoint, request);

  expect(body.items.map(({ version }) => version)).toEqual([2, 1]);
});

test.each([
  [1, { name: 'Waypoint 1', notes: '' }],
  [3, { name: 'DP-3', notes: '' }],
  [4, { name: 'DP-2', notes: 'Gate locked' }],
])('rebuilds version %i as %o', async (version, expectedFields) => {
  const { owner, featureId } = await createFeatureWithHistory();

  const { body } = await server.postRequest(owner, featureVersionEndpoint, { featureId, version });

  expect(body).toMatchObject(expectedFields);
});

test('credits the sender when a change names an author who was never a member', async () => {
  const { owner, creation, postEdit } = await createIncidentWithFeature(server);
  const nonMember = await server.createUser({ displayName: 'Engine 341' });
  await postEdit(owner, { name: 'DP-2' }, { authorId: nonMember.userId });

  const { featureId } = creation;
  const { body } = await server.postRequest(owner, featureHistoryEndpoint, { featureId });

  expect(body.items[0]).toMatchObject({ authorName: 'Crew 7', relayName: null });
});

test('hides history and versions from a non-member', async () => {
  const { featureId } = (await createIncidentWithFeature(server)).creation;
  const nonMember = await server.createUser();

  const responses = await Promise.all([
    server.postRequest(nonMember, featureHistoryEndpoint, { featureId }),
    server.postRequest(nonMember, featureVersionEndpoint, { featureId, version: 1 }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});
