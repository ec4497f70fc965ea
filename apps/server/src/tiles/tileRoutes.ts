import { detectTileContentType } from '@wildland/core/tiles/tileFormat';
import { canUseTileLayer, TILE_LAYER_IDS, TILE_LAYERS } from '@wildland/core/tiles/tileLayers';
import { DAY_MS, SECOND_MS } from '@wildland/core/time/durations';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { findRequestSession } from '../auth/sessions';
import { readCapabilities } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { registerBaseMapRoutes } from './baseMapRoutes';
import { DiskCache } from './DiskCache';
import { TileCache } from './TileCache';
import { buildTileParamsSchema } from './tileParams';
import { TileService } from './TileService';

const CLIENT_MAX_AGE_S = (7 * DAY_MS) / SECOND_MS;
const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  subscription_required: 402,
  not_found: 404,
  unavailable: 502,
};

const tileParamsSchema = buildTileParamsSchema(TILE_LAYER_IDS);

function sendError(reply: FastifyReply, code: keyof typeof ERROR_STATUSES): FastifyReply {
  return reply.code(ERROR_STATUSES[code]).header('cache-control', 'no-store').send({ code });
}

async function handleTileRequest(
  context: ServerContext,
  tileService: TileService,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const params = v.safeParse(tileParamsSchema, request.params);
  if (!params.success) return sendError(reply, 'invalid_request');

  const { layer: layerId, ...tile } = params.output;
  const { type, requiredCapability } = TILE_LAYERS[layerId];
  if (requiredCapability) {
    const session = await findRequestSession(context, request);
    if (!session) return sendError(reply, 'unauthorized');
    const capabilities = await readCapabilities(context, session.userId);
    if (!canUseTileLayer(layerId, capabilities)) return sendError(reply, 'subscription_required');
  }

  const result = await tileService.getTile(layerId, tile);
  if (!result.ok) return sendError(reply, result.error);
  const cacheScope = requiredCapability ? 'private' : 'public';
  return reply
    .header('content-type', detectTileContentType(result.value, type))
    .header('cache-control', `${cacheScope}, max-age=${CLIENT_MAX_AGE_S}`)
    .send(result.value);
}

export async function registerTileRoutes(context: ServerContext): Promise<void> {
  const { server, config, clock, tileUpstream } = context;
  const diskCache = await DiskCache.open({
    directory: config.TILE_CACHE_DIRECTORY,
    maxSizeBytes: config.TILE_CACHE_MAX_MB * 1e6,
    onError: (error) => server.log.warn(`Tile cache I/O failed: ${String(error)}`),
  });
  const cache = new TileCache(diskCache, clock);
  const tileService = new TileService(tileUpstream, cache);
  server.addHook('onClose', () => tileService.stopWorkers());

  registerBaseMapRoutes(context, cache);
  // Request logging is off because tile paths reveal where a user is.
  server.get('/tiles/:layer/:z/:x/:y', { logLevel: 'warn' }, (request, reply) =>
    handleTileRequest(context, tileService, request, reply),
  );
}
