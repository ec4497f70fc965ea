import { SECOND_MS } from '@wildland/core/time/durations';
import type { ServerContext } from '../context';

// Under the 10 s after which Docker kills a process.
const SHUTDOWN_TIMEOUT_MS = 8 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Closes the server once its requests have finished, or after `SHUTDOWN_TIMEOUT_MS`. */
export async function shutDownServer({ server, clock }: ServerContext): Promise<void> {
  // Node closes only the connections that are idle at the start, and keeps the others alive.
  const idleTimer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  // A phone that has lost signal neither finishes its upload nor answers a close frame.
  const cancelTimeout = clock.setTimer(() => {
    server.server.closeAllConnections();
    for (const socket of server.websocketServer.clients) socket.terminate();
  }, SHUTDOWN_TIMEOUT_MS);

  server.log.info('Server shutting down');
  await server.close();
  clearInterval(idleTimer);
  cancelTimeout();
}
