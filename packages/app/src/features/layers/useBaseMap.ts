import { getTileUrlPrefix, getTileUrlTemplate, TILE_LAYERS } from '@wildland/core/tiles/tileLayers';
import { useMemo } from 'react';
import { useServices } from '../../runtime/useRuntime';
import { useCapabilities, useSession } from '../../runtime/useSession';
import type { TileAuthorization } from '../../services/MapRenderer';
import type { MapScene } from '../map/scene/mapScene';

export function useBaseMap(): { scene: MapScene; attribution: string } {
  const { apiUrl } = useServices();
  const layerId = useCapabilities().canUsePremiumBaseMaps ? 'terrain' : 'national-map';
  return useMemo(() => {
    const { tileSizePt, minZoom, maxZoom, attribution } = TILE_LAYERS[layerId];
    const tiles = [getTileUrlTemplate(apiUrl, layerId)];
    const scene: MapScene = {
      sources: {
        [layerId]: {
          type: 'raster',
          tiles,
          tileSize: tileSizePt,
          minzoom: minZoom,
          maxzoom: maxZoom,
        },
      },
      layers: [{ id: layerId, type: 'raster', source: layerId }],
    };
    return { scene, attribution };
  }, [apiUrl, layerId]);
}

export function useTileAuthorization(): TileAuthorization | null {
  const { apiUrl } = useServices();
  const { token } = useSession();
  return useMemo(
    () => (token === null ? null : { urlPrefix: getTileUrlPrefix(apiUrl), token }),
    [apiUrl, token],
  );
}
