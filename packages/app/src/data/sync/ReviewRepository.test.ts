import { getSyncState } from '@wildland/core/sync/syncState';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, test } from 'vitest';
import { openSharedIncident, syncInOrder, type TestDevice } from '../testing/testDevice';
import type { ConflictChoice } from './ReviewRepository';
import { overwriteNoticeCollection, rejectedEditCollection } from './syncCollections';

const server = setUpTestServer();

/** The owner renames the feature "Earlier", and the editor renames it "Later" after `intervalMs`. */
async function createConcurrentEdits(intervalMs: number) {
  const shared = await openSharedIncident(server);
  const { owner, editor, feature } = shared;
  await owner.features.updateFeature(feature, { name: 'Earlier' });
  await server.clock.advanceTime(intervalMs);
  await editor.features.updateFeature(feature, { name: 'Later' });
  await syncInOrder(owner, editor, owner);

  async function resolveConflict(device: TestDevice, choice: ConflictChoice) {
    const current = await device.readFeature(feature.id);
    await device.reviews.resolveConflict(current, current.conflicts[0], choice);
  }
  return { ...shared, resolveConflict };
}

test.each([
  ['winner', ['Later']],
  ['loser', ['Earlier']],
  ['both', ['Earlier', 'Later']],
] as const)('keeping %s leaves %j on every device', async (choice, expectedNames) => {
  const { incident, owner, editor, feature, resolveConflict } = await createConcurrentEdits(2000);

  await resolveConflict(editor, choice);
  await syncInOrder(editor, owner);

  expect(await owner.readNames(incident.id)).toEqual(expectedNames);
  expect(getSyncState(await owner.readFeature(feature.id))).toBe('synced');
});

test('two editors who keep both create one feature', async () => {
  const { incident, owner, editor, resolveConflict } = await createConcurrentEdits(2000);

  await resolveConflict(owner, 'both');
  await resolveConflict(editor, 'both');
  await syncInOrder(editor, owner);

  expect(await owner.readNames(incident.id)).toEqual(['Earlier', 'Later']);
});

test('resolving a conflict dismisses the notice about the same values', async () => {
  const { owner, resolveConflict } = await createConcurrentEdits(2000);

  await resolveConflict(owner, 'winner');

  expect(await owner.documents.readDocuments(overwriteNoticeCollection)).toEqual([]);
});

test('a notice disappears when someone else puts its values back', async () => {
  const { owner, editor, resolveConflict } = await createConcurrentEdits(2000);

  await resolveConflict(editor, 'loser');
  await syncInOrder(editor, owner);

  expect(await owner.documents.readDocuments(overwriteNoticeCollection)).toEqual([]);
});

test('the author of an overwritten value can put it back', async () => {
  const { incident, owner, editor, feature } = await createConcurrentEdits(MINUTE_MS);
  const [notice] = await owner.documents.readDocuments(overwriteNoticeCollection);

  await owner.reviews.restoreLostValues(await owner.readFeature(feature.id), notice);
  await syncInOrder(owner, editor);

  expect(await editor.readNames(incident.id)).toEqual(['Earlier']);
});

test('an edit rejected while the incident was archived can be sent again', async () => {
  const { incident, owner, editor, feature } = await openSharedIncident(server);
  const original = { ...incident, localChangeIds: [] };
  await editor.features.updateFeature(feature, { name: 'DP-2' });
  await owner.incidents.updateIncident(original, { status: 'archived' });
  await syncInOrder(owner, editor);
  const archived = { ...original, version: 2, status: 'archived' as const };
  await owner.incidents.updateIncident(archived, { status: 'active' });
  const [rejectedEdit] = await editor.documents.readDocuments(rejectedEditCollection);

  await editor.reviews.retryRejectedEdit(rejectedEdit);
  await syncInOrder(owner, editor, owner);

  expect(await owner.readNames(incident.id)).toEqual(['DP-2']);
});
