import { buildIncidentChange } from '@wildland/core/testing/syncFactories';
import { DAY_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import { getFeatures, setUpTestServer } from '../testing/TestServer';
import { purgeDeletedRecords } from './purge';
import { createIncidentWithFeature, getRecords } from './testing/syncFixtures';

const server = setUpTestServer();

function purgeAfterDays(dayCount: number) {
  return purgeDeletedRecords(server.db, server.clock.getTimeMs() + dayCount * DAY_MS);
}

/** A deleted feature that has a conflict record and a notice. */
async function createDeletedFeature() {
  const fixture = await createIncidentWithFeature(server);
  await fixture.postEdit(fixture.owner, { name: 'Waypoint 2' });
  await fixture.postEdit(fixture.owner, { name: 'Waypoint 3' });
  const { response } = await fixture.postEdit(fixture.owner, { deleted: true });
  return { ...fixture, cursor: response.cursor };
}

async function readScopeContent(scopeId: string) {
  const tables = ['features', 'history', 'notices'] as const;
  const queries = [
    ...tables.map((table) =>
      server.db.selectFrom(table).selectAll().where('scopeId', '=', scopeId),
    ),
    server.db.selectFrom('incidents').selectAll().where('incidentId', '=', scopeId),
  ];
  return JSON.stringify(await Promise.all(queries.map((query) => query.execute())));
}

test('keeps a deleted feature for 29 days', async () => {
  const { owner } = await createDeletedFeature();

  await purgeAfterDays(29);

  expect(getFeatures(await server.postSync(owner))).toMatchObject([{ deleted: true }]);
});

test('counts the 30 days from when a delete made offline reached the server', async () => {
  const { owner, postEdit } = await createIncidentWithFeature(server);
  await postEdit(owner, { deleted: true }, { ageMs: 40 * DAY_MS });

  await purgeAfterDays(1);

  expect(getFeatures(await server.postSync(owner))).toMatchObject([{ deleted: true }]);
});

test('erases the content, history and notices of a feature after 30 days', async () => {
  const { incident } = await createDeletedFeature();

  await purgeAfterDays(30);

  expect(await readScopeContent(incident.id)).not.toContain('Waypoint');
});

test('sends a tombstone to a device that had pulled the deleted feature', async () => {
  const { owner, creation, cursor } = await createDeletedFeature();
  await purgeAfterDays(30);

  const response = await server.postSync(owner, { since: cursor });

  expect(getRecords(response, 'tombstone')).toEqual([{ id: creation.featureId }]);
});

test('acknowledges a resent creation of a purged feature without recreating it', async () => {
  const { owner, creation } = await createDeletedFeature();
  await purgeAfterDays(30);

  const response = await server.postSync(owner, { changes: [creation] });

  expect(response.rejected).toEqual([]);
  expect(getFeatures(response)).toEqual([]);
});

test('rejects a new change to a purged feature', async () => {
  const { owner, creation, postEdit } = await createDeletedFeature();
  await purgeAfterDays(30);

  const { response } = await postEdit(owner, creation.fields);

  expect(response.rejected).toMatchObject([{ reason: 'purged' }]);
});

test('erases a deleted incident but still sends its removal', async () => {
  const { incident, owner, cursor } = await createIncidentWithFeature(server);
  const deletion = { incidentId: incident.id, baseVersion: 1, fields: { deleted: true } };
  await server.postSync(owner, { changes: [buildIncidentChange(deletion)] });

  await purgeAfterDays(30);

  const response = await server.postSync(owner, { since: cursor });
  expect(await readScopeContent(incident.id)).not.toMatch(/Waypoint|Ridge/);
  expect(getRecords(response, 'removal')).toMatchObject([{ reason: 'deleted' }]);
});
