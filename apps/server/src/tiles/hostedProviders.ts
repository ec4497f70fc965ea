import { HOSTED_BASE_MAP_IDS, type HostedBaseMapId } from '@wildland/core/tiles/baseMaps';
import type { TileConfig } from './tileConfig';

interface HostedProvider {
  urlTemplate: string;
  keyName?: 'MAPBOX_TOKEN' | 'THUNDERFOREST_KEY' | 'MAPTILER_KEY';
}

function buildMapboxProvider(style: string): HostedProvider {
  return {
    urlTemplate: `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/{z}/{x}/{y}@2x?access_token={key}`,
    keyName: 'MAPBOX_TOKEN',
  };
}

const HOSTED_PROVIDERS: Record<HostedBaseMapId, HostedProvider> = {
  'usgs-topo': {
    urlTemplate:
      'https://services.arcgisonline.com/arcgis/rest/services/USA_Topo_Maps/MapServer/tile/{z}/{y}/{x}?blankTile=false',
  },
  'mapbox-outdoors': buildMapboxProvider('outdoors-v12'),
  'mapbox-streets': buildMapboxProvider('streets-v12'),
  'mapbox-satellite': buildMapboxProvider('satellite-streets-v12'),
  'thunderforest-outdoors': {
    urlTemplate: 'https://api.thunderforest.com/outdoors/{z}/{x}/{y}@2x.png?apikey={key}',
    keyName: 'THUNDERFOREST_KEY',
  },
  'maptiler-topo': {
    urlTemplate: 'https://api.maptiler.com/maps/topo-v2/{z}/{x}/{y}@2x.png?key={key}',
    keyName: 'MAPTILER_KEY',
  },
};

/** The URL template, with its key filled in, of each hosted base map that is configured. */
export function buildHostedUrlTemplates(config: TileConfig): Record<string, string> {
  const urlTemplates: Record<string, string> = {};
  for (const baseMapId of HOSTED_BASE_MAP_IDS) {
    const provider = HOSTED_PROVIDERS[baseMapId];
    const urlTemplate = config.TILE_URL_OVERRIDES[baseMapId] ?? provider.urlTemplate;
    const key = provider.keyName ? config[provider.keyName] : '';
    if (urlTemplate.includes('{key}') && !key) continue;
    urlTemplates[baseMapId] = urlTemplate.replace('{key}', encodeURIComponent(key));
  }
  return urlTemplates;
}
