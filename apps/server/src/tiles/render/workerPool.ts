import { availableParallelism } from 'node:os';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { Piscina } from 'piscina';

/** Runs the default export of the module at `moduleUrl` on threads started on demand. */
export function createWorkerPool<Task, Output>(moduleUrl: string): Piscina<Task, Output> {
  return new Piscina({
    filename: moduleUrl,
    execArgv: moduleUrl.endsWith('.ts') ? ['--import', 'tsx'] : [],
    minThreads: 0,
    // Half of the cores stay free for sync and PostgreSQL.
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: 10 * MINUTE_MS,
  });
}
