import { getMetersPerMercatorUnit } from '@wildland/core/geo/mercator';
import { fillTileTemplate, type Tile } from '@wildland/core/tiles/tileCoordinates';

const USGS_URL = 'https://basemap.nationalmap.gov/arcgis/rest/services';
const BLM_URL = 'https://gis.blm.gov/arcgis/rest/services/lands';
const FOREST_SERVICE_URL =
  'https://tiles.arcgis.com/tiles/gGHDlz6USftL5Pau/arcgis/rest/services/FSBasemap_20240617/VectorTileServer';
// ArcGIS puts the row before the column.
const ARCGIS_TILE_PATH = 'MapServer/tile/{z}/{y}/{x}';

/** URL templates of the providers whose terms allow proxying, caching and downloading. */
export const OPEN_PROVIDER_URLS = {
  'national-map': `${USGS_URL}/USGSTopo/${ARCGIS_TILE_PATH}`,
  'usgs-imagery': `${USGS_URL}/USGSImageryOnly/${ARCGIS_TILE_PATH}`,
  'usgs-imagery-topo': `${USGS_URL}/USGSImageryTopo/${ARCGIS_TILE_PATH}`,
  'canada-toporama':
    'https://maps.geogratis.gc.ca/wms/toporama_en?SERVICE=WMS&REQUEST=GetMap&VERSION=1.1.1&LAYERS=WMS-Toporama&STYLES=&SRS=EPSG:3857&BBOX={bbox}&WIDTH=256&HEIGHT=256&FORMAT=image/png',
  elevation: 'https://s3.amazonaws.com/elevation-tiles-prod/terrarium/{z}/{x}/{y}.png',
  'public-land': `${BLM_URL}/BLM_Natl_SMA_Cached_without_PriUnk/${ARCGIS_TILE_PATH}`,
  'all-land': `${BLM_URL}/BLM_Natl_SMA_Cached_with_PriUnk/${ARCGIS_TILE_PATH}`,
  'forest-service': `${FOREST_SERVICE_URL}/tile/{z}/{y}/{x}.pbf`,
  /** Not a template: the directory of the style and its sprite. */
  'forest-service-resources': `${FOREST_SERVICE_URL}/resources`,
};

export type OpenProviderId = Exclude<keyof typeof OPEN_PROVIDER_URLS, 'forest-service-resources'>;

/** West, south, east and north in EPSG:3857 meters, as WMS expects. */
function formatBoundingBox({ z, x, y }: Tile): string {
  const halfTileCount = 2 ** z / 2;
  const tileWidthM = getMetersPerMercatorUnit(0) / 2 ** z;
  const west = x - halfTileCount;
  const north = halfTileCount - y;
  return [west, north - 1, west + 1, north].map((edge) => (edge * tileWidthM).toFixed(2)).join(',');
}

export function expandUrlTemplate(urlTemplate: string, tile: Tile): string {
  return fillTileTemplate(urlTemplate, tile).replace('{bbox}', formatBoundingBox(tile));
}
