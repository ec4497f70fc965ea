import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';
import type { NativeStyles } from '@wildland/app/src/services/NativeStyles';
import type { DownloadOptions, DownloadResult } from '@wildland/core/offline/downloadTiles';
import type { OfflineRegion } from '@wildland/core/offline/offlineRegion';
import { createFailure, createSuccess } from '@wildland/core/result';
import { MINUTE_MS } from '@wildland/core/time/durations';

const STYLE_URLS: NativeStyles['styleUrls'] = {
  'mapbox-outdoors': 'mapbox://styles/mapbox/outdoors-v12',
  'mapbox-streets': 'mapbox://styles/mapbox/streets-v12',
  'mapbox-satellite': 'mapbox://styles/mapbox/satellite-streets-v12',
};

/** Mapbox sends no event for a pack that had nothing left to fetch, so silence prompts a check. */
const SILENCE_TIMEOUT_MS = MINUTE_MS;

type PackListeners = [Parameters<typeof offlineManager.createPack>[1], () => void];

async function startPack(
  region: OfflineRegion,
  styleURL: string,
  listeners: PackListeners,
): Promise<void> {
  const { id: name, maxZoom } = region;
  const [west, south, east, north] = region.bounds;
  const existingPack = await offlineManager.getPack(name);
  if (existingPack) {
    await offlineManager.subscribe(name, ...listeners);
    return existingPack.resume();
  }
  const options = { name, styleURL, minZoom: 0, maxZoom };
  return offlineManager.createPack(
    {
      ...options,
      bounds: [
        [east, north],
        [west, south],
      ],
    },
    ...listeners,
  );
}

function waitForPack(
  region: OfflineRegion,
  styleUrl: string,
  { signal, onProgress }: DownloadOptions,
): Promise<'idle' | 'interrupted'> {
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  return new Promise<'idle' | 'interrupted'>((resolve, reject) => {
    const interruptDownload = (): void => resolve('interrupted');
    const restartSilenceTimer = (): void => {
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(() => resolve('idle'), SILENCE_TIMEOUT_MS);
    };
    const handleProgress: PackListeners[0] = (_pack, status) => {
      restartSilenceTimer();
      // Until it has counted its resources, a pack is "complete" at a percentage of NaN.
      if (status.requiredResourceCount === 0) return;
      onProgress({ progress: status.percentage / 100, sizeBytes: status.completedResourceSize });
      if (status.state === OfflinePackDownloadState.Complete) resolve('idle');
    };

    restartSilenceTimer();
    // An abort takes effect only once the pack exists, so that there is something to pause.
    startPack(region, styleUrl, [handleProgress, interruptDownload]).then(() => {
      if (signal.aborted) interruptDownload();
      else signal.addEventListener('abort', interruptDownload);
    }, reject);
  }).finally(() => {
    clearTimeout(silenceTimer);
    offlineManager.unsubscribe(region.id);
  });
}

/** Mapbox's terms allow storing its styles only through its own offline manager. */
export const mapboxStyles: NativeStyles = {
  styleUrls: STYLE_URLS,

  async downloadStyle(region, options): Promise<DownloadResult> {
    const styleUrl = STYLE_URLS[region.baseMapId];
    if (!styleUrl) throw new Error(`baseMapId ${region.baseMapId} is not a Mapbox style`);

    const outcome = await waitForPack(region, styleUrl, options);
    const pack = await offlineManager.getPack(region.id);
    if (outcome === 'interrupted') {
      await pack?.pause();
      return createFailure('unavailable');
    }
    // This call discards the native download handle, after which Android rejects `pause`.
    const status = await pack?.status();
    return status?.percentage === 100
      ? createSuccess(status.completedResourceSize)
      : createFailure('unavailable');
  },

  deleteStyle: (region) => offlineManager.deletePack(region.id),
};
