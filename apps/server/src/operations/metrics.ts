import { createHash, timingSafeEqual } from 'node:crypto';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../context';

function isSameSecret(actual: string, expected: string): boolean {
  const getDigest = (text: string): Buffer => createHash('sha256').update(text).digest();
  return timingSafeEqual(getDigest(actual), getDigest(expected));
}

function addGauge(registry: Registry, name: string, help: string, getValue: () => number): void {
  const gauge: Gauge = new Gauge({
    name,
    help,
    registers: [registry],
    collect: () => gauge.set(getValue()),
  });
}

/** Serves Prometheus metrics at `/metrics`, to a scraper that sends `METRICS_TOKEN`. */
export function registerMetrics({ server, pool, config }: ServerContext): void {
  const { METRICS_TOKEN } = config;
  if (METRICS_TOKEN === undefined) return;

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  addGauge(
    registry,
    'websocket_connections',
    'Open device sockets',
    () => server.websocketServer.clients.size,
  );
  addGauge(
    registry,
    'database_pool_connections',
    'Open PostgreSQL connections',
    () => pool.totalCount,
  );
  addGauge(
    registry,
    'database_pool_waiting',
    'Queries waiting for a connection',
    () => pool.waitingCount,
  );
  const requestDurations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from request headers to the end of the response',
    labelNames: ['route', 'status'],
    registers: [registry],
  });

  server.addHook('onResponse', (request, reply, done) => {
    const labels = { route: request.routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDurations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
  server.get('/metrics', { logLevel: 'warn' }, async (request, reply) => {
    if (!isSameSecret(request.headers.authorization ?? '', `Bearer ${METRICS_TOKEN}`)) {
      return reply.code(401).send({ code: 'unauthorized' });
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
