import { systemClock } from '@wildland/core/time/clock';
import { buildServer } from './buildServer';
import { parseConfig } from './config';
import { createHttpTileUpstream } from './tiles/upstream/httpTileUpstream';

const config = parseConfig(process.env);
const { server } = await buildServer({
  config,
  clock: systemClock,
  tileUpstream: createHttpTileUpstream(config),
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.close());
}
await server.listen({ host: config.HOST, port: config.PORT });
