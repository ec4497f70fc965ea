import { MINUTE_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import { getFeatures, setUpTestServer } from '../testing/TestServer';
import { createIncidentWithFeature, getRecords } from './testing/syncFixtures';

const server = setUpTestServer();

async function createSharedFeature() {
  const fixture = await createIncidentWithFeature(server);
  return { ...fixture, editor: await server.addMember(fixture.incident, 'editor') };
}

test('notifies only the author of a value that a later concurrent edit replaces', async () => {
  const { owner, editor, postEdit } = await createSharedFeature();
  await postEdit(owner, { name: 'DP-2' }, { ageMs: MINUTE_MS });

  const { response } = await postEdit(editor, { name: 'DP-3' });

  expect(getRecords(response, 'overwrite')).toEqual([]);
  expect(getRecords(await server.postSync(owner), 'overwrite')).toMatchObject([
    { loser: { fields: { name: 'DP-2' } }, winner: { authorId: editor.userId } },
  ]);
});

test('notifies the author of an edit that loses on arrival, once', async () => {
  const { owner, editor, postEdit } = await createSharedFeature();
  await postEdit(owner, { name: 'DP-2' });

  const { response } = await postEdit(editor, { name: 'DP-3' }, { ageMs: MINUTE_MS });

  const nextResponse = await server.postSync(editor, { since: response.cursor });
  expect(getRecords(response, 'overwrite')).toHaveLength(1);
  expect(nextResponse.serverChanges).toEqual([]);
});

test('marks a feature with a conflict record after two edits within 5 s', async () => {
  const { owner, editor, postEdit } = await createSharedFeature();
  await postEdit(owner, { name: 'DP-2' }, { ageMs: 3000 });

  const { response } = await postEdit(editor, { name: 'DP-3' });

  expect(getFeatures(response)).toMatchObject([
    {
      name: 'DP-3',
      conflicts: [{ winner: { fields: { name: 'DP-3' } }, loser: { fields: { name: 'DP-2' } } }],
    },
  ]);
});

test('keeps only the 5 newest conflict records of a feature', async () => {
  const { owner, postEdit } = await createIncidentWithFeature(server);

  for (const name of 'ABCDEFG') await postEdit(owner, { name });

  expect(getFeatures(await server.postSync(owner))[0]?.conflicts).toHaveLength(5);
});

test('only an edit that names a conflict record resolves it', async () => {
  const { owner, editor, postEdit } = await createSharedFeature();
  await postEdit(owner, { name: 'DP-2' });
  await postEdit(editor, { name: 'DP-3' });
  const unrelatedEdit = await postEdit(owner, { notes: 'Gate locked' }, { baseVersion: 3 });
  const resolvedConflictId = getFeatures(unrelatedEdit.response)[0]?.conflicts?.[0]?.id;

  const resolution = await postEdit(
    owner,
    { name: 'DP-2' },
    { baseVersion: 4, resolvedConflictId },
  );

  expect(resolvedConflictId).toBeDefined();
  expect(getFeatures(resolution.response)[0]).not.toHaveProperty('conflicts');
});

test('notifies the author of a relayed change, not the member who sent it', async () => {
  const { owner, editor, postEdit } = await createSharedFeature();
  await postEdit(owner, { name: 'DP-2' });

  const relayedEdit = { authorId: editor.userId, ageMs: MINUTE_MS };
  const { response } = await postEdit(owner, { name: 'DP-3' }, relayedEdit);

  expect(getRecords(response, 'overwrite')).toEqual([]);
  expect(getRecords(await server.postSync(editor), 'overwrite')).toHaveLength(1);
});

test('applies an edit that replaces the value of an author who has no account', async () => {
  const { owner, editor, postEdit } = await createSharedFeature();
  const { change } = await postEdit(owner, { name: 'DP-2' }, { ageMs: MINUTE_MS });
  await server.db
    .updateTable('history')
    .set({ authorId: crypto.randomUUID() })
    .where('changeId', '=', change.changeId)
    .execute();

  const { response } = await postEdit(editor, { name: 'DP-3' });

  expect(getFeatures(response)).toMatchObject([{ name: 'DP-3' }]);
});

test('clamps an edit time in the future to the present', async () => {
  const { owner, postEdit } = await createIncidentWithFeature(server);

  const { response } = await postEdit(owner, { name: 'DP-2' }, { ageMs: -MINUTE_MS });

  expect(getFeatures(response)[0]?.updatedAt).toBeLessThanOrEqual(server.clock.getTimeMs());
});
