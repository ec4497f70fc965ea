import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createFailure, createSuccess } from '@wildland/core/result';
import { formatTilePath } from '@wildland/core/tiles/tileCoordinates';
import { ElevationReader } from '@wildland/server/tiles/ElevationReader';
import { getTileWindow, resampleGrid } from '@wildland/server/tiles/render/elevationGrid';
import { encodeTerrariumPng } from './terrariumPng';

/** Reads `terrarium/{z}/{x}/{y}.png`. A missing tile is enlarged from its nearest ancestor. */
export function createDirectoryElevationReader(terrainDirectory: string): ElevationReader {
  const reader: ElevationReader = new ElevationReader(async (tile) => {
    const path = join(terrainDirectory, 'terrarium', `${formatTilePath(tile)}.png`);
    if (existsSync(path)) return createSuccess(await readFile(path));
    if (tile.z === 0) return createFailure('not_found');

    const parentGrid = await reader.readGrid(getTileWindow(tile, tile.z - 1, 2));
    if (!parentGrid.ok) return parentGrid;
    const grid = resampleGrid(parentGrid.value, getTileWindow(tile, tile.z, 0));
    return createSuccess(await encodeTerrariumPng(grid));
  });
  return reader;
}
