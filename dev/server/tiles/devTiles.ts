import { existsSync, mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSuccess } from '@wildland/core/result';
import { HOSTED_BASE_MAP_IDS } from '@wildland/core/tiles/baseMaps';
import type { ServerContext } from '@wildland/server/context';
import { createWorkerPool } from '@wildland/server/tiles/render/workerPool';
import { tileConfigSchema } from '@wildland/server/tiles/tileConfig';
import { buildTileParamsSchema } from '@wildland/server/tiles/tileParams';
import { createHttpTileUpstream } from '@wildland/server/tiles/upstream/httpTileUpstream';
import type { TileResult, TileUpstream } from '@wildland/server/tiles/upstream/TileUpstream';
import * as v from 'valibot';
import { FAKE_FOREST_SERVICE_STYLE } from './fakeForestService';
import type { FakeTileTask } from './fakeTileWorker';

const WORKER_URL = new URL('./fakeTileWorker.ts', import.meta.url).href;
const FAKE_HOSTED_URLS = Object.fromEntries(
  HOSTED_BASE_MAP_IDS.map((baseMapId) => [baseMapId, `/dev/tiles/${baseMapId}/{z}/{x}/{y}`]),
);

const hostedTileParamsSchema = buildTileParamsSchema(HOSTED_BASE_MAP_IDS);

export interface DevTileOptions {
  /** Uses the real providers, which needs the internet. */
  isLive?: boolean;
  /** A directory with `terrarium/{z}/{x}/{y}.png`, used in place of the synthetic terrain. */
  terrainDirectory?: string;
}

interface DevTiles {
  environment: Record<string, string>;
  tileUpstream: TileUpstream;
  attachToServer: (context: ServerContext) => void;
}

/** The cache is temporary, so that fake tiles never mix with real ones. */
function createFakeTiles(terrainDirectory: string | undefined): DevTiles {
  const cacheDirectory = mkdtempSync(join(tmpdir(), 'wildland-tiles-'));
  const workerPool = createWorkerPool<FakeTileTask, TileResult>(WORKER_URL);

  return {
    environment: {
      TILE_CACHE_DIRECTORY: cacheDirectory,
      TILE_URL_OVERRIDES: JSON.stringify(FAKE_HOSTED_URLS),
    },
    tileUpstream: {
      fetchTile: (providerId, tile) => workerPool.run({ providerId, tile, terrainDirectory }),
      fetchForestServiceStyle: () => Promise.resolve(createSuccess(FAKE_FOREST_SERVICE_STYLE)),
    },
    attachToServer({ server }) {
      server.get('/dev/tiles/:layer/:z/:x/:y', { logLevel: 'warn' }, async (request, reply) => {
        const params = v.safeParse(hostedTileParamsSchema, request.params);
        if (!params.success) return reply.code(400).send();
        const { layer: providerId, ...tile } = params.output;
        const result = await workerPool.run({ providerId, tile, terrainDirectory });
        return result.ok ? reply.type('image/jpeg').send(result.value) : reply.code(404).send();
      });
      server.addHook('onClose', async () => {
        await workerPool.close();
        await rm(cacheDirectory, { recursive: true, maxRetries: 3 });
      });
    },
  };
}

export function createDevTiles({ isLive, terrainDirectory }: DevTileOptions = {}): DevTiles {
  if (isLive) {
    const tileUpstream = createHttpTileUpstream(v.parse(tileConfigSchema, process.env));
    return { environment: {}, tileUpstream, attachToServer: () => undefined };
  }
  if (terrainDirectory !== undefined && !existsSync(join(terrainDirectory, 'terrarium'))) {
    throw new Error(`--terrain-directory ${terrainDirectory} has no "terrarium" subdirectory`);
  }
  return createFakeTiles(terrainDirectory);
}
