import { FakeClock } from '@wildland/core/testing/FakeClock';
import { HOUR_MS, MINUTE_MS } from '@wildland/core/time/durations';
import fastify from 'fastify';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../testing/TestServer';
import { scheduleJob } from './scheduleJob';

const server = setUpTestServer();

/** Starts a replica at `startTimeMs` and closes it after its first poll. */
async function runReplica(name: string, run: () => Promise<void>, startTimeMs = 0) {
  const replica = { ...server.context, server: fastify(), clock: new FakeClock(startTimeMs) };
  scheduleJob(replica, { name, intervalMs: HOUR_MS, run });
  await replica.server.ready();
  await replica.clock.advanceTime(MINUTE_MS);
  await replica.server.close();
}

test('runs a job on one of two replicas', async () => {
  const run = vi.fn();

  await Promise.all([runReplica('shared', run), runReplica('shared', run)]);

  expect(run).toHaveBeenCalledTimes(1);
});

test('runs a job again after its interval, even when it failed', async () => {
  const run = vi.fn().mockRejectedValue(new Error('connection lost'));
  await runReplica('repeated', run);

  await runReplica('repeated', run, HOUR_MS);

  expect(run).toHaveBeenCalledTimes(2);
});
