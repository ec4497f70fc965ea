import { forEachConcurrently } from '../../offline/forEachConcurrently';
import type { Tile } from '../../tiles/tileCoordinates';
import { detectTileContentType } from '../../tiles/tileFormat';
import { countTiles, iterateTiles, type TileRange } from '../../tiles/tileRanges';
import type { TaskOptions } from '../../time/task';
import type { PrintLayer } from '../printJob';

const CONCURRENCY = 8;

export interface TileData {
  tile: Tile;
  bytes: Uint8Array;
}

export interface LoadedTile {
  tile: Tile;
  /** The data of `tile`, or of its nearest stored ancestor. */
  source: TileData;
}

async function findStoredData(layer: PrintLayer, tile: Tile): Promise<TileData | null> {
  const bytes = await layer.readStoredTile(tile);
  if (bytes && detectTileContentType(bytes, layer.tileSet.type)) return { tile, bytes };
  const { z, x, y } = tile;
  return z > layer.tileSet.minZoom
    ? findStoredData(layer, { z: z - 1, x: x >> 1, y: y >> 1 })
    : null;
}

async function loadBestData(layer: PrintLayer, tile: Tile): Promise<TileData | null> {
  const storedData = await findStoredData(layer, tile);
  const bytes = storedData?.tile === tile ? null : await layer.fetchTile?.(tile);
  return bytes ? { tile, bytes } : storedData;
}

/** Leaves out the tiles of `range` for which there is no data. */
export async function loadTiles(
  layer: PrintLayer,
  range: TileRange,
  { signal, onProgress }: TaskOptions,
): Promise<LoadedTile[]> {
  const loadedTiles: LoadedTile[] = [];
  await forEachConcurrently(
    iterateTiles(range),
    { concurrency: CONCURRENCY, shouldStop: () => signal?.aborted === true },
    async (tile) => {
      const source = await loadBestData(layer, tile);
      if (source) loadedTiles.push({ tile, source });
      onProgress?.(loadedTiles.length / countTiles(range));
    },
  );
  return loadedTiles;
}
