import type { FileStore } from '../files/FileStore';
import { createFailure, createSuccess, type Result } from '../result';
import type { Tile } from '../tiles/tileCoordinates';
import type { TileLayerId } from '../tiles/tileLayers';
import { forEachConcurrently } from './forEachConcurrently';
import {
  MAX_REGION_BYTES,
  type DownloadError,
  type DownloadProgress,
  type RegionContent,
} from './offlineRegion';
import { OfflineTileRepository } from './OfflineTileRepository';
import {
  countRegionTiles,
  getLayerMaxZoom,
  iterateRegionTiles,
  listRegionLayerIds,
  type LayerTile,
} from './regionTiles';

/** Downloads leave this much free, so that the database can always save an edit. */
export const RESERVED_FREE_BYTES = 200e6;

const CONCURRENT_REQUEST_COUNT = 10;
const TILES_PER_FREE_SPACE_CHECK = 200;
/** After this many failed tiles the provider is taken to be down, and the attempt ends. */
const MAX_FAILED_TILE_COUNT = 25;

export type TileFetchError =
  'not_found' | 'unreachable' | 'unavailable' | 'unauthorized' | 'subscription_required';

export type TileFetcher = (
  layerId: TileLayerId,
  tile: Tile,
  signal?: AbortSignal,
) => Promise<Result<Uint8Array, TileFetchError>>;

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

/** The number of bytes stored, or why the download is incomplete. */
export type DownloadResult = Result<number, DownloadError>;

/**
 * Stores the tiles of `region` that are not stored yet, so calling it again resumes it. Succeeds
 * only when every tile that the backend has is stored. Rejects if the file store does.
 */
export async function downloadTiles(
  { fileStore, fetchTile }: { fileStore: FileStore; fetchTile: TileFetcher },
  region: RegionContent,
  { signal, onProgress }: DownloadOptions,
): Promise<DownloadResult> {
  const repository = new OfflineTileRepository(fileStore);
  const tileCount = countRegionTiles(region);
  const emptyLayerIds = new Set(listRegionLayerIds(region));
  const fatalErrors: DownloadError[] = [];
  let completedCount = 0;
  let failedCount = 0;
  let sizeBytes = 0;

  async function storeTile({ layerId, tile }: LayerTile): Promise<DownloadResult> {
    const storedSize = await repository.getTileSize(layerId, tile);
    // An empty file is fetched again, because a power failure can leave one.
    if (storedSize) return createSuccess(storedSize);

    const result = await fetchTile(layerId, tile, signal);
    if (!result.ok)
      return result.error === 'not_found' ? createSuccess(0) : createFailure(result.error);
    await repository.writeTile(layerId, tile, result.value);
    return createSuccess(result.value.length);
  }

  async function recordStoredTile({ layerId, tile }: LayerTile, tileBytes: number): Promise<void> {
    if (tileBytes > 0 && tile.z === getLayerMaxZoom(region, layerId)) emptyLayerIds.delete(layerId);
    sizeBytes += tileBytes;
    completedCount += 1;
    onProgress({ progress: completedCount / tileCount, sizeBytes });

    if (sizeBytes > MAX_REGION_BYTES) fatalErrors.push('too_large');
    if (completedCount % TILES_PER_FREE_SPACE_CHECK !== 0) return;
    if ((await fileStore.getFreeBytes()) < RESERVED_FREE_BYTES) fatalErrors.push('no_space');
  }

  function shouldStop(): boolean {
    return signal.aborted || fatalErrors.length > 0 || failedCount >= MAX_FAILED_TILE_COUNT;
  }

  const options = { concurrency: CONCURRENT_REQUEST_COUNT, shouldStop };
  await forEachConcurrently(iterateRegionTiles(region), options, async (layerTile) => {
    const result = await storeTile(layerTile);
    if (result.ok) await recordStoredTile(layerTile, result.value);
    else if (result.error === 'unavailable') failedCount += 1;
    else fatalErrors.push(result.error);
  });

  if (fatalErrors[0]) return createFailure(fatalErrors[0]);
  if (completedCount < tileCount) return createFailure('unavailable');
  return emptyLayerIds.size > 0 ? createFailure('no_coverage') : createSuccess(sizeBytes);
}
