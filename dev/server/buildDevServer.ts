import { systemClock } from '@wildland/core/time/clock';
import { buildServer } from '@wildland/server/buildServer';
import { parseConfig } from '@wildland/server/config';
import type { ServerContext, ServerDependencies } from '@wildland/server/context';
import { registerDevRoutes } from './devRoutes';
import { createDevTiles } from './tiles/devTiles';

export interface DevServerOptions {
  environment: Record<string, string | undefined>;
  overrides?: Partial<ServerDependencies>;
}

/** The production server, with fakes in place of outside services and the `/dev` routes added. */
export async function buildDevServer(options: DevServerOptions): Promise<ServerContext> {
  const devTiles = createDevTiles();
  const config = parseConfig({
    DESKTOP_APP_URL: 'http://localhost:8081',
    ...devTiles.environment,
    ...options.environment,
  });
  const context = await buildServer({
    config,
    clock: systemClock,
    tileUpstream: devTiles.tileUpstream,
    ...options.overrides,
  });
  registerDevRoutes(context);
  devTiles.attachToServer(context);
  return context;
}
