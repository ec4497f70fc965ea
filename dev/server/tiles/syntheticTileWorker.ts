import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import { getSourceWindow, getTileWindow } from '@wildland/server/tiles/render/elevationGrid';
import { getDrainageWindow } from '@wildland/server/tiles/render/streams';
import { renderTerrainMap } from '@wildland/server/tiles/render/terrainMap';
import type { OpenProviderId } from '@wildland/server/tiles/upstream/openProviders';
import { PROVIDER_STYLES } from './providerStyles';
import { generateElevationGrid } from './syntheticElevation';
import { encodeTerrariumPng } from './terrariumPng';

export interface SyntheticTileTask {
  providerId: OpenProviderId;
  tile: Tile;
}

export default function generateTile({ providerId, tile }: SyntheticTileTask): Promise<Uint8Array> {
  if (providerId === 'elevation') {
    return encodeTerrariumPng(generateElevationGrid(getTileWindow(tile, tile.z, 0)));
  }
  return renderTerrainMap({
    tile,
    grid: generateElevationGrid(getSourceWindow(tile)),
    drainageGrid: generateElevationGrid(getDrainageWindow(tile)),
    style: PROVIDER_STYLES[providerId],
  });
}
