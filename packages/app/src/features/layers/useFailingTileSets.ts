import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { MapView } from '@wildland/core/geo/mapView';
import { projectPosition } from '@wildland/core/geo/mercator';
import { isViewStored } from '@wildland/core/offline/sourcePlan';
import { isHostedBaseMap, TILE_SETS, type TileSetId } from '@wildland/core/tiles/baseMaps';
import { fillTileTemplate, getTileAt } from '@wildland/core/tiles/tileCoordinates';
import { getTileUrlTemplate, getTileZoom } from '@wildland/core/tiles/tileLayers';
import { SECOND_MS } from '@wildland/core/time/durations';
import { runWithTimeout } from '@wildland/core/time/runWithTimeout';
import { useServices } from '../../runtime/useRuntime';
import { useRegions } from '../offline/useRegions';
import { useIsOffline } from '../sync/useIsOffline';
import { getTileHeaders } from './tileHeaders';
import { useHostedUrlTemplate } from './useBaseMapCatalog';
import { useLayers } from './useLayers';
import { useTileAuthorization } from './useTileAuthorization';

const PROBE_TIMEOUT_MS = 20 * SECOND_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const METHOD_NOT_ALLOWED = 405;
const NOT_FOUND = 404;

interface Probe {
  tileSetId: TileSetId;
  url: string;
}

function isTileResponse({ ok, status, headers }: Response, tileSetId: TileSetId): boolean {
  if (ok) return !headers.get('content-type')?.startsWith('text/');
  // A vector tile set has no tile where there is nothing to draw.
  return (
    status === METHOD_NOT_ALLOWED ||
    (status === NOT_FOUND && TILE_SETS[tileSetId].type === 'vector')
  );
}

/**
 * The tile sets that `view` needs from the network and cannot get. Mapbox reports no tile errors
 * on Android, so this requests the headers of each set's tile at the center of the view.
 */
export function useFailingTileSets(incidentId: string | null, view: MapView): TileSetId[] {
  const { apiUrl, clock, network } = useServices();
  const { baseMapId, overlays } = useLayers(incidentId);
  const hostedUrlTemplate = useHostedUrlTemplate(baseMapId);
  const authorization = useTileAuthorization();
  const regions = useRegions();
  const isOffline = useIsOffline();

  const neededIds = [baseMapId, ...overlays.flatMap(({ layerId }) => layerId ?? [])].filter(
    (tileSetId) => !isViewStored(tileSetId, { view, regions }),
  );
  const probes = neededIds.flatMap((tileSetId): Probe[] => {
    const urlTemplate = isHostedBaseMap(tileSetId)
      ? hostedUrlTemplate
      : getTileUrlTemplate(apiUrl, tileSetId);
    const { center, zoom } = view.camera;
    const tile = getTileAt(projectPosition(center), getTileZoom(TILE_SETS[tileSetId], zoom));
    return urlTemplate ? [{ tileSetId, url: fillTileTemplate(urlTemplate, tile) }] : [];
  });

  function canLoadTile({ tileSetId, url }: Probe): Promise<boolean> {
    const headers = getTileHeaders(url, authorization);
    return runWithTimeout({ clock, timeoutMs: PROBE_TIMEOUT_MS }, async (signal) =>
      isTileResponse(await network.fetch(url, { method: 'HEAD', headers, signal }), tileSetId),
    ).catch(() => false);
  }

  const { data: failingIds = [] } = useQuery({
    queryKey: ['failing-tile-sets', probes, authorization !== null],
    enabled: !isOffline,
    async queryFn() {
      const outcomes = await Promise.all(probes.map(canLoadTile));
      return probes.filter((_, index) => !outcomes[index]).map(({ tileSetId }) => tileSetId);
    },
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => (state.data?.length ? RETRY_INTERVAL_MS : false),
  });
  return neededIds.filter((tileSetId) => isOffline || failingIds.includes(tileSetId));
}
