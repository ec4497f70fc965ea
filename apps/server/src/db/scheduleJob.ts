import { MINUTE_MS } from '@wildland/core/time/durations';
import type { ServerContext } from '../context';

const POLL_INTERVAL_MS = MINUTE_MS;

interface Job {
  name: string;
  intervalMs: number;
  run: () => Promise<unknown>;
}

/** Records the start of a run. Returns false when any replica started one within `intervalMs`. */
async function claimRun({ db, clock }: ServerContext, { name, intervalMs }: Job): Promise<boolean> {
  const nowMs = clock.getTimeMs();
  const startedAt = new Date(nowMs);
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('scheduledJobs')
    .values({ name, startedAt })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ startedAt })
        .where('scheduledJobs.startedAt', '<=', new Date(nowMs - intervalMs)),
    )
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Runs `job` once per `intervalMs` across all replicas, until the server closes. */
export function scheduleJob(context: ServerContext, job: Job): void {
  const { server, clock } = context;
  let currentPoll = Promise.resolve();
  let cancelTimer = clock.setTimer(startPoll, POLL_INTERVAL_MS);

  async function runIfDue(): Promise<void> {
    try {
      if (await claimRun(context, job)) await job.run();
    } catch (error) {
      server.log.error({ stack: (error as Error).stack }, `Scheduled job ${job.name} failed`);
    }
    cancelTimer = clock.setTimer(startPoll, POLL_INTERVAL_MS);
  }

  function startPoll(): void {
    currentPoll = runIfDue();
  }

  server.addHook('preClose', async () => {
    await currentPoll;
    cancelTimer();
  });
}
