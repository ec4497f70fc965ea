import { systemClock } from '@wildland/core/time/clock';
import type { ServerContext } from '@wildland/server/context';
import { buildDevServer, type DevServerOptions } from './buildDevServer';
import { loadEnvironment } from './environment';
import { createFakeLiveFire, SAMPLE_AREA_ZONE } from './fakeLiveFire';
import { ensureDatabase, getDevDatabaseName } from './localPostgres';
import { seedDemoAttachments } from './seed/seedDemoAttachments';
import { seedDemoIncident } from './seed/seedDemoIncident';
import { simulateDemoMembers } from './seed/simulateDemoMembers';

/** Creates, migrates and seeds the development database, and starts the server on it. */
export async function startDevServer(options: DevServerOptions): Promise<ServerContext> {
  const context = await buildDevServer({
    overrides: { liveFireUpstream: createFakeLiveFire(systemClock, SAMPLE_AREA_ZONE) },
    ...options,
    environment: {
      LOG_LEVEL: 'warn',
      ...loadEnvironment(),
      ...options.environment,
      DATABASE_URL: await ensureDatabase(getDevDatabaseName()),
    },
  });
  if (await seedDemoIncident(context)) await seedDemoAttachments(context);
  await simulateDemoMembers(context);
  await context.server.listen({ host: context.config.HOST, port: context.config.PORT });
  return context;
}
