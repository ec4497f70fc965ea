import { createSuccess, type Result } from '@wildland/core/result';
import type { HostedBaseMapId } from '@wildland/core/tiles/baseMaps';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import type { ElevationReader } from '@wildland/server/tiles/ElevationReader';
import {
  getSourceWindow,
  getTileWindow,
  type ElevationGrid,
  type PixelWindow,
} from '@wildland/server/tiles/render/elevationGrid';
import { getDrainageWindow } from '@wildland/server/tiles/render/streams';
import { renderTerrainMap } from '@wildland/server/tiles/render/terrainMap';
import type { OpenProviderId } from '@wildland/server/tiles/upstream/openProviders';
import type { TileError, TileResult } from '@wildland/server/tiles/upstream/TileUpstream';
import { createDirectoryElevationReader } from './directoryElevation';
import { renderFakeForestServiceTile } from './fakeForestService';
import { renderFakeLandTile } from './fakeLandOwnership';
import { PROVIDER_STYLES } from './providerStyles';
import { generateElevationGrid } from './syntheticElevation';
import { encodeTerrariumPng } from './terrariumPng';

export interface FakeTileTask {
  providerId: OpenProviderId | HostedBaseMapId;
  tile: Tile;
  /** Real elevation tiles to use in place of the synthetic terrain. */
  terrainDirectory?: string;
}

let directoryReader: ElevationReader | undefined;

async function readGrid(
  { terrainDirectory }: FakeTileTask,
  window: PixelWindow,
): Promise<Result<ElevationGrid, TileError>> {
  if (terrainDirectory === undefined) return createSuccess(generateElevationGrid(window));
  directoryReader ??= createDirectoryElevationReader(terrainDirectory);
  return directoryReader.readGrid(window);
}

/** Draws the same terrain for every provider, each in its own style and format. */
export default async function renderFakeTile(task: FakeTileTask): Promise<TileResult> {
  const { providerId, tile } = task;
  if (providerId === 'public-land' || providerId === 'all-land') {
    return createSuccess(await renderFakeLandTile(providerId, tile));
  }
  if (providerId === 'elevation') {
    const grid = await readGrid(task, getTileWindow(tile, tile.z, 0));
    return grid.ok ? createSuccess(await encodeTerrariumPng(grid.value)) : grid;
  }

  const grid = await readGrid(task, getSourceWindow(tile));
  if (!grid.ok) return grid;
  const drainageGrid = await readGrid(task, getDrainageWindow(tile));
  if (!drainageGrid.ok) return drainageGrid;
  if (providerId === 'forest-service') {
    return createSuccess(renderFakeForestServiceTile(tile, grid.value, drainageGrid.value));
  }
  const grids = { grid: grid.value, drainageGrid: drainageGrid.value };
  return createSuccess(
    await renderTerrainMap({ tile, ...grids, style: PROVIDER_STYLES[providerId] }),
  );
}
