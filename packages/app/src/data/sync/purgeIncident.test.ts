import { removeMemberEndpoint, setMemberRoleEndpoint } from '@wildland/core/api/incidentEndpoints';
import { NO_ENTITLEMENT } from '@wildland/core/model/entitlement';
import { buildSyncResponse } from '@wildland/core/testing/syncFactories';
import { writeEntitlement } from '@wildland/server/billing/entitlements';
import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, test } from 'vitest';
import { addMemberEndpoint } from '../../../../../dev/devEndpoints';
import { featureCollection, incidentCollection, memberCollection } from '../collections';
import { openSharedIncident, syncInOrder } from '../testing/testDevice';
import { DeviceSyncStore } from './DeviceSyncStore';
import { syncEventCollection } from './syncCollections';

const server = setUpTestServer();

async function openIncident() {
  const shared = await openSharedIncident(server);
  const { incident, editorKey } = shared;
  const removeEditor = () => server.postRequest(incident.owner, removeMemberEndpoint, editorKey);
  return { ...shared, removeEditor };
}

test("purges a removed member's copy of the incident on the next sync", async () => {
  const { editor, removeEditor } = await openIncident();
  await removeEditor();

  await syncInOrder(editor);

  expect(await editor.documents.readDocuments(incidentCollection)).toEqual([]);
  expect(await editor.documents.readDocuments(featureCollection)).toEqual([]);
  expect(await editor.documents.readDocuments(memberCollection)).toEqual([]);
});

test.each(['active', 'expired'] as const)(
  'copies an unsent edit to the personal map first, with an %s subscription',
  async (status) => {
    const { editor, editorKey, feature, removeEditor } = await openIncident();
    await editor.features.updateFeature(feature, { name: 'DP-2' });
    await writeEntitlement(server.db, editorKey.userId, { ...NO_ENTITLEMENT, status });
    await removeEditor();

    await syncInOrder(editor);

    expect(await editor.readNames(null)).toEqual(['DP-2']);
    expect(await editor.documents.readDocuments(syncEventCollection)).toMatchObject([
      { cause: 'removed', incidentName: 'Ridge 4', copyCount: 1 },
    ]);
  },
);

test('copies an edit that was rejected before the removal', async () => {
  const { incident, editor, editorKey, feature, removeEditor } = await openIncident();
  await editor.features.updateFeature(feature, { name: 'DP-2' });
  await server.postRequest(incident.owner, setMemberRoleEndpoint, { ...editorKey, role: 'viewer' });
  await syncInOrder(editor);
  await removeEditor();

  await syncInOrder(editor);

  expect(await editor.readNames(null)).toEqual(['DP-2']);
});

test('copies the edit of a form that was still open during the purge', async () => {
  const { incident, editor, feature, removeEditor } = await openIncident();
  await removeEditor();
  await syncInOrder(editor);

  await editor.features.updateFeature(feature, { name: 'DP-2' });
  await syncInOrder(editor);

  expect(await editor.readNames(null)).toEqual(['DP-2']);
  expect(await editor.readNames(incident.id)).toEqual([]);
});

test('purges a deleted incident, and tells everyone but the owner who deleted it', async () => {
  const { incident, owner, editor } = await openIncident();
  await owner.incidents.updateIncident({ ...incident, localChangeIds: [] }, { deleted: true });

  await syncInOrder(owner, editor);

  expect(await editor.readNames(incident.id)).toEqual([]);
  expect(await editor.documents.readDocuments(syncEventCollection)).toHaveLength(1);
  expect(await owner.documents.readDocuments(syncEventCollection)).toEqual([]);
});

test('keeps an incident that is merely absent from a response', async () => {
  const { incident, owner } = await openIncident();

  const response = buildSyncResponse({ account: incident.owner.account });
  await new DeviceSyncStore(owner).applyResponse([], response);

  expect(await owner.readNames(incident.id)).toEqual(['DP-1']);
});

test('pulls the whole incident again after rejoining', async () => {
  const { incident, editor, editorKey, removeEditor } = await openIncident();
  await removeEditor();
  await syncInOrder(editor);
  await server.postRequest(null, addMemberEndpoint, { ...editorKey, role: 'editor' });

  await syncInOrder(editor);

  expect(await editor.readNames(incident.id)).toEqual(['DP-1']);
});
