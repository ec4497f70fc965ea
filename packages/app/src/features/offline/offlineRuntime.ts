import type { TileFetcher } from '@wildland/core/offline/downloadTiles';
import { OfflineTileRepository } from '@wildland/core/offline/OfflineTileRepository';
import { RegionManager } from '@wildland/core/offline/RegionManager';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import type { TileLayerId } from '@wildland/core/tiles/tileLayers';
import { MINUTE_MS, SECOND_MS } from '@wildland/core/time/durations';
import { memoizePerRuntime, type Runtime } from '../../runtime/runtime';
import { createStyleStore } from './styleStore';
import { createTileFetcher } from './tileFetcher';

const LOOKUP_TIMEOUT_MS = 15 * SECOND_MS;
/** A download's concurrent requests share one connection, which in camp can be slow. */
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

function createFetcher({ services, session, clock }: Runtime, timeoutMs: number): TileFetcher {
  return createTileFetcher({
    apiUrl: services.apiUrl,
    clock,
    timeoutMs,
    fetch: (url, init) => services.network.fetch(url, init),
    getToken: () => session.state.getState().token,
  });
}

export const getTileRepository = memoizePerRuntime(
  ({ services }) => new OfflineTileRepository(services.fileStore),
);

export const getRegionManager = memoizePerRuntime(
  (runtime) =>
    new RegionManager({
      clock: runtime.clock,
      fileStore: runtime.services.fileStore,
      fetchTile: createFetcher(runtime, DOWNLOAD_TIMEOUT_MS),
      styleStore: createStyleStore(runtime),
    }),
);

/** A tile from the device or else from the backend; null when neither has it. */
export async function loadTile(
  runtime: Runtime,
  layerId: TileLayerId,
  tile: Tile,
): Promise<Uint8Array | null> {
  const storedBytes = await getTileRepository(runtime).readTile(layerId, tile);
  if (storedBytes?.length) return storedBytes;
  const result = await createFetcher(runtime, LOOKUP_TIMEOUT_MS)(layerId, tile);
  return result.ok ? result.value : null;
}
