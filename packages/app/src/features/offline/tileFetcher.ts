import { errorBodySchema } from '@wildland/core/api/endpoint';
import type { TileFetchError, TileFetcher } from '@wildland/core/offline/downloadTiles';
import { createFailure, createSuccess } from '@wildland/core/result';
import { formatTilePath } from '@wildland/core/tiles/tileCoordinates';
import { detectTileContentType } from '@wildland/core/tiles/tileFormat';
import { getTileUrlPrefix, TILE_LAYERS } from '@wildland/core/tiles/tileLayers';
import type { Clock } from '@wildland/core/time/clock';
import { runWithTimeout } from '@wildland/core/time/runWithTimeout';
import * as v from 'valibot';

const BACKEND_ERRORS: TileFetchError[] = ['not_found', 'unauthorized', 'subscription_required'];

interface TileFetcherOptions {
  apiUrl: string;
  clock: Clock;
  timeoutMs: number;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  getToken: () => string | null;
}

/** Fetches tiles from the backend. A reply from anything else, such as a captive portal, is `unreachable`. */
export function createTileFetcher({
  apiUrl,
  clock,
  timeoutMs,
  fetch,
  getToken,
}: TileFetcherOptions): TileFetcher {
  const requestTile: TileFetcher = async (layerId, tile, signal) => {
    const { type, requiredCapability } = TILE_LAYERS[layerId];
    // In a browser the header costs a preflight request for each tile, so free layers omit it.
    const token = requiredCapability && getToken();
    const response = await fetch(`${getTileUrlPrefix(apiUrl)}${layerId}/${formatTilePath(tile)}`, {
      headers: token ? { authorization: `Bearer ${token}` } : {},
      signal,
    });
    if (!response.ok) {
      const { code } = v.parse(errorBodySchema, await response.json());
      return createFailure(BACKEND_ERRORS.find((error) => error === code) ?? 'unavailable');
    }
    const bytes = new Uint8Array(await response.arrayBuffer());
    return detectTileContentType(bytes, type) ? createSuccess(bytes) : createFailure('unreachable');
  };

  return (layerId, tile, signal) =>
    runWithTimeout({ clock, timeoutMs, signal }, (requestSignal) =>
      requestTile(layerId, tile, requestSignal),
    ).catch(() => createFailure('unreachable'));
}
