import QuickLru from 'quick-lru';
import type { MercatorPoint } from '../geo/mercator';
import { formatTilePath, type Tile } from '../tiles/tileCoordinates';
import { decodePng } from './png';
import { decodeTerrarium, ELEVATION_TILE_SIZE_PX } from './terrarium';

const TILE_SIZE = ELEVATION_TILE_SIZE_PX;
const MAX_DECODED_TILE_COUNT = 24;

/** Resolves to the Terrarium PNG of `tile`, or to null when the device cannot get it. */
export type ElevationTileLoader = (tile: Tile) => Promise<Uint8Array | null>;

interface WeightedPixel {
  tile: Tile;
  tilePath: string;
  index: number;
  weight: number;
}

/** The four pixels around `point`, with their bilinear weights. */
function getSurroundingPixels(point: MercatorPoint, z: number): WeightedPixel[] {
  const worldSize = TILE_SIZE * 2 ** z;
  const x = point.x * worldSize - 0.5;
  const y = point.y * worldSize - 0.5;
  return [0, 1, 2, 3].map((corner) => {
    const cornerX = Math.floor(x) + (corner % 2);
    const cornerY = Math.floor(y) + Math.floor(corner / 2);
    const column = (cornerX + worldSize) % worldSize;
    const row = Math.max(0, Math.min(worldSize - 1, cornerY));
    const tile = { z, x: Math.floor(column / TILE_SIZE), y: Math.floor(row / TILE_SIZE) };
    return {
      tile,
      tilePath: formatTilePath(tile),
      index: (row % TILE_SIZE) * TILE_SIZE + (column % TILE_SIZE),
      weight: (1 - Math.abs(x - cornerX)) * (1 - Math.abs(y - cornerY)),
    };
  });
}

/** Interpolates elevations from Terrarium tiles, and keeps recently used tiles decoded. */
export class ElevationSampler {
  private readonly decodedTiles = new QuickLru<string, Promise<Float32Array | null>>({
    maxSize: MAX_DECODED_TILE_COUNT,
  });

  constructor(private readonly loadTile: ElevationTileLoader) {}

  /** The elevation in meters at each point, from tiles of zoom `z`. Null if any tile is missing. */
  async sampleElevations(points: MercatorPoint[], z: number): Promise<number[] | null> {
    const samples = points.map((point) => getSurroundingPixels(point, z));
    const tilesByPath = new Map(samples.flat().map(({ tilePath, tile }) => [tilePath, tile]));
    const entries = await Promise.all(
      [...tilesByPath].map(async ([path, tile]) => [path, await this.readTile(tile)] as const),
    );
    if (entries.some(([, elevationsM]) => elevationsM === null)) return null;

    const elevationsByPath = new Map(entries);
    return samples.map((pixels) =>
      pixels.reduce(
        (sum, { tilePath, index, weight }) =>
          sum + weight * (elevationsByPath.get(tilePath)?.[index] ?? 0),
        0,
      ),
    );
  }

  private async readTile(tile: Tile): Promise<Float32Array | null> {
    const path = formatTilePath(tile);
    const pendingTile = this.decodedTiles.get(path) ?? this.decodeTile(tile);
    this.decodedTiles.set(path, pendingTile);
    const elevationsM = await pendingTile;
    if (!elevationsM) this.decodedTiles.delete(path);
    return elevationsM;
  }

  private async decodeTile(tile: Tile): Promise<Float32Array | null> {
    try {
      const bytes = await this.loadTile(tile);
      const image = bytes && decodePng(bytes);
      if (image?.width !== TILE_SIZE || image.height !== TILE_SIZE) return null;
      return decodeTerrarium(image.pixels, image.channelCount);
    } catch {
      // An unreadable tile gives no elevation, like a missing one.
      return null;
    }
  }
}
