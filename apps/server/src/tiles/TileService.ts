import { createSuccess } from '@wildland/core/result';
import { formatTilePath, type Tile } from '@wildland/core/tiles/tileCoordinates';
import type { TileLayerId } from '@wildland/core/tiles/tileLayers';
import { ElevationReader } from './ElevationReader';
import { getSourceWindow } from './render/elevationGrid';
import type { RenderTask } from './render/renderWorker';
import { getDrainageWindow } from './render/streams';
import { TERRAIN_STYLE } from './render/terrainStyle';
import { createWorkerPool } from './render/workerPool';
import type { TileCache } from './TileCache';
import type { TileResult, TileUpstream } from './upstream/TileUpstream';

const RENDER_WORKER_URL = new URL('./render/renderWorker.ts', import.meta.url).href;

/** Produces each layer's tiles, by proxying a provider or by rendering on a worker thread. */
export class TileService {
  private readonly workerPool = createWorkerPool<RenderTask>(RENDER_WORKER_URL);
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
    return layerId === 'terrain'
      ? this.renderTerrain(tile)
      : this.upstream.fetchTile(layerId, tile);
  }

  private async renderTerrain(tile: Tile): Promise<TileResult> {
    const [grid, drainageGrid] = await Promise.all([
      this.elevationReader.readGrid(getSourceWindow(tile)),
      this.elevationReader.readGrid(getDrainageWindow(tile)),
    ]);
    if (!grid.ok) return grid;
    if (!drainageGrid.ok) return drainageGrid;
    return this.runTask({
      type: 'terrain',
      tile,
      grid: grid.value,
      drainageGrid: drainageGrid.value,
      style: TERRAIN_STYLE,
    });
  }

  private async runTask(task: RenderTask): Promise<TileResult> {
    return createSuccess(await this.workerPool.run(task));
  }
}
