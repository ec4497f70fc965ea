import { setMemberRoleEndpoint } from '@wildland/core/api/incidentEndpoints';
import { NO_ENTITLEMENT } from '@wildland/core/model/entitlement';
import { getSyncState } from '@wildland/core/sync/syncState';
import { buildIncidentDetails, buildPoint } from '@wildland/core/testing/factories';
import { buildSyncResponse } from '@wildland/core/testing/syncFactories';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { writeEntitlement } from '@wildland/server/billing/entitlements';
import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, test, vi } from 'vitest';
import { openSharedIncident, openTestDevice, syncInOrder } from '../testing/testDevice';
import { DeviceSyncStore } from './DeviceSyncStore';
import { overwriteNoticeCollection, rejectedEditCollection } from './syncCollections';

const server = setUpTestServer();

test('consecutive offline edits on one device are not concurrent with each other', async () => {
  const { editor, feature } = await openSharedIncident(server);
  const renamed = await editor.features.updateFeature(feature, { name: 'DP-2' });
  await editor.features.updateFeature(renamed, { name: 'DP-3' });

  await syncInOrder(editor);

  expect(getSyncState(await editor.readFeature(feature.id))).toBe('synced');
  expect(await editor.documents.readDocuments(overwriteNoticeCollection)).toEqual([]);
});

test('a form does not revert a field that changed while it was open', async () => {
  const { owner, editor, feature } = await openSharedIncident(server);
  await owner.features.updateFeature(feature, { notes: 'Gate locked' });
  await syncInOrder(owner, editor);

  await editor.features.updateFeature(feature, { name: 'DP-2', notes: feature.notes });
  await syncInOrder(editor, owner);

  expect(await owner.readFeature(feature.id)).toMatchObject({ name: 'DP-2', notes: 'Gate locked' });
});

test('a form that overwrites a value pulled while it was open notifies that author', async () => {
  const { owner, editor, feature } = await openSharedIncident(server);
  await owner.features.updateFeature(feature, { name: 'DP-2' });
  await syncInOrder(owner, editor);
  await server.clock.advanceTime(MINUTE_MS);

  await editor.features.updateFeature(feature, { name: 'DP-3' });
  await syncInOrder(editor, owner);

  expect(await owner.documents.readDocuments(overwriteNoticeCollection)).toMatchObject([
    { lostFields: { name: 'DP-2' } },
  ]);
});

test('an edit made after a concurrent delete brings the feature back', async () => {
  const { incident, owner, editor, feature } = await openSharedIncident(server);
  await owner.features.updateFeature(feature, { deleted: true });
  await server.clock.advanceTime(MINUTE_MS);
  await editor.features.updateFeature(feature, { name: 'DP-2' });

  await syncInOrder(editor, owner);

  expect(await owner.readNames(incident.id)).toEqual(['DP-2']);
});

test('skips a pulled row for a feature that has outbox entries', async () => {
  const { incident, owner, feature } = await openSharedIncident(server);
  await owner.features.updateFeature(feature, { name: 'Unsent' });
  const serverChanges = [{ type: 'feature' as const, record: { ...feature, version: 2 } }];

  const response = buildSyncResponse({ serverChanges, account: incident.owner.account });
  await new DeviceSyncStore(owner).applyResponse([], response);

  expect(await owner.readFeature(feature.id)).toMatchObject({ name: 'Unsent', version: 1 });
});

test('a change whose acknowledgement could not be stored is resent and applied once', async () => {
  const { editor, feature } = await openSharedIncident(server);
  await editor.features.updateFeature(feature, { name: 'DP-2' });
  const { adapter } = await editor.services.openDatabaseDriver();
  vi.spyOn(adapter, 'batch').mockImplementationOnce((_operations, callback) =>
    callback({ error: new Error('Disk full') }),
  );

  await syncInOrder(editor, editor);

  expect(await editor.readFeature(feature.id)).toMatchObject({ version: 2, localChangeIds: [] });
});

test("keeps rejected edits for review, and returns the map to the server's state", async () => {
  const { incident, editor, editorKey, feature } = await openSharedIncident(server);
  await editor.features.updateFeature(feature, { name: 'DP-2' });
  await editor.features.createFeature(incident.id, { name: 'Spot 1', geometry: buildPoint() });
  await server.postRequest(incident.owner, setMemberRoleEndpoint, { ...editorKey, role: 'viewer' });

  await syncInOrder(editor);

  const rejectedEdits = await editor.documents.readDocuments(rejectedEditCollection);
  expect(rejectedEdits.map((edit) => edit.fields.name).sort()).toEqual(['DP-2', 'Spot 1']);
  expect(await editor.readNames(incident.id)).toEqual(['DP-1']);
});

test('an edit waits through an expired subscription and is sent after renewal', async () => {
  const { incident, owner, editor, editorKey, feature } = await openSharedIncident(server);
  await editor.features.updateFeature(feature, { name: 'DP-2' });
  await writeEntitlement(server.db, editorKey.userId, { ...NO_ENTITLEMENT, status: 'expired' });
  await syncInOrder(editor, owner);
  const namesWhilePaused = await owner.readNames(incident.id);

  await writeEntitlement(server.db, editorKey.userId, { ...NO_ENTITLEMENT, status: 'active' });
  await syncInOrder(editor, owner);

  expect([namesWhilePaused, await owner.readNames(incident.id)]).toEqual([['DP-1'], ['DP-2']]);
});

test("signing in sends what was made without an account to the user's other devices", async () => {
  const device = await openTestDevice(server);
  const { id } = await device.incidents.createIncident(buildIncidentDetails());
  await device.features.createFeature(id, { name: 'H-1', geometry: buildPoint() });
  await device.features.createFeature(null, { name: 'Truck', geometry: buildPoint() });
  const user = await server.createUser();

  await device.session.startSession(user);
  await syncInOrder(device);

  const { readNames } = await openTestDevice(server, user);
  expect([await readNames(id), await readNames(null)]).toEqual([['H-1'], ['Truck']]);
});

test('text with NUL characters and lone surrogates does not block the outbox', async () => {
  const device = await openTestDevice(server, await server.createUser());
  const text = 'a\u0000b\ud83d';
  const { id } = await device.incidents.createIncident(buildIncidentDetails({ name: text }));
  const fields = { name: text, notes: text, attributes: { [text]: text }, geometry: buildPoint() };
  const feature = await device.features.createFeature(id, fields);

  await syncInOrder(device);

  expect(await device.readFeature(feature.id)).toMatchObject({ version: 1, notes: text });
});
