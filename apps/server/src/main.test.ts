import { once } from 'node:events';
import { reportPositionEndpoint } from '@wildland/core/api/positionEndpoints';
import { systemClock } from '@wildland/core/time/clock';
import { execaNode } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { TestClient } from '../../../test/support/TestClient';
import { buildReport } from './realtime/testing/buildReport';
import { startPartialRequest } from './testing/startPartialRequest';
import { setUpTestServer } from './testing/TestServer';
import { connectSocket, openSocket } from './testing/testSocket';

const server = setUpTestServer({ clock: systemClock });

/** Runs the production entry point as a second replica of `server`. */
async function startServerProcess() {
  const { DATABASE_URL, DESKTOP_APP_URL, SMTP_URL, MAIL_FROM, TILE_CACHE_DIRECTORY } =
    server.context.config;
  const environment = { DATABASE_URL, DESKTOP_APP_URL, SMTP_URL, MAIL_FROM, TILE_CACHE_DIRECTORY };
  const subprocess = execaNode(new URL('main.ts', import.meta.url), {
    nodeOptions: ['--import', 'tsx'],
    env: { ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'debug' },
    stderr: 'inherit',
    reject: false,
  });
  onTestFinished(async () => {
    subprocess.kill('SIGKILL');
    await subprocess;
  });

  const [firstLogLine] = await once(subprocess.stdout, 'data');
  const [url] = String(firstLogLine).match(/http:\/\/[\d.:]+/) ?? [''];
  return { client: new TestClient(url, systemClock), subprocess };
}

test('logs no token or position, even at level debug', async () => {
  const { id, owner } = await server.createIncident();
  const { client, subprocess } = await startServerProcess();
  const report = buildReport(client, id);

  await client.postRequest(owner, reportPositionEndpoint, report);
  (await connectSocket(client, owner)).sendMessage({ type: 'position', ...report });
  await fetch(`${client.url}/sign-in/link?token=${owner.token}`);
  await openSocket(client, `/open?token=${owner.token}`);

  subprocess.kill();
  const { stdout } = await subprocess;
  expect(stdout).toContain(reportPositionEndpoint.path);
  expect(stdout).not.toContain(owner.token);
  expect(stdout).not.toContain(String(report.lon));
});

test('finishes a request in progress when SIGTERM arrives twice', async () => {
  const { client, subprocess } = await startServerProcess();
  const request = await startPartialRequest(client.url);
  const socket = await openSocket(client);

  subprocess.kill('SIGTERM');
  await socket.closeCode;
  subprocess.kill('SIGTERM');
  request.sendBody();

  expect(await request.outcome).toBe(401);
  expect((await subprocess).exitCode).toBe(0);
});
