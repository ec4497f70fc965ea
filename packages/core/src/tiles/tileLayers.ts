import type { Capabilities } from '../access/capabilities';

/** The tile sets that the backend serves. Each may be downloaded and printed. */
export const TILE_LAYER_IDS = [
  'national-map',
  'terrain',
  'usgs-imagery',
  'usgs-imagery-topo',
  'forest-service',
  'canada-toporama',
  'elevation',
  'hillshade',
  'slope',
  'contours-us',
  'contours-metric',
  'public-land',
  'private-land',
] as const;

export type TileLayerId = (typeof TILE_LAYER_IDS)[number];

export interface TileSet {
  type: 'raster' | 'vector';
  minZoom: number;
  /** The last zoom level that has tiles. The map enlarges them beyond it. */
  maxZoom: number;
  /** The width at which a tile is drawn. An image can have more pixels than this. */
  tileSizePt: number;
  attribution: string;
}

interface TileLayer extends TileSet {
  /** A typical size in mountainous terrain, for download estimates. */
  averageTileBytes: number;
  requiredCapability: 'canUsePremiumBaseMaps' | 'canUseOverlays' | null;
}

const USGS_MAP = {
  type: 'raster',
  minZoom: 0,
  maxZoom: 16,
  tileSizePt: 256,
  averageTileBytes: 29_000,
  requiredCapability: 'canUsePremiumBaseMaps',
  attribution: 'USGS The National Map',
} as const satisfies TileLayer;

const ELEVATION_ATTRIBUTION = 'Mapzen, USGS, NRCan';

const TERRAIN_OVERLAY = {
  type: 'raster',
  minZoom: 0,
  // About 8 m a pixel in the contiguous US, where the source data has 10 m.
  maxZoom: 14,
  tileSizePt: 256,
  averageTileBytes: 45_000,
  requiredCapability: 'canUseOverlays',
  attribution: ELEVATION_ATTRIBUTION,
} as const satisfies TileLayer;

const CONTOURS: TileLayer = { ...TERRAIN_OVERLAY, type: 'vector', minZoom: 10, tileSizePt: 512 };

const LAND_OVERLAY: TileLayer = {
  ...TERRAIN_OVERLAY,
  averageTileBytes: 3000,
  attribution: 'BLM',
};

export const TILE_LAYERS: Record<TileLayerId, TileLayer> = {
  'national-map': { ...USGS_MAP, requiredCapability: null },
  'usgs-imagery': USGS_MAP,
  'usgs-imagery-topo': USGS_MAP,
  terrain: { ...USGS_MAP, averageTileBytes: 60_000, attribution: ELEVATION_ATTRIBUTION },
  'forest-service': {
    ...USGS_MAP,
    type: 'vector',
    minZoom: 2,
    maxZoom: 15,
    tileSizePt: 512,
    attribution: 'USDA Forest Service',
  },
  'canada-toporama': {
    ...USGS_MAP,
    maxZoom: 17,
    attribution: 'Contains information licensed under the Open Government Licence – Canada',
  },
  elevation: { ...TERRAIN_OVERLAY, averageTileBytes: 100_000, requiredCapability: null },
  hillshade: TERRAIN_OVERLAY,
  // Below zoom 12 a pixel averages so much ground that steep slopes would look gentle.
  slope: { ...TERRAIN_OVERLAY, minZoom: 12, maxZoom: 15, averageTileBytes: 13_000 },
  'contours-us': CONTOURS,
  'contours-metric': CONTOURS,
  'public-land': LAND_OVERLAY,
  'private-land': LAND_OVERLAY,
};

/** Both map libraries round the zoom for raster tiles, and truncate it for vector tiles. */
function getIdealTileZoom({ type, tileSizePt }: TileSet, mapZoom: number): number {
  const zoom = mapZoom + Math.log2(512 / tileSizePt);
  return type === 'raster' ? Math.round(zoom) : Math.floor(zoom);
}

/** The zoom of the tiles that a map at `mapZoom` requests. */
export function getTileZoom(tileSet: TileSet, mapZoom: number): number {
  return Math.max(tileSet.minZoom, Math.min(tileSet.maxZoom, getIdealTileZoom(tileSet, mapZoom)));
}

export function isTileSetVisible(tileSet: TileSet, mapZoom: number): boolean {
  return getIdealTileZoom(tileSet, mapZoom) >= tileSet.minZoom;
}

export function canUseTileLayer(layerId: TileLayerId, capabilities: Capabilities): boolean {
  const { requiredCapability } = TILE_LAYERS[layerId];
  return requiredCapability === null || capabilities[requiredCapability];
}

/** The start of every tile URL. Only requests to these URLs may carry the session token. */
export function getTileUrlPrefix(apiUrl: string): string {
  return `${apiUrl}/tiles/`;
}

export function getTileUrlTemplate(apiUrl: string, layerId: TileLayerId): string {
  return `${getTileUrlPrefix(apiUrl)}${layerId}/{z}/{x}/{y}`;
}
