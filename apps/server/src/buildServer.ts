import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastify from 'fastify';
import { Pool } from 'pg';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerBillingRoutes } from './billing/billingRoutes';
import type { ServerContext, ServerDependencies } from './context';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { registerDesktopAppRoutes } from './http/desktopAppRoutes';
import { handleRequestError } from './http/errorHandler';
import { registerIncidentRoutes } from './incidents/incidentRoutes';
import { registerRealtimeRoutes } from './realtime/realtimeRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerTileRoutes } from './tiles/tileRoutes';

const CORS_PREFLIGHT_MAX_AGE_S = 7200;

/** Migrates the database and registers every route. The caller starts `server` listening. */
export async function buildServer(dependencies: ServerDependencies): Promise<ServerContext> {
  const { config } = dependencies;
  const server = fastify({
    logger: { level: config.LOG_LEVEL },
    trustProxy: (_address, hopIndex) => hopIndex < config.TRUSTED_PROXY_COUNT,
    // Imported attributes can have these keys, and refusing the request would block the outbox.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });

  const pool = new Pool({ connectionString: config.DATABASE_URL });
  pool.on('error', (error) => server.log.warn(`Idle database connection failed: ${error.message}`));
  const db = createDatabase(pool);
  server.addHook('onClose', () => db.destroy());
  await migrateDatabase(db);

  server.setErrorHandler(handleRequestError);
  await server.register(fastifyCors, {
    origin: new URL(config.DESKTOP_APP_URL).origin,
    maxAge: CORS_PREFLIGHT_MAX_AGE_S,
  });
  await server.register(fastifyCompress, { encodings: ['br', 'gzip'], requestEncodings: ['gzip'] });

  const context: ServerContext = { ...dependencies, server, pool, db };
  registerAuthRoutes(context);
  await registerBillingRoutes(context);
  registerIncidentRoutes(context);
  registerSyncRoutes(context);
  await registerRealtimeRoutes(context);
  await registerTileRoutes(context);
  await registerDesktopAppRoutes(context);
  return context;
}
