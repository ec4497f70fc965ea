import { FakeClock } from '@wildland/core/testing/FakeClock';
import fastify, { type FastifyReply } from 'fastify';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { DiskCache } from '../DiskCache';
import { TileCache } from '../TileCache';
import { TileService } from '../TileService';
import { createHttpTileUpstream } from '../upstream/httpTileUpstream';
import { OPEN_PROVIDER_URLS } from '../upstream/openProviders';
import { createTemporaryDirectory } from './temporaryDirectory';

export type ProviderHandler = (url: string, reply: FastifyReply) => unknown;

export function buildImage(background = 'green', format: 'png' | 'jpeg' = 'png') {
  const image = sharp({ create: { width: 256, height: 256, channels: 4, background } });
  return image.toFormat(format).toBuffer();
}

/** The production tile pipeline, with each provider's host replaced by one local HTTP server. */
export async function startLocalProvider(handleRequest: ProviderHandler, timeoutMs = 20_000) {
  const requestedUrls: string[] = [];
  const server = fastify({ forceCloseConnections: true });
  server.get('/*', async (request, reply) => {
    requestedUrls.push(request.url);
    return handleRequest(request.url, reply);
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  const upstream = createHttpTileUpstream({
    TILE_UPSTREAM_TIMEOUT_MS: timeoutMs,
    TILE_URL_OVERRIDES: Object.fromEntries(
      Object.entries(OPEN_PROVIDER_URLS).map(([id, url]) => [
        id,
        url.replace(/^https:\/\/[^/]+/, origin),
      ]),
    ),
  });
  const clock = new FakeClock();
  const diskCache = await DiskCache.open({
    directory: await createTemporaryDirectory(),
    maxSizeBytes: 1e8,
    onError: console.error,
  });
  const tileService = new TileService(upstream, new TileCache(diskCache, clock));
  onTestFinished(async () => {
    await tileService.stopWorkers();
    await server.close();
  });
  return { upstream, tileService, clock, requestedUrls };
}
