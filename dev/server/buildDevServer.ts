import { systemClock } from '@wildland/core/time/clock';
import { buildServer } from '@wildland/server/buildServer';
import { parseConfig } from '@wildland/server/config';
import type { ServerContext, ServerDependencies } from '@wildland/server/context';
import { registerDevBillingRoutes } from './devBillingRoutes';
import { DevInbox } from './DevInbox';
import { registerDevRoutes } from './devRoutes';
import { createFakeLiveFire } from './fakeLiveFire';
import { FakePaymentGateway } from './FakePaymentGateway';
import { createDevTiles, type DevTileOptions } from './tiles/devTiles';

export interface DevServerOptions {
  environment: Record<string, string | undefined>;
  overrides?: Partial<ServerDependencies>;
  tiles?: DevTileOptions;
}

/** The production server, with fakes in place of outside services and the `/dev` routes added. */
export async function buildDevServer(options: DevServerOptions): Promise<ServerContext> {
  const devTiles = createDevTiles(options.tiles);
  const config = parseConfig({
    DESKTOP_APP_URL: 'http://localhost:8081',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'sign-in@mail.invalid',
    ...devTiles.environment,
    ...options.environment,
  });
  const clock = options.overrides?.clock ?? systemClock;
  const mailer = new DevInbox(clock);
  const paymentGateway = new FakePaymentGateway(clock);
  const context = await buildServer({
    config,
    clock,
    liveFireUpstream: createFakeLiveFire(clock),
    mailer,
    paymentGateway,
    tileUpstream: devTiles.tileUpstream,
    ...options.overrides,
  });
  registerDevRoutes(context);
  registerDevBillingRoutes(context, paymentGateway);
  context.server.get('/dev/mail', () => mailer.mails);
  devTiles.attachToServer(context);
  return context;
}
