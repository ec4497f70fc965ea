import { createFailure } from '../result';
import { getRetryDelayMs } from '../time/backoff';
import type { Clock } from '../time/clock';
import { deleteTiles } from './deleteTiles';
import { downloadRegion, type DownloadDependencies } from './downloadRegion';
import {
  isRegionPending,
  type DownloadError,
  type DownloadProgress,
  type OfflineRegion,
  type RegionContent,
} from './offlineRegion';
import { RegionStore } from './RegionStore';

const PROGRESS_INTERVAL_MS = 500;
/** A provider that is down fails the region. A lost connection is retried without limit. */
const MAX_UNAVAILABLE_ATTEMPT_COUNT = 4;

/**
 * Downloads and deletes regions, one job at a time, so that a deletion never removes a tile that a
 * download has just counted as stored. Commands reject if the list of regions cannot be written.
 */
export class RegionManager {
  readonly store: RegionStore;
  private abortController = new AbortController();
  private currentRun = Promise.resolve();
  private consecutiveErrors: DownloadError[] = [];
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly dependencies: DownloadDependencies & { clock: Clock }) {
    this.store = new RegionStore(dependencies.fileStore);
  }

  addRegion(region: RegionContent & Pick<OfflineRegion, 'id' | 'name'>): Promise<void> {
    return this.runCommand(() =>
      this.store.addRegion({ ...region, state: 'queued', error: null, progress: 0, sizeBytes: 0 }),
    );
  }

  pauseRegion(regionId: string): Promise<void> {
    return this.runCommand(() =>
      this.store.updateRegion(regionId, { state: 'paused', error: null }),
    );
  }

  /** Continues a paused region, or retries a failed one. */
  resumeRegion(regionId: string): Promise<void> {
    return this.runCommand(() =>
      this.store.updateRegion(regionId, { state: 'queued', error: null }),
    );
  }

  deleteRegion(regionId: string): Promise<void> {
    return this.runCommand(() =>
      this.store.updateRegion(regionId, { state: 'deleting', error: null }),
    );
  }

  /** Continues unfinished jobs at once, with the backoff reset. Resolves when none can proceed. */
  restartJobs(): Promise<void> {
    this.consecutiveErrors = [];
    return this.startRun();
  }

  /** No job writes anything once this resolves. */
  stopJobs(): Promise<void> {
    this.abortController.abort();
    this.cancelRetry?.();
    return this.currentRun;
  }

  private runCommand(saveChange: () => Promise<void>): Promise<void> {
    const write = saveChange();
    void this.restartJobs();
    return write;
  }

  private startRun(): Promise<void> {
    const previousRun = this.stopJobs();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.currentRun = previousRun.then(() => this.runJobs(signal));
    return this.currentRun;
  }

  private async runJobs(signal: AbortSignal): Promise<void> {
    this.cancelRetry = null;
    while (!signal.aborted && !this.isWaitingToRetry()) {
      const regions = this.store.getRegions();
      // Deletions go first, because they free the space that a download may need.
      const region =
        regions.find(({ state }) => state === 'deleting') ??
        regions.find(({ state }) => state === 'downloading') ??
        regions.find(isRegionPending);
      if (!region) return;
      await (region.state === 'deleting'
        ? this.runDeletion(region)
        : this.runDownload(region, signal));
    }
  }

  private isWaitingToRetry(): boolean {
    return this.cancelRetry !== null;
  }

  private async runDeletion(region: OfflineRegion): Promise<void> {
    const { fileStore, styleStore } = this.dependencies;
    try {
      await styleStore.deleteStyle(region);
      await deleteTiles(
        fileStore,
        region,
        this.store.getRegions().filter(({ id }) => id !== region.id),
      );
      await this.store.removeRegion(region.id);
    } catch {
      await this.saveStatus(region, { state: 'failed', error: 'storage_error', progress: 0 });
    }
  }

  private async runDownload(region: OfflineRegion, signal: AbortSignal): Promise<void> {
    const { clock } = this.dependencies;
    let latestProgress: DownloadProgress | undefined;
    let nextSaveMs = 0;
    const onProgress = (progress: DownloadProgress): void => {
      // A resumed download first counts the tiles that it already has.
      if (progress.progress <= region.progress) return;
      latestProgress = progress;
      this.consecutiveErrors = [];
      if (clock.getTimeMs() < nextSaveMs) return;
      nextSaveMs = clock.getTimeMs() + PROGRESS_INTERVAL_MS;
      void this.saveStatus(region, progress);
    };

    void this.saveStatus(region, { state: 'downloading', error: null });
    const result = await downloadRegion(this.dependencies, region, { signal, onProgress }).catch(
      () => createFailure('storage_error'),
    );
    if (latestProgress) await this.saveStatus(region, latestProgress);
    if (signal.aborted) return;
    if (result.ok) await this.saveStatus(region, { state: 'ready', sizeBytes: result.value });
    else await this.handleDownloadError(region, result.error);
  }

  private handleDownloadError(region: OfflineRegion, error: DownloadError): Promise<void> {
    const errors = [...this.consecutiveErrors, error];
    const sameErrorCount = errors.filter((earlierError) => earlierError === error).length;
    const shouldRetry =
      error === 'unreachable' ||
      (error === 'unavailable' && sameErrorCount < MAX_UNAVAILABLE_ATTEMPT_COUNT);
    this.consecutiveErrors = shouldRetry ? errors : [];
    if (shouldRetry) {
      const delayMs = getRetryDelayMs(errors.length);
      this.cancelRetry = this.dependencies.clock.setTimer(() => void this.startRun(), delayMs);
    }
    return this.saveStatus(region, { state: shouldRetry ? 'queued' : 'failed', error });
  }

  /** A status that cannot be written is still shown, and the next launch repeats the job. */
  private async saveStatus(region: OfflineRegion, status: Partial<OfflineRegion>): Promise<void> {
    await Promise.allSettled([this.store.updateRegion(region.id, status)]);
  }
}
