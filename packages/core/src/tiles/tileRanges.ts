import { projectPosition } from '../geo/mercator';
import type { Bounds } from '../model/geometry';
import { getTileAt, type Tile } from './tileCoordinates';

/** A rectangle of tiles at one zoom level. The limits are inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function getTileRange([west, south, east, north]: Bounds, z: number): TileRange {
  const northwest = getTileAt(projectPosition([west, north]), z);
  const southeast = getTileAt(projectPosition([east, south]), z);
  return { z, minX: northwest.x, minY: northwest.y, maxX: southeast.x, maxY: southeast.y };
}

export function countTiles({ minX, minY, maxX, maxY }: TileRange): number {
  return (maxX - minX + 1) * (maxY - minY + 1);
}

export function containsTile(range: TileRange, { z, x, y }: Tile): boolean {
  return z === range.z && x >= range.minX && x <= range.maxX && y >= range.minY && y <= range.maxY;
}

export function* iterateTiles({ z, minX, minY, maxX, maxY }: TileRange): Generator<Tile> {
  for (let x = minX; x <= maxX; x++) {
    for (let y = minY; y <= maxY; y++) yield { z, x, y };
  }
}
