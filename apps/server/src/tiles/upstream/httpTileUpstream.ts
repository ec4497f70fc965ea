import { createFailure, createSuccess } from '@wildland/core/result';
import { detectTileContentType } from '@wildland/core/tiles/tileFormat';
import pLimit, { type LimitFunction } from 'p-limit';
import type { TileConfig } from '../tileConfig';
import { expandUrlTemplate, OPEN_PROVIDER_URLS, type OpenProviderId } from './openProviders';
import type { TileResult, TileUpstream } from './TileUpstream';

export const MAX_CONCURRENT_REQUESTS_PER_PROVIDER = 16;
const MAX_QUEUED_REQUESTS_PER_PROVIDER = 1000;

async function fetchBytes(url: string, timeoutMs: number): Promise<TileResult> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (response.status === 200) return createSuccess(bytes);
    return createFailure(response.status === 404 ? 'not_found' : 'unavailable');
  } catch {
    return createFailure('unavailable');
  }
}

export function createHttpTileUpstream(
  config: Pick<TileConfig, 'TILE_URL_OVERRIDES' | 'TILE_UPSTREAM_TIMEOUT_MS'>,
): TileUpstream {
  // One queue for each provider, so that one that hangs does not block the others.
  const queues = new Map<OpenProviderId, LimitFunction>();

  async function enqueueRequest(providerId: OpenProviderId, url: string): Promise<TileResult> {
    const queue = queues.get(providerId) ?? pLimit(MAX_CONCURRENT_REQUESTS_PER_PROVIDER);
    queues.set(providerId, queue);
    if (queue.pendingCount >= MAX_QUEUED_REQUESTS_PER_PROVIDER) return createFailure('unavailable');
    return queue(fetchBytes, url, config.TILE_UPSTREAM_TIMEOUT_MS);
  }

  return {
    async fetchTile(providerId, tile) {
      const urlTemplate = config.TILE_URL_OVERRIDES[providerId] ?? OPEN_PROVIDER_URLS[providerId];
      const result = await enqueueRequest(providerId, expandUrlTemplate(urlTemplate, tile));
      const isErrorPage = result.ok && detectTileContentType(result.value, 'raster') === null;
      return isErrorPage ? createFailure('unavailable') : result;
    },
  };
}
