import { FakeClock } from '@wildland/core/testing/FakeClock';
import { SECOND_MS } from '@wildland/core/time/durations';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/support/startTestServer';
import { startPartialRequest } from '../testing/startPartialRequest';
import { shutDownServer } from './shutDownServer';

async function startServer() {
  const clock = new FakeClock();
  const server = await startTestServer({ overrides: { clock } });
  onTestFinished(server.stopServer);
  return { ...server, clock };
}

test('answers a request in progress, without waiting for its connection to time out', async () => {
  const { context, url } = await startServer();
  const request = await startPartialRequest(url);

  const shutdown = shutDownServer(context);
  await expect.poll(() => context.server.server.listening).toBe(false);
  request.sendBody();
  await shutdown;

  expect(await request.outcome).toBe(401);
});

test('closes the connection of a stalled request after 8 s', async () => {
  const { clock, context, url } = await startServer();
  const request = await startPartialRequest(url);

  await Promise.all([shutDownServer(context), clock.advanceTime(8 * SECOND_MS)]);

  expect(await request.outcome).toBe('ECONNRESET');
});
