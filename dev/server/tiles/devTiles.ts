import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSuccess } from '@wildland/core/result';
import type { ServerContext } from '@wildland/server/context';
import { createWorkerPool } from '@wildland/server/tiles/render/workerPool';
import type { TileUpstream } from '@wildland/server/tiles/upstream/TileUpstream';
import type { SyntheticTileTask } from './syntheticTileWorker';

const WORKER_URL = new URL('./syntheticTileWorker.ts', import.meta.url).href;

interface DevTiles {
  environment: Record<string, string>;
  tileUpstream: TileUpstream;
  attachToServer: (context: ServerContext) => void;
}

/** Synthetic tile providers, and a temporary cache that never mixes their tiles with real ones. */
export function createDevTiles(): DevTiles {
  const cacheDirectory = mkdtempSync(join(tmpdir(), 'wildland-tiles-'));
  const workerPool = createWorkerPool<SyntheticTileTask>(WORKER_URL);

  return {
    environment: { TILE_CACHE_DIRECTORY: cacheDirectory },
    tileUpstream: {
      fetchTile: async (providerId, tile) =>
        createSuccess(await workerPool.run({ providerId, tile })),
    },
    attachToServer({ server }) {
      server.addHook('onClose', async () => {
        await workerPool.close();
        await rm(cacheDirectory, { recursive: true, maxRetries: 3 });
      });
    },
  };
}
