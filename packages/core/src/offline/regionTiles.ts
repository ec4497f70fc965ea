import { isHostedBaseMap } from '../tiles/baseMaps';
import type { Tile } from '../tiles/tileCoordinates';
import { TILE_LAYERS, type TileLayerId } from '../tiles/tileLayers';
import { countTiles, getTileRange, iterateTiles, type TileRange } from '../tiles/tileRanges';
import type { RegionContent } from './offlineRegion';

/** A hosted style is stored by the map library, with its fonts and its tiles up to zoom 14. */
const HOSTED_STYLE = { fixedBytes: 15e6, zoom: 14, bytesPerTile: 60_000 };

export interface LayerTile {
  layerId: TileLayerId;
  tile: Tile;
}

interface LayerRange extends TileRange {
  layerId: TileLayerId;
}

/** The backend's layers that a region holds: its base map, elevation and its overlays. */
export function listRegionLayerIds({ baseMapId, overlayLayerIds }: RegionContent): TileLayerId[] {
  return [...(isHostedBaseMap(baseMapId) ? [] : [baseMapId]), 'elevation', ...overlayLayerIds];
}

export function getLayerMaxZoom(region: RegionContent, layerId: TileLayerId): number {
  return Math.min(region.maxZoom, TILE_LAYERS[layerId].maxZoom);
}

/** Coarsest first, so that an unfinished download already covers the whole region. */
export function listRegionRanges(region: RegionContent): LayerRange[] {
  const ranges: LayerRange[] = [];
  for (let z = 0; z <= region.maxZoom; z++) {
    for (const layerId of listRegionLayerIds(region)) {
      const { minZoom, maxZoom } = TILE_LAYERS[layerId];
      if (z >= minZoom && z <= maxZoom) ranges.push({ layerId, ...getTileRange(region.bounds, z) });
    }
  }
  return ranges;
}

export function* iterateRegionTiles(region: RegionContent): Generator<LayerTile> {
  for (const range of listRegionRanges(region)) {
    for (const tile of iterateTiles(range)) yield { layerId: range.layerId, tile };
  }
}

export function countRegionTiles(region: RegionContent): number {
  return listRegionRanges(region).reduce((sum, range) => sum + countTiles(range), 0);
}

export function estimateHostedStyleBytes({ baseMapId, bounds }: RegionContent): number {
  if (!isHostedBaseMap(baseMapId)) return 0;
  const { fixedBytes, zoom, bytesPerTile } = HOSTED_STYLE;
  return fixedBytes + countTiles(getTileRange(bounds, zoom)) * bytesPerTile;
}

export function estimateRegionBytes(region: RegionContent): number {
  return listRegionRanges(region).reduce(
    (sum, range) => sum + countTiles(range) * TILE_LAYERS[range.layerId].averageTileBytes,
    estimateHostedStyleBytes(region),
  );
}
