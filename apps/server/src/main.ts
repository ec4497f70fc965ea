import { systemClock } from '@wildland/core/time/clock';
import { findStripeConfig } from './billing/stripe/stripeConfig';
import { createStripeGateway } from './billing/stripe/stripeGateway';
import { buildServer } from './buildServer';
import { parseConfig } from './config';
import { createHttpLiveFireUpstream } from './liveFire/upstream/httpLiveFireUpstream';
import { createSmtpMailer } from './mail/smtpMailer';
import { shutDownServer } from './operations/shutDownServer';
import { createHttpTileUpstream } from './tiles/upstream/httpTileUpstream';

const config = parseConfig(process.env);
const stripeConfig = findStripeConfig(config);
const context = await buildServer({
  config,
  clock: systemClock,
  liveFireUpstream: createHttpLiveFireUpstream(config),
  mailer: createSmtpMailer(config),
  paymentGateway: stripeConfig && createStripeGateway(stripeConfig),
  tileUpstream: createHttpTileUpstream(config),
});

// The handlers stay installed, because npm forwards a signal that the process group also receives.
const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
await context.server.listen({ host: config.HOST, port: config.PORT });
await stopSignal;
await shutDownServer(context);
