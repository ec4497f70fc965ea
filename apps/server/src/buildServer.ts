import { registerAttachmentRoutes } from './attachments/attachmentRoutes';
import { registerAuthRoutes } from './auth/authRoutes';
import { registerBillingRoutes } from './billing/billingRoutes';
import type { ServerContext, ServerDependencies } from './context';
import { createPool } from './db/connections';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createHttpServer } from './http/createHttpServer';
import { registerDesktopAppRoutes } from './http/desktopAppRoutes';
import { registerPhoneLinkRoutes } from './http/phoneLinkRoutes';
import { registerIncidentRoutes } from './incidents/incidentRoutes';
import { registerLiveFireRoutes } from './liveFire/liveFireRoutes';
import { registerHealthRoutes } from './operations/healthRoutes';
import { registerMetrics } from './operations/metrics';
import { registerOpenApiRoute } from './operations/openApi';
import { registerRealtimeRoutes } from './realtime/realtimeRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerTileRoutes } from './tiles/tileRoutes';

/** Migrates the database and registers every route. The caller starts `server` listening. */
export async function buildServer(dependencies: ServerDependencies): Promise<ServerContext> {
  const { config } = dependencies;
  const server = await createHttpServer(config);

  const pool = createPool(config.DATABASE_URL, server.log);
  const db = createDatabase(pool);
  server.addHook('onClose', () => db.destroy());
  await migrateDatabase(db);

  const context: ServerContext = { ...dependencies, server, pool, db };
  registerHealthRoutes(context);
  registerMetrics(context);
  registerOpenApiRoute(context);
  registerAuthRoutes(context);
  await registerBillingRoutes(context);
  registerIncidentRoutes(context);
  registerSyncRoutes(context);
  registerAttachmentRoutes(context);
  registerLiveFireRoutes(context);
  await registerRealtimeRoutes(context);
  await registerTileRoutes(context);
  registerPhoneLinkRoutes(context);
  await registerDesktopAppRoutes(context);
  return context;
}
