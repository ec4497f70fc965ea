import { renderTerrainMap, type TerrainMapInput } from './terrainMap';

export type RenderTask = { type: 'terrain' } & TerrainMapInput;

export default function runRenderTask(task: RenderTask): Promise<Uint8Array> {
  return renderTerrainMap(task);
}
