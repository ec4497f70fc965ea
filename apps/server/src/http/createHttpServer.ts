import { createGunzip } from 'node:zlib';
import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyHelmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import fastify, { type FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { handleRequestError } from './errorHandler';
import { RequestLogController, serializeRequest } from './requestLogging';

const CORS_PREFLIGHT_MAX_AGE_S = 7200;
// Each chunk is a round trip to the thread pool. The default of 16 KB takes five times as long.
const GUNZIP_CHUNK_BYTES = 256 * 1024;

const SECURITY_HEADERS: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    directives: {
      // The desktop app loads commercial tiles, and files to import, from other hosts.
      connectSrc: ["'self'", 'https:', 'blob:', 'data:'],
      imgSrc: ["'self'", 'https:', 'blob:', 'data:'],
      // MapLibre's worker, the PDF that is printed, and the image decoders of pdf.js.
      workerSrc: ["'self'", 'blob:'],
      frameSrc: ['blob:'],
      objectSrc: ['blob:'],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      upgradeInsecureRequests: null,
    },
  },
  // The app watches the payment window that it opens.
  crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
  // Tile providers restrict a key by the origin that uses it.
  referrerPolicy: { policy: 'strict-origin' },
};

/** A server with logging, error handling, security headers and compression, and no routes. */
export async function createHttpServer(config: Config): Promise<FastifyInstance> {
  const proxyCount = config.TRUSTED_PROXY_COUNT;
  const server = fastify({
    logger: {
      level: config.LOG_LEVEL,
      serializers: { req: serializeRequest },
      // @fastify/websocket logs the whole URL of a refused upgrade under this key.
      redact: ['path'],
    },
    logController: new RequestLogController(),
    // If a local proxy were not trusted, every client would share its address and its rate limits.
    trustProxy:
      proxyCount === undefined ? 'loopback' : (_address, hopIndex) => hopIndex < proxyCount,
    // Imported attributes can have these keys, and refusing the request would block the outbox.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  server.setErrorHandler(handleRequestError);
  await server.register(fastifyHelmet, SECURITY_HEADERS);
  await server.register(fastifyCors, {
    origin: new URL(config.DESKTOP_APP_URL).origin,
    maxAge: CORS_PREFLIGHT_MAX_AGE_S,
  });
  await server.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip'],
    zlib: { createGunzip: () => createGunzip({ chunkSize: GUNZIP_CHUNK_BYTES }) },
  });
  return server;
}
