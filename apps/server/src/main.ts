import { systemClock } from '@wildland/core/time/clock';
import { findStripeConfig } from './billing/stripe/stripeConfig';
import { createStripeGateway } from './billing/stripe/stripeGateway';
import { buildServer } from './buildServer';
import { parseConfig } from './config';
import { createHttpLiveFireUpstream } from './liveFire/upstream/httpLiveFireUpstream';
import { createSmtpMailer } from './mail/smtpMailer';
import { createHttpTileUpstream } from './tiles/upstream/httpTileUpstream';

const config = parseConfig(process.env);
const stripeConfig = findStripeConfig(config);
const { server } = await buildServer({
  config,
  clock: systemClock,
  liveFireUpstream: createHttpLiveFireUpstream(config),
  mailer: createSmtpMailer(config),
  paymentGateway: stripeConfig && createStripeGateway(stripeConfig),
  tileUpstream: createHttpTileUpstream(config),
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close());
}
await server.listen({ host: config.HOST, port: config.PORT });
