import { createFailure, createSuccess } from '@wildland/core/result';
import { detectTileContentType } from '@wildland/core/tiles/tileFormat';
import pLimit, { type LimitFunction } from 'p-limit';
import sharp from 'sharp';
import type { TileConfig } from '../tileConfig';
import { convertArcgisStyle } from './arcgisStyle';
import { expandUrlTemplate, OPEN_PROVIDER_URLS } from './openProviders';
import type { TileResult, TileUpstream } from './TileUpstream';

export const MAX_CONCURRENT_REQUESTS_PER_HOST = 16;
const MAX_QUEUED_REQUESTS_PER_HOST = 1000;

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

/** ArcGIS and WMS servers report errors with status 200, so the body decides. */
async function isIntactTile(bytes: Uint8Array, type: 'raster' | 'vector'): Promise<boolean> {
  if (detectTileContentType(bytes, type) === null) return false;
  try {
    if (type === 'raster') await sharp(bytes).raw().toBuffer();
    return true;
  } catch {
    return false;
  }
}

export function createHttpTileUpstream(
  config: Pick<TileConfig, 'TILE_URL_OVERRIDES' | 'TILE_UPSTREAM_TIMEOUT_MS'>,
): TileUpstream {
  const urls = { ...OPEN_PROVIDER_URLS, ...config.TILE_URL_OVERRIDES };
  // One queue for each host, so that one that hangs does not block the others.
  const queuesByHost = new Map<string, LimitFunction>();

  async function enqueueRequest(url: string): Promise<TileResult> {
    const { host } = new URL(url);
    const queue = queuesByHost.get(host) ?? pLimit(MAX_CONCURRENT_REQUESTS_PER_HOST);
    queuesByHost.set(host, queue);
    if (queue.pendingCount >= MAX_QUEUED_REQUESTS_PER_HOST) return createFailure('unavailable');
    return queue(fetchBytes, url, config.TILE_UPSTREAM_TIMEOUT_MS);
  }

  return {
    async fetchTile(providerId, tile) {
      const result = await enqueueRequest(expandUrlTemplate(urls[providerId], tile));
      if (!result.ok) return result;
      const type = providerId === 'forest-service' ? 'vector' : 'raster';
      return (await isIntactTile(result.value, type)) ? result : createFailure('unavailable');
    },

    async fetchForestServiceStyle() {
      const resourcesUrl = urls['forest-service-resources'];
      const [style, index, image] = await Promise.all([
        enqueueRequest(`${resourcesUrl}/styles/root.json`),
        enqueueRequest(`${resourcesUrl}/sprites/sprite@2x.json`),
        enqueueRequest(`${resourcesUrl}/sprites/sprite@2x.png`),
      ]);
      if (!style.ok || !index.ok || !image.ok) return createFailure('unavailable');
      const files = { style: style.value, spriteIndex: index.value, spriteImage: image.value };
      return convertArcgisStyle(files).then(createSuccess, () => createFailure('unavailable'));
    },
  };
}
