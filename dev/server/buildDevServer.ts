import { systemClock } from '@wildland/core/time/clock';
import { buildServer } from '@wildland/server/buildServer';
import { parseConfig } from '@wildland/server/config';
import type { ServerContext, ServerDependencies } from '@wildland/server/context';
import { registerDevRoutes } from './devRoutes';

export interface DevServerOptions {
  environment: Record<string, string | undefined>;
  overrides?: Partial<ServerDependencies>;
}

/** The production server, with fakes in place of outside services and the `/dev` routes added. */
export async function buildDevServer(options: DevServerOptions): Promise<ServerContext> {
  const config = parseConfig({ DESKTOP_APP_URL: 'http://localhost:8081', ...options.environment });
  const context = await buildServer({ config, clock: systemClock, ...options.overrides });
  registerDevRoutes(context);
  return context;
}
