import type { CommonErrorCode } from '../api/endpoint';
import type { Result } from '../result';
import { getRetryDelayMs } from '../time/backoff';
import type { Clock } from '../time/clock';
import type { Change, SyncCursor, SyncRequest, SyncResponse } from './protocol';

export interface SyncStore {
  readCursor: () => Promise<SyncCursor>;
  /** The oldest outbox entries, apart from `excluded`, that fit in one request; none while paused. */
  readOutboxPage: (excluded?: Change[]) => Promise<Change[]>;
  /** Applies `response`, clears the settled `sentChanges` and stores the cursor, atomically. */
  applyResponse: (sentChanges: Change[], response: SyncResponse) => Promise<void>;
}

export type SyncStatus =
  { phase: 'idle' | 'syncing' } | { phase: 'failed'; error: CommonErrorCode | 'storage_error' };

export interface SyncEngineOptions {
  store: SyncStore;
  clock: Clock;
  sendRequest: (
    request: SyncRequest,
    signal: AbortSignal,
  ) => Promise<Result<SyncResponse, CommonErrorCode>>;
  onStatusChange: (status: SyncStatus) => void;
}

/** Whether storing `response` changes the cursor and the outbox only as the response itself states. */
function canSendBeforeStoring({ status, rejected, serverChanges }: SyncResponse): boolean {
  const hasRemoval = serverChanges.some(({ type }) => type === 'removal');
  return status === 'ok' && rejected.length === 0 && !hasRemoval;
}

/**
 * Pushes the outbox and pulls server changes, with one request in flight at a time. The next page
 * is sent while the last is stored. If that write fails, the next response is discarded.
 */
export class SyncEngine {
  private currentRun: Promise<void> | null = null;
  private abortController = new AbortController();
  private isRequestNeeded = false;
  private failureCount = 0;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Syncs until nothing is left or a request fails. Never rejects; a failure schedules a retry. */
  requestSync(): Promise<void> {
    this.isRequestNeeded = true;
    this.currentRun ??= this.runSync();
    return this.currentRun;
  }

  /** Cancels the request in flight and any retry. Nothing is written once this resolves. */
  async cancelSync(): Promise<void> {
    this.abortController.abort();
    this.cancelRetry?.();
    this.failureCount = 0;
    await this.currentRun;
  }

  /** Syncs at once with the backoff reset, abandoning a request sent over a previous connection. */
  async restartSync(): Promise<void> {
    await this.cancelSync();
    await this.requestSync();
  }

  private async runSync(): Promise<void> {
    this.cancelRetry?.();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.options.onStatusChange({ phase: 'syncing' });

    const status = await this.exchangePages(signal).catch((): SyncStatus => ({
      phase: 'failed',
      error: 'storage_error',
    }));

    this.currentRun = null;
    this.options.onStatusChange(status);
    if (signal.aborted) return;
    if (status.phase !== 'failed') {
      if (this.isRequestNeeded) await this.requestSync();
    } else if (status.error !== 'unauthorized') {
      this.scheduleRetry();
    }
  }

  private async exchangePages(signal: AbortSignal): Promise<SyncStatus> {
    const { store, clock, sendRequest } = this.options;
    let changes = await store.readOutboxPage();
    let unstoredCursor: SyncCursor | null = null;
    let write = Promise.resolve();

    while (this.isRequestNeeded || changes.length > 0) {
      this.isRequestNeeded = false;
      const since: SyncCursor = unstoredCursor ?? (await store.readCursor());
      const request = sendRequest({ since, changes, clientTime: clock.getTimeMs() }, signal);
      await write.finally(() => request);
      const result = await request;
      if (signal.aborted) break;
      if (!result.ok) return { phase: 'failed', error: result.error };

      const response = result.value;
      write = this.storeResponse(changes, response);
      if (response.hasMore) this.isRequestNeeded = true;
      if (canSendBeforeStoring(response)) {
        changes = await store.readOutboxPage(changes.slice(0, response.processedCount));
        unstoredCursor = response.cursor;
        if (response.hasMore || changes.length > 0) continue;
      }

      await write;
      unstoredCursor = null;
      // With a wrong clock, the store can still consider an expired entitlement valid.
      changes = response.status === 'paused' ? [] : await store.readOutboxPage();
    }
    return { phase: 'idle' };
  }

  private async storeResponse(sentChanges: Change[], response: SyncResponse): Promise<void> {
    await this.options.store.applyResponse(sentChanges, response);
    this.failureCount = 0;
  }

  private scheduleRetry(): void {
    this.failureCount += 1;
    this.cancelRetry = this.options.clock.setTimer(
      () => void this.requestSync(),
      getRetryDelayMs(this.failureCount),
    );
  }
}
