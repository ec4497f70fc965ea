import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { decodeTerrarium, ELEVATION_TILE_SIZE_PX } from '@wildland/core/terrain/terrarium';
import { formatTilePath, type Tile } from '@wildland/core/tiles/tileCoordinates';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';
import type { ElevationGrid, PixelWindow } from './render/elevationGrid';
import type { TileError, TileResult } from './upstream/TileUpstream';

const TILE_SIZE = ELEVATION_TILE_SIZE_PX;
const MAX_DECODED_TILE_COUNT = 256;

type DecodedTile = Result<Float32Array, TileError>;

function getTileIndex(pixel: number): number {
  return Math.floor(pixel / TILE_SIZE);
}

function clampToTile(pixel: number): number {
  return Math.max(0, Math.min(TILE_SIZE - 1, pixel));
}

function listWindowTiles({ z, left, top, size }: PixelWindow): Tile[] {
  const tiles: Tile[] = [];
  for (let y = getTileIndex(top); y <= getTileIndex(top + size - 1); y++) {
    for (let x = getTileIndex(left); x <= getTileIndex(left + size - 1); x++)
      tiles.push({ z, x, y });
  }
  return tiles;
}

/** Fills the part of `grid` that `target` covers with the nearest pixels of `source`. */
function copyPixels(grid: ElevationGrid, target: Tile, source: Tile, pixels: Float32Array): void {
  const { left, top, size, elevationsM } = grid;
  const endX = Math.min(left + size, (target.x + 1) * TILE_SIZE);
  const endY = Math.min(top + size, (target.y + 1) * TILE_SIZE);
  for (let y = Math.max(top, target.y * TILE_SIZE); y < endY; y++) {
    const rowOffset = clampToTile(y - source.y * TILE_SIZE) * TILE_SIZE;
    for (let x = Math.max(left, target.x * TILE_SIZE); x < endX; x++) {
      const sourceIndex = rowOffset + clampToTile(x - source.x * TILE_SIZE);
      elevationsM[(y - top) * size + x - left] = pixels[sourceIndex] ?? 0;
    }
  }
}

/** Assembles windows of elevation that span tile edges, so that derived tiles have no seams. */
export class ElevationReader {
  private readonly decodedTiles = new LRUCache<string, Promise<DecodedTile>>({
    max: MAX_DECODED_TILE_COUNT,
  });

  constructor(private readonly getElevationTile: (tile: Tile) => Promise<TileResult>) {}

  /** Where the data ends, the edge of the tile at the center of `window` is extended. */
  async readGrid(window: PixelWindow): Promise<Result<ElevationGrid, TileError>> {
    const { z, left, top, size } = window;
    const centerTile = { z, x: getTileIndex(left + size / 2), y: getTileIndex(top + size / 2) };
    const [center, parts] = await Promise.all([
      this.readTile(centerTile),
      Promise.all(
        listWindowTiles(window).map(async (tile) => ({ tile, pixels: await this.readTile(tile) })),
      ),
    ]);
    if (!center.ok) return center;

    const grid = { ...window, elevationsM: new Float32Array(size * size) };
    for (const { tile, pixels } of parts) {
      if (pixels.ok) copyPixels(grid, tile, tile, pixels.value);
      else if (pixels.error === 'not_found') copyPixels(grid, tile, centerTile, center.value);
      else return pixels;
    }
    return createSuccess(grid);
  }

  private async readTile({ z, x, y }: Tile): Promise<DecodedTile> {
    const tileCount = 2 ** z;
    if (y < 0 || y >= tileCount) return createFailure('not_found');

    const tile = { z, x: (x + tileCount) % tileCount, y };
    const key = formatTilePath(tile);
    const pendingTile = this.decodedTiles.get(key) ?? this.decodeTile(tile);
    this.decodedTiles.set(key, pendingTile);
    const result = await pendingTile;
    if (!result.ok) this.decodedTiles.delete(key);
    return result;
  }

  private async decodeTile(tile: Tile): Promise<DecodedTile> {
    const png = await this.getElevationTile(tile);
    if (!png.ok) return png;
    const { data, info } = await sharp(png.value).raw().toBuffer({ resolveWithObject: true });
    if (info.width !== TILE_SIZE || info.height !== TILE_SIZE) return createFailure('unavailable');
    return createSuccess(decodeTerrarium(data, info.channels));
  }
}
