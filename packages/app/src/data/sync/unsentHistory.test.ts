import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, test } from 'vitest';
import { openSharedIncident } from '../testing/testDevice';
import { getUnsentVersion } from './unsentHistory';

const server = setUpTestServer();

/** Saves each of `edits` to a synced feature, and returns the version that each one left. */
async function listVersions(...edits: object[]) {
  const { editor, feature: syncedFeature } = await openSharedIncident(server);
  let feature = syncedFeature;
  for (const fields of edits) feature = await editor.features.updateFeature(feature, fields);
  return feature.localChangeIds.map((id) => getUnsentVersion(editor.outbox, feature, id));
}

test('a version has the synced value of a field that only a later change wrote', async () => {
  const versions = await listVersions({ notes: 'Narrow' }, { name: 'DP-2' });

  expect(versions.map(({ name }) => name)).toEqual(['DP-1', 'DP-2']);
});

test('a version has the value of the last change up to it that wrote the field', async () => {
  const versions = await listVersions({ name: 'DP-2' }, { notes: 'Narrow' }, { name: 'DP-3' });

  expect(versions.map(({ name }) => name)).toEqual(['DP-2', 'DP-2', 'DP-3']);
});
