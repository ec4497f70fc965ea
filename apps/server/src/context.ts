import type { Clock } from '@wildland/core/time/clock';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Config } from './config';
import type { Database } from './db/database';
import type { TileUpstream } from './tiles/upstream/TileUpstream';

/** What an entry point supplies. The development entry passes fakes for outside services. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  tileUpstream: TileUpstream;
}

export interface ServerContext extends ServerDependencies {
  server: FastifyInstance;
  pool: Pool;
  db: Database;
}
