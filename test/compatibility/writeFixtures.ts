import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPoint } from '@wildland/core/testing/factories';
import { buildTransferBytes } from '@wildland/core/testing/transferFactories';
import { systemClock } from '@wildland/core/time/clock';
import { featureCollection } from '../../packages/app/src/data/collections';
import { postConcurrentEdits } from '../support/concurrentEdits';
import { createSqliteAdapter, openSqliteDevice } from '../support/sqliteDevice';
import { startTestServer } from '../support/startTestServer';
import { TestClient } from '../support/TestClient';
import { dumpPostgres, dumpSqlite } from './databaseDumps';

const fixtureName = process.argv[2];
if (!fixtureName) {
  console.error('Usage: npm run -s fixtures:write -- NAME');
  process.exit(2);
}
const outputDirectory = join(import.meta.dirname, 'fixtures', fixtureName);
if (existsSync(outputDirectory)) {
  console.error(`${outputDirectory} exists, and a released fixture must not be rewritten.`);
  process.exit(2);
}

const { url, context, stopServer } = await startTestServer();
const client = new TestClient(url, systemClock);
const incident = await client.createIncident();
const editor = await client.addMember(incident, 'editor', { callsign: 'DOZER 2' });
const [creation] = await client.addFeatures(incident, [{ name: 'DP-1', geometry: buildPoint() }]);
await postConcurrentEdits(client, creation, [
  [editor, { name: 'DP-2' }, 2000],
  [incident.owner, { name: 'DP-3' }],
]);

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'fixtures-'));
const databasePath = join(temporaryDirectory, 'device.db');
const device = await openSqliteDevice(url, createSqliteAdapter(databasePath));
await device.session.startSession(editor);
await device.sync.requestSync();
const dropPoint = await device.documents.readDocument(featureCollection, creation.featureId);
await device.features.updateFeature(dropPoint, { notes: 'Gate locked' });
const spotFire = await device.features.createFeature(incident.id, {
  name: 'Spot 1',
  geometry: buildPoint(),
});
const transfer = await device.transfers.buildTransfer([dropPoint.id, spotFire.id]);

mkdirSync(outputDirectory);
writeFileSync(join(outputDirectory, 'server.sql'), dumpPostgres(context.config.DATABASE_URL));
writeFileSync(join(outputDirectory, 'device.sql'), dumpSqlite(databasePath));
writeFileSync(
  join(outputDirectory, 'transfer.base64'),
  Buffer.from(buildTransferBytes(transfer)).toString('base64'),
);

await stopServer();
rmSync(temporaryDirectory, { recursive: true });
