import { buildIncidentDetails, buildPoint } from '@wildland/core/testing/factories';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, test } from 'vitest';
import { incidentCollection } from '../collections';
import { openSharedIncident, openTestDevice, syncInOrder } from '../testing/testDevice';
import { overwriteNoticeCollection, syncEventCollection } from './syncCollections';

const TABLE_NAMES = ['scopes', 'features', 'history', 'notices', 'incidents', 'memberships'];

const server = setUpTestServer();

/** Copies the sync tables, and returns a function that restores them and changes the epoch. */
async function createBackup() {
  const { pool } = server.context;
  const restoreStatements = ['DELETE FROM scopes'];
  for (const name of TABLE_NAMES) {
    await pool.query(`
      DROP TABLE IF EXISTS backup_${name};
      CREATE TABLE backup_${name} AS TABLE ${name};
      ALTER TABLE backup_${name} DROP COLUMN IF EXISTS byte_count`);
    const { fields } = await pool.query(`TABLE backup_${name} LIMIT 0`);
    const columnNames = fields.map((field) => field.name).join();
    restoreStatements.push(`INSERT INTO ${name} (${columnNames}) TABLE backup_${name}`);
  }
  restoreStatements.push('UPDATE sync_epoch SET epoch = gen_random_uuid()');
  return () => pool.query(restoreStatements.join(';'));
}

test('keeps features that the restored server lacks or holds differently, and says so', async () => {
  const { incident, editor, feature } = await openSharedIncident(server);
  await server.addFeatures(incident, [{ name: 'H-1', geometry: buildPoint() }]);
  const restoreBackup = await createBackup();
  await editor.features.updateFeature(feature, { name: 'DP-2' });
  await editor.features.createFeature(incident.id, { name: 'Spot 1', geometry: buildPoint() });
  await syncInOrder(editor);
  await restoreBackup();

  await syncInOrder(editor);

  expect(await editor.readNames(incident.id)).toEqual(['DP-1', 'H-1']);
  expect(await editor.readNames(null)).toEqual(['DP-2', 'Spot 1']);
  expect(await editor.documents.readDocuments(syncEventCollection)).toMatchObject([
    { cause: 'restore', copyCount: 2 },
  ]);
});

test('still sends unsent edits to the incident, without copying them', async () => {
  const { incident, owner, editor, feature } = await openSharedIncident(server);
  const restoreBackup = await createBackup();
  await server.clock.advanceTime(MINUTE_MS);
  await editor.features.updateFeature(feature, { name: 'DP-2' });
  await editor.features.createFeature(incident.id, { name: 'Spot 1', geometry: buildPoint() });
  await restoreBackup();

  await syncInOrder(editor, owner);

  expect(await owner.readNames(incident.id)).toEqual(['DP-2', 'Spot 1']);
  expect(await editor.readNames(null)).toEqual([]);
});

test('does not mistake a new change for one that had the same version before', async () => {
  const { owner, editor, feature } = await openSharedIncident(server);
  const restoreBackup = await createBackup();
  await editor.features.updateFeature(feature, { notes: 'Old version 2' });
  await syncInOrder(editor);
  await restoreBackup();
  await syncInOrder(owner);
  await owner.features.updateFeature(feature, { name: 'New version 2' });
  await server.clock.advanceTime(MINUTE_MS);
  await editor.features.updateFeature(await editor.readFeature(feature.id), { name: 'DP-3' });

  await syncInOrder(owner, editor, owner);

  expect(await owner.documents.readDocuments(overwriteNoticeCollection)).toMatchObject([
    { lostFields: { name: 'New version 2' } },
  ]);
});

test("creates the user's own incident again when the backup predates it", async () => {
  const device = await openTestDevice(server, await server.createUser());
  const restoreBackup = await createBackup();
  const { id } = await device.incidents.createIncident(buildIncidentDetails());
  await syncInOrder(device);
  await restoreBackup();

  await syncInOrder(device);

  expect(await device.documents.readDocument(incidentCollection, id)).toMatchObject({ version: 1 });
});
