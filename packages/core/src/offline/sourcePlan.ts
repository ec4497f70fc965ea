import { getCombinedBounds } from '../geo/bounds';
import type { MapView } from '../geo/mapView';
import {
  buildBoundsPolygon,
  containsPoint,
  intersectBounds,
  subtractBounds,
} from '../geo/rectangles';
import type { Bounds } from '../model/geometry';
import { isHostedBaseMap, TILE_SETS, type BaseMapId, type TileSetId } from '../tiles/baseMaps';
import { getTileZoom, type TileLayerId } from '../tiles/tileLayers';
import type { OfflineRegion } from './offlineRegion';
import { getLayerMaxZoom, listRegionLayerIds } from './regionTiles';

/** Where the map gets a layer's tiles. `stored` is null for the network and its cache. */
export interface PlannedSource {
  id: string;
  tileSetId: TileSetId;
  stored: { maxZoom: number; bounds: Bounds | null } | null;
}

interface StorageContext {
  view: MapView;
  regions: OfflineRegion[];
}

export interface PlanContext extends StorageContext {
  /** Whether the network delivers the layer. */
  isReachable: boolean;
}

/** The regions in view that hold tiles of `layerId`, least detailed first. */
function listRegionsInView(
  layerId: TileLayerId,
  { regions, view }: StorageContext,
): OfflineRegion[] {
  return regions
    .filter((region) => region.state !== 'deleting' && region.progress > 0)
    .filter((region) => listRegionLayerIds(region).includes(layerId))
    .filter((region) => intersectBounds(region.bounds, view.bounds))
    .sort((a, b) => a.maxZoom - b.maxZoom);
}

/** The ready regions in view on which the network could not improve at the current zoom. */
function listFullDetailRegions(layerId: TileLayerId, context: StorageContext): OfflineRegion[] {
  const tileZoom = getTileZoom(TILE_SETS[layerId], context.view.camera.zoom);
  return listRegionsInView(layerId, context).filter(
    ({ state, maxZoom }) => state === 'ready' && maxZoom >= tileZoom,
  );
}

/** Whether the device holds everything that the view shows of a tile set. */
export function isViewStored(tileSetId: TileSetId, context: StorageContext): boolean {
  if (isHostedBaseMap(tileSetId)) return false;
  const covers = listFullDetailRegions(tileSetId, context).map(({ bounds }) => bounds);
  return subtractBounds(context.view.bounds, covers).length === 0;
}

export function listReadyRegionsAtCenter({ regions, view }: StorageContext): OfflineRegion[] {
  return regions.filter(
    ({ state, bounds }) => state === 'ready' && containsPoint(bounds, view.camera.center),
  );
}

/** The base map to show when `baseMapId` cannot be loaded: one that is downloaded, if any is. */
export function chooseStoredBaseMap(baseMapId: BaseMapId, context: StorageContext): BaseMapId {
  const storedIds = listReadyRegionsAtCenter(context).map((region) => region.baseMapId);
  if (storedIds.includes(baseMapId)) return baseMapId;
  return storedIds[0] ?? baseMapId;
}

function planNetworkSource(tileSetId: TileSetId): PlannedSource {
  return { id: `${tileSetId}-network`, tileSetId, stored: null };
}

/** One source, because two translucent ones would be twice as dark where they overlap. */
export function planOverlaySource(layerId: TileLayerId, context: PlanContext): PlannedSource {
  const isStored = isViewStored(layerId, context);
  const regions = isStored
    ? listFullDetailRegions(layerId, context)
    : listRegionsInView(layerId, context);
  if (!regions[0] || (!isStored && context.isReachable)) return planNetworkSource(layerId);

  const bounds = getCombinedBounds(
    regions.map((region) => ({ geometry: buildBoundsPolygon(region.bounds) })),
  );
  const maxZoom = getLayerMaxZoom(regions[0], layerId);
  return { id: `${layerId}-stored`, tileSetId: layerId, stored: { maxZoom, bounds } };
}

/** From the bottom up. Stored tiles lie on top, so that a weak connection never blurs them. */
export function planBaseMapSources(baseMapId: BaseMapId, context: PlanContext): PlannedSource[] {
  if (isHostedBaseMap(baseMapId)) return [planNetworkSource(baseMapId)];
  if (TILE_SETS[baseMapId].type === 'vector') return [planOverlaySource(baseMapId, context)];

  const planStoredSource = (region: OfflineRegion, bounds: Bounds | null): PlannedSource => ({
    id: `${baseMapId}-${bounds ? region.id : 'surroundings'}`,
    tileSetId: baseMapId,
    stored: { maxZoom: getLayerMaxZoom(region, baseMapId), bounds },
  });
  const isStored = isViewStored(baseMapId, context);
  if (isStored || context.isReachable) {
    return [
      ...(isStored ? [] : [planNetworkSource(baseMapId)]),
      ...listFullDetailRegions(baseMapId, context).map((region) =>
        planStoredSource(region, region.bounds),
      ),
    ];
  }

  // The unbounded source shows unfinished downloads, and the coarse tiles around each region.
  const regions = listRegionsInView(baseMapId, context);
  return [
    ...regions.slice(-1).map((region) => planStoredSource(region, null)),
    planNetworkSource(baseMapId),
    ...regions
      .filter(({ state }) => state === 'ready')
      .map((region) => planStoredSource(region, region.bounds)),
  ];
}
