import { SECOND_MS } from '@wildland/core/time/durations';
import type { ErrorEvent, Map as MapLibreMap, Tile } from 'maplibre-gl';

const RETRY_DELAY_MS = 10 * SECOND_MS;

/** MapLibre never asks for a failed tile again, which would leave a hole after a lost connection. */
export function retryFailedTiles(map: MapLibreMap): void {
  let isRemoved = false;
  map.on('remove', () => (isRemoved = true));
  map.on('error', ({ error, sourceId, tile }: ErrorEvent & { sourceId?: string; tile?: Tile }) => {
    if (sourceId === undefined || tile === undefined) {
      console.error(error);
      return;
    }
    setTimeout(() => {
      if (!isRemoved && map.getSource(sourceId))
        map.refreshTiles(sourceId, [tile.tileID.canonical]);
    }, RETRY_DELAY_MS);
  });
}
