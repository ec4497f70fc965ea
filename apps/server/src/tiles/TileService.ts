import { extname } from 'node:path';
import { createSuccess } from '@wildland/core/result';
import { formatTilePath, type Tile } from '@wildland/core/tiles/tileCoordinates';
import type { TileLayerId } from '@wildland/core/tiles/tileLayers';
import { ElevationReader } from './ElevationReader';
import { getSourceWindow } from './render/elevationGrid';
import { renderTransparentTile } from './render/landOverlays';
import type { RenderTask, TerrainOverlayId } from './render/renderWorker';
import { getDrainageWindow } from './render/streams';
import { createWorkerPool } from './render/workerPool';
import type { TileCache } from './TileCache';
import type { TileResult, TileUpstream } from './upstream/TileUpstream';

// The worker is TypeScript in development, and JavaScript in the production bundle.
const RENDER_WORKER_URL = new URL(
  `./render/renderWorker${extname(import.meta.url)}`,
  import.meta.url,
).href;

/** Produces each layer's tiles, by proxying a provider or by rendering on a worker thread. */
export class TileService {
  private readonly workerPool = createWorkerPool<RenderTask, Uint8Array>(RENDER_WORKER_URL);
  private readonly elevationReader = new ElevationReader((tile) => this.getTile('elevation', tile));

  constructor(
    private readonly upstream: TileUpstream,
    private readonly cache: TileCache,
  ) {}

  getTile(layerId: TileLayerId, tile: Tile): Promise<TileResult> {
    const key = `${layerId}/${formatTilePath(tile)}`;
    return this.cache.getOrLoad(key, () => this.loadTile(layerId, tile));
  }

  stopWorkers(): Promise<void> {
    return this.workerPool.close();
  }

  private loadTile(layerId: TileLayerId, tile: Tile): Promise<TileResult> {
    switch (layerId) {
      case 'terrain':
        return this.renderTerrain(tile);
      case 'hillshade':
      case 'slope':
      case 'contours-us':
      case 'contours-metric':
        return this.renderTerrainOverlay(layerId, tile);
      case 'public-land':
        return this.fetchLandTile(layerId, tile);
      case 'private-land':
        return this.renderPrivateLand(tile);
      default:
        return this.upstream.fetchTile(layerId, tile);
    }
  }

  private async renderTerrain(tile: Tile): Promise<TileResult> {
    const [grid, drainageGrid] = await Promise.all([
      this.elevationReader.readGrid(getSourceWindow(tile)),
      this.elevationReader.readGrid(getDrainageWindow(tile)),
    ]);
    if (!grid.ok) return grid;
    if (!drainageGrid.ok) return drainageGrid;
    return this.runTask({
      layerId: 'terrain',
      tile,
      grid: grid.value,
      drainageGrid: drainageGrid.value,
    });
  }

  private async renderTerrainOverlay(layerId: TerrainOverlayId, tile: Tile): Promise<TileResult> {
    const grid = await this.elevationReader.readGrid(getSourceWindow(tile));
    return grid.ok ? this.runTask({ layerId, tile, grid: grid.value }) : grid;
  }

  private async renderPrivateLand(tile: Tile): Promise<TileResult> {
    const [allLand, publicLand] = await Promise.all([
      this.fetchLandTile('all-land', tile),
      this.getTile('public-land', tile),
    ]);
    if (!allLand.ok) return allLand;
    if (!publicLand.ok) return publicLand;
    return this.runTask({
      layerId: 'private-land',
      allLand: allLand.value,
      publicLand: publicLand.value,
    });
  }

  /** The provider has no tile where there is nothing to draw. */
  private async fetchLandTile(
    providerId: 'public-land' | 'all-land',
    tile: Tile,
  ): Promise<TileResult> {
    const result = await this.upstream.fetchTile(providerId, tile);
    const isEmpty = !result.ok && result.error === 'not_found';
    return isEmpty ? createSuccess(await renderTransparentTile()) : result;
  }

  private async runTask(task: RenderTask): Promise<TileResult> {
    return createSuccess(await this.workerPool.run(task));
  }
}
