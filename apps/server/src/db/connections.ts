import { SECOND_MS } from '@wildland/core/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import { Pool, type ClientConfig } from 'pg';

export function getConnectionConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10 * SECOND_MS,
    // A failed database host closes nothing, and by default the first probe comes after two hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
  };
}

export function createPool(databaseUrl: string, log: FastifyBaseLogger): Pool {
  const pool = new Pool(getConnectionConfig(databaseUrl));
  pool.on('error', (error) => log.warn(`Idle database connection failed: ${error.message}`));
  // A connection that fails while in use rejects its query, and unhandled would also end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}
