import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import { renderContourTile } from './contourTile';
import type { ElevationGrid } from './elevationGrid';
import { renderPrivateLand } from './landOverlays';
import { renderHillshade, renderSlope } from './reliefOverlays';
import { renderTerrainMap } from './terrainMap';
import { TERRAIN_STYLE } from './terrainStyle';

export type TerrainOverlayId = 'hillshade' | 'slope' | 'contours-us' | 'contours-metric';

export type RenderTask =
  | { layerId: 'terrain'; tile: Tile; grid: ElevationGrid; drainageGrid: ElevationGrid }
  | { layerId: TerrainOverlayId; tile: Tile; grid: ElevationGrid }
  | { layerId: 'private-land'; allLand: Uint8Array; publicLand: Uint8Array };

export default function renderTile(task: RenderTask): Promise<Uint8Array> | Uint8Array {
  switch (task.layerId) {
    case 'terrain':
      return renderTerrainMap({ ...task, style: TERRAIN_STYLE });
    case 'hillshade':
      return renderHillshade(task.tile, task.grid);
    case 'slope':
      return renderSlope(task.tile, task.grid);
    case 'contours-us':
      return renderContourTile(task.tile, task.grid, 'us');
    case 'contours-metric':
      return renderContourTile(task.tile, task.grid, 'metric');
    case 'private-land':
      return renderPrivateLand(task.allLand, task.publicLand);
  }
}
