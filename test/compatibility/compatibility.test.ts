import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { decodeTransfer } from '@wildland/core/featureTransfer/transferCodec';
import { systemClock } from '@wildland/core/time/clock';
import { createSession } from '@wildland/server/auth/sessions';
import SqliteDatabase from 'better-sqlite3';
import { Client } from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildDevServer } from '../../dev/server/buildDevServer';
import { featureCollection } from '../../packages/app/src/data/collections';
import { overwriteNoticeCollection } from '../../packages/app/src/data/sync/syncCollections';
import { createSqliteAdapter, openSqliteDevice } from '../support/sqliteDevice';
import { createTemporaryDatabase } from '../support/temporaryDatabase';
import { getFeatures, TestClient } from '../support/TestClient';

const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures');

const EXPECTED_FEATURES = [
  { name: 'DP-3', notes: 'Gate locked', conflicts: [{ loser: { fields: { name: 'DP-2' } } }] },
  { name: 'Spot 1' },
];

function sortByName(features: { name: string }[]) {
  return features.sort((a, b) => a.name.localeCompare(b.name));
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('data stored by %s', (fixtureName) => {
  function readFixture(fileName: string) {
    return readFileSync(join(FIXTURE_DIRECTORY, fixtureName, fileName), 'utf8');
  }

  async function startStoredServer() {
    const { url: DATABASE_URL, dropDatabase } = await createTemporaryDatabase();
    onTestFinished(dropDatabase);
    const client = new Client(DATABASE_URL);
    await client.connect();
    await client.query(readFixture('server.sql')).finally(() => client.end());
    const context = await buildDevServer({ environment: { DATABASE_URL, LOG_LEVEL: 'error' } });
    onTestFinished(() => context.server.close());
    return { context, url: await context.server.listen({ host: '127.0.0.1', port: 0 }) };
  }

  function openStoredDevice(apiUrl = 'http://server.invalid') {
    const directory = mkdtempSync(join(tmpdir(), 'device-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    const databasePath = join(directory, 'device.db');
    new SqliteDatabase(databasePath).exec(readFixture('device.sql')).close();
    return openSqliteDevice(apiUrl, createSqliteAdapter(databasePath));
  }

  test('the device database opens with its features', async () => {
    const { documents } = await openStoredDevice();

    expect(sortByName(await documents.readDocuments(featureCollection))).toMatchObject(
      EXPECTED_FEATURES,
    );
  });

  test('the device database opens with its overwrite notices', async () => {
    const { documents } = await openStoredDevice();

    expect(await documents.readDocuments(overwriteNoticeCollection)).toMatchObject([
      { lostFields: { name: 'DP-2' } },
    ]);
  });

  test("the server database migrates and accepts the device's unsent changes", async () => {
    const { context, url } = await startStoredServer();
    const device = await openStoredDevice(url);
    const { account } = device.session.state.getState();
    const token = await createSession(context, account.userId);
    await device.session.startSession({ account, token });

    await device.sync.requestSync();

    const response = await new TestClient(url, systemClock).postSync({ token });
    expect(sortByName(getFeatures(response))).toMatchObject(EXPECTED_FEATURES);
  });

  test('the transfer decodes', () => {
    const result = decodeTransfer(Buffer.from(readFixture('transfer.base64'), 'base64'));

    expect(result.value.items.map(({ feature }) => feature)).toMatchObject(EXPECTED_FEATURES);
  });
});
