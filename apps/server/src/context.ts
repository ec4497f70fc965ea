import type { Clock } from '@wildland/core/time/clock';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { PaymentGateway } from './billing/paymentGateway';
import type { Config } from './config';
import type { Database } from './db/database';
import type { LiveFireUpstream } from './liveFire/upstream/LiveFireUpstream';
import type { Mailer } from './mail/mailer';
import type { TileUpstream } from './tiles/upstream/TileUpstream';

/** What an entry point supplies. The development entry passes fakes for outside services. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  liveFireUpstream: LiveFireUpstream;
  mailer: Mailer;
  /** Null on a server with no payment configuration. */
  paymentGateway: PaymentGateway | null;
  tileUpstream: TileUpstream;
}

export interface ServerContext extends ServerDependencies {
  server: FastifyInstance;
  pool: Pool;
  db: Database;
}
