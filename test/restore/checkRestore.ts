import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { buildPoint } from '@wildland/core/testing/factories';
import { systemClock } from '@wildland/core/time/clock';
import { buildDevServer } from '../../dev/server/buildDevServer';
import { openSharedIncident, syncInOrder } from '../../packages/app/src/data/testing/testDevice';
import { startTestServer } from '../support/startTestServer';
import { TestClient } from '../support/TestClient';

// Follows the operator's procedure in docs/sync.md with PostgreSQL's own tools.
const { url, context, stopServer } = await startTestServer();
const { DATABASE_URL } = context.config;
let { server } = context;

function runTool(command: string, args: string[], input?: Buffer): Buffer {
  return execFileSync(command, ['--dbname', DATABASE_URL, ...args], { input });
}

try {
  const { incident, owner, editor, feature } = await openSharedIncident(
    new TestClient(url, systemClock),
  );
  const backup = runTool('pg_dump', ['--format=custom']);
  await editor.features.updateFeature(feature, { name: 'After the backup' });
  await syncInOrder(editor);
  await editor.features.createFeature(incident.id, { name: 'Unsent', geometry: buildPoint() });

  await server.close();
  runTool('pg_restore', ['--clean', '--single-transaction'], backup);
  runTool('psql', ['--command', 'UPDATE sync_epoch SET epoch = gen_random_uuid()']);
  ({ server } = await buildDevServer({ environment: { DATABASE_URL, LOG_LEVEL: 'error' } }));
  await server.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });

  await syncInOrder(editor, owner);
  assert.deepEqual(await owner.readNames(incident.id), ['DP-1', 'Unsent']);
  assert.deepEqual(await editor.readNames(incident.id), ['DP-1', 'Unsent']);
  assert.deepEqual(await editor.readNames(null), ['After the backup']);
  console.log('Both devices recovered from the restore, and no edit was lost.');
} finally {
  await server.close();
  await stopServer();
}
