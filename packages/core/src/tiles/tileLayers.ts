import type { Capabilities } from '../access/capabilities';

/** The tile sets that the backend serves. Each may be downloaded and printed. */
export const TILE_LAYER_IDS = [
  'national-map',
  'terrain',
  'usgs-imagery',
  'usgs-imagery-topo',
  'canada-toporama',
  'elevation',
] as const;

export type TileLayerId = (typeof TILE_LAYER_IDS)[number];

export interface TileLayer {
  type: 'raster' | 'vector';
  minZoom: number;
  /** The last zoom level that has tiles. The map enlarges them beyond it. */
  maxZoom: number;
  /** The width at which a tile is drawn. An image can have more pixels than this. */
  tileSizePt: number;
  /** A typical size in mountainous terrain, for download estimates. */
  averageTileBytes: number;
  requiredCapability: 'canUsePremiumBaseMaps' | 'canUseOverlays' | null;
  attribution: string;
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

export const TILE_LAYERS: Record<TileLayerId, TileLayer> = {
  'national-map': { ...USGS_MAP, requiredCapability: null },
  'usgs-imagery': USGS_MAP,
  'usgs-imagery-topo': USGS_MAP,
  terrain: { ...USGS_MAP, averageTileBytes: 60_000, attribution: ELEVATION_ATTRIBUTION },
  'canada-toporama': {
    ...USGS_MAP,
    minZoom: 7,
    maxZoom: 17,
    attribution: 'Contains information licensed under the Open Government Licence – Canada',
  },
  elevation: {
    type: 'raster',
    minZoom: 0,
    // About 8 m a pixel in the contiguous US, where the source data has 10 m.
    maxZoom: 14,
    tileSizePt: 256,
    averageTileBytes: 100_000,
    requiredCapability: null,
    attribution: ELEVATION_ATTRIBUTION,
  },
};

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
