import type { Capabilities } from '../access/capabilities';
import { TILE_LAYERS, type TileLayerId, type TileSet } from './tileLayers';

/** Base maps whose providers forbid a proxy, so that each device requests their tiles directly. */
export const HOSTED_BASE_MAP_IDS = [
  'usgs-topo',
  'mapbox-outdoors',
  'mapbox-streets',
  'mapbox-satellite',
  'thunderforest-outdoors',
  'maptiler-topo',
] as const;

const BACKEND_BASE_MAP_IDS = [
  'national-map',
  'usgs-imagery-topo',
  'terrain',
  'usgs-imagery',
  'forest-service',
  'canada-toporama',
] as const satisfies TileLayerId[];

/** In the order in which they are offered. */
export const BASE_MAP_IDS = [...BACKEND_BASE_MAP_IDS, ...HOSTED_BASE_MAP_IDS] as const;

export type HostedBaseMapId = (typeof HOSTED_BASE_MAP_IDS)[number];

export type BaseMapId = (typeof BASE_MAP_IDS)[number];

export type TileSetId = TileLayerId | HostedBaseMapId;

export const FREE_BASE_MAP_ID = 'national-map';

export const BASE_MAP_NAMES: Record<BaseMapId, { name: string; publisher: string }> = {
  'national-map': { name: 'National Map', publisher: 'USGS' },
  'usgs-imagery-topo': { name: 'Imagery Topo', publisher: 'USGS' },
  terrain: { name: 'Terrain', publisher: 'Worldwide' },
  'usgs-imagery': { name: 'Imagery', publisher: 'USGS' },
  'forest-service': { name: 'Forest Service', publisher: 'USFS' },
  'canada-toporama': { name: 'Toporama', publisher: 'Canada' },
  'usgs-topo': { name: 'USGS Topo', publisher: 'Scanned quads' },
  'mapbox-outdoors': { name: 'Outdoors', publisher: 'Mapbox' },
  'mapbox-streets': { name: 'Streets', publisher: 'Mapbox' },
  'mapbox-satellite': { name: 'Satellite', publisher: 'Mapbox' },
  'thunderforest-outdoors': { name: 'Outdoors', publisher: 'Thunderforest' },
  'maptiler-topo': { name: 'Topo', publisher: 'MapTiler' },
};

function buildCommercialTileSet(credit: string, tileSizePt: number): TileSet {
  const attribution = `${credit} © OpenStreetMap contributors`;
  return { type: 'raster', minZoom: 0, maxZoom: 20, tileSizePt, attribution };
}

const HOSTED_TILE_SETS: Record<HostedBaseMapId, TileSet> = {
  'usgs-topo': {
    type: 'raster',
    minZoom: 0,
    maxZoom: 15,
    tileSizePt: 256,
    attribution: '© 2013 National Geographic Society, i-cubed',
  },
  'mapbox-outdoors': buildCommercialTileSet('© Mapbox', 512),
  'mapbox-streets': buildCommercialTileSet('© Mapbox', 512),
  'mapbox-satellite': buildCommercialTileSet('© Mapbox © Maxar', 512),
  'thunderforest-outdoors': buildCommercialTileSet('© Thunderforest', 256),
  'maptiler-topo': buildCommercialTileSet('© MapTiler', 512),
};

export const TILE_SETS: Record<TileSetId, TileSet> = {
  ...TILE_LAYERS,
  ...HOSTED_TILE_SETS,
};

export function isHostedBaseMap(id: TileSetId): id is HostedBaseMapId {
  return id in HOSTED_TILE_SETS;
}

export function isImageryBaseMap(id: BaseMapId): boolean {
  return id === 'usgs-imagery' || id === 'usgs-imagery-topo' || id === 'mapbox-satellite';
}

export function canUseBaseMap(baseMapId: BaseMapId, capabilities: Capabilities): boolean {
  return baseMapId === FREE_BASE_MAP_ID || capabilities.canUsePremiumBaseMaps;
}
