import type { FileStore } from '../files/FileStore';
import { createFailure, createSuccess } from '../result';
import {
  downloadTiles,
  RESERVED_FREE_BYTES,
  type DownloadOptions,
  type DownloadResult,
  type TileFetcher,
} from './downloadTiles';
import { MAX_REGION_BYTES, type OfflineRegion, type RegionContent } from './offlineRegion';
import { estimateHostedStyleBytes, estimateRegionBytes } from './regionTiles';

/** Stores what a region's base map needs besides the backend's tiles, if anything. */
export interface StyleStore {
  downloadStyle: (region: OfflineRegion, options: DownloadOptions) => Promise<DownloadResult>;
  deleteStyle: (region: OfflineRegion) => Promise<void>;
}

export interface DownloadDependencies {
  fileStore: FileStore;
  fetchTile: TileFetcher;
  styleStore: StyleStore;
}

/** Why the rest of a region, of which the fraction `progress` is stored, cannot be downloaded. */
export function findSizeError(
  region: RegionContent,
  freeBytes: number,
  progress = 0,
): 'too_large' | 'no_space' | null {
  const estimatedBytes = estimateRegionBytes(region);
  if (estimatedBytes > MAX_REGION_BYTES) return 'too_large';
  return estimatedBytes * (1 - progress) + RESERVED_FREE_BYTES > freeBytes ? 'no_space' : null;
}

/** One attempt to complete `region`: its style first, then its tiles. */
export async function downloadRegion(
  dependencies: DownloadDependencies,
  region: OfflineRegion,
  { signal, onProgress }: DownloadOptions,
): Promise<DownloadResult> {
  const sizeError = findSizeError(
    region,
    await dependencies.fileStore.getFreeBytes(),
    region.progress,
  );
  if (sizeError) return createFailure(sizeError);

  const styleFraction = estimateHostedStyleBytes(region) / estimateRegionBytes(region);
  const style = await dependencies.styleStore.downloadStyle(region, {
    signal,
    onProgress: ({ progress, sizeBytes }) =>
      onProgress({ progress: progress * styleFraction, sizeBytes }),
  });
  if (!style.ok) return style;

  const tiles = await downloadTiles(dependencies, region, {
    signal,
    onProgress: ({ progress, sizeBytes }) =>
      onProgress({
        progress: styleFraction + progress * (1 - styleFraction),
        sizeBytes: style.value + sizeBytes,
      }),
  });
  return tiles.ok ? createSuccess(style.value + tiles.value) : tiles;
}
