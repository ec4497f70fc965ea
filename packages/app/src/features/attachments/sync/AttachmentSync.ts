import { isPhoto } from '@wildland/core/attachments/attachment';
import {
  deleteAttachmentEndpoint,
  listAttachmentsEndpoint,
} from '@wildland/core/attachments/attachmentEndpoints';
import { getRetryDelayMs } from '@wildland/core/time/backoff';
import { createStore } from 'zustand/vanilla';
import { attachmentCollection, type LocalAttachment } from '../../../data/attachmentCollection';
import { takeDocuments } from '../../../data/database/takeDocuments';
import { memoizePerRuntime, type Runtime } from '../../../runtime/runtime';
import { getAttachmentRepository } from '../storage/AttachmentRepository';
import { applyAttachmentList } from './applyAttachmentList';
import { runDownloadStep } from './downloadStep';
import { RequestError } from './transfer';
import { runUploadStep } from './uploadStep';

interface TransferState {
  /** The number of chunks transferred so far, for each transfer that has started. */
  chunkCountsById: Record<string, number | undefined>;
  /** True while transfers fail for a reason other than a request, such as full storage. */
  hasStorageError: boolean;
}

/** Uploads come first, since they are the only copy; then the PDF maps that the user asked for. */
function findNextTransfer(attachments: LocalAttachment[]): LocalAttachment | undefined {
  const newestFirst = [...attachments].sort((a, b) => b.createdAt - a.createdAt);
  const downloads = newestFirst.filter(({ status }) => status === 'downloading');
  return (
    newestFirst.find(({ status }) => status === 'uploading') ??
    downloads.find((attachment) => !isPhoto(attachment)) ??
    downloads[0]
  );
}

/** Transfers attachments one chunk at a time, and only while feature sync has nothing to do. */
class AttachmentSync {
  readonly state = createStore<TransferState>(() => ({
    chunkCountsById: {},
    hasStorageError: false,
  }));
  private currentRun: Promise<void> | null = null;
  private abortController = new AbortController();
  private isRunNeeded = false;
  private isListStale = true;
  private listDigest: string | null = null;
  private failureCount = 0;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly runtime: Runtime) {}

  /** Runs until nothing is left or a step fails. Never rejects; a failure schedules a retry. */
  requestTransfers(): Promise<void> {
    this.isRunNeeded = true;
    this.currentRun ??= this.runTransfers();
    return this.currentRun;
  }

  /** Like `requestTransfers`, and first asks the server what has changed. */
  requestRefresh(): Promise<void> {
    this.isListStale = true;
    return this.requestTransfers();
  }

  /** Cancels the request in flight and any retry. Nothing is written once this resolves. */
  async cancelTransfers(): Promise<void> {
    this.abortController.abort();
    this.cancelRetry?.();
    await this.currentRun;
  }

  /** Erases every attachment from the device. Call it once the session has ended. */
  async eraseAttachments(): Promise<void> {
    const { documents } = this.runtime;
    await this.cancelTransfers();
    this.invalidateList();
    await documents.writeBatch((batch) => takeDocuments(documents, batch, attachmentCollection));
    await getAttachmentRepository(this.runtime).files.deleteAllChunks();
  }

  private canTransfer(): boolean {
    const { clock, outbox, session, sync } = this.runtime;
    const { isOnline, status } = sync.state.getState();
    const isFeatureSyncDone = status.phase === 'idle' && outbox.entries.getDocuments().length === 0;
    const isSignedIn = session.state.getState().token !== null;
    return (
      isOnline &&
      isFeatureSyncDone &&
      isSignedIn &&
      session.getCapabilities(clock.getTimeMs()).canSync
    );
  }

  private async runTransfers(): Promise<void> {
    this.cancelRetry?.();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    try {
      const query = await this.runtime.documents.openLiveQuery(attachmentCollection);
      while (this.isRunNeeded && !signal.aborted && this.canTransfer()) {
        this.isRunNeeded = false;
        await this.runNextStep(query.getDocuments(), signal);
      }
      this.failureCount = 0;
    } catch (error) {
      // The next step of each transfer reads its progress again.
      this.state.setState({
        chunkCountsById: {},
        hasStorageError: !(error instanceof RequestError),
      });
      if (!signal.aborted) this.scheduleRetry();
    }
    this.currentRun = null;
  }

  private async runNextStep(attachments: LocalAttachment[], signal: AbortSignal): Promise<void> {
    const deletion = attachments.find(({ status }) => status === 'deleting');
    const transfer = findNextTransfer(attachments);
    if (this.isListStale) await this.refreshList(signal);
    else if (deletion) await this.sendDeletion(deletion.id, signal);
    else if (transfer) await this.advanceTransfer(transfer, signal);
    else return;
    this.isRunNeeded = true;
  }

  private async refreshList(signal: AbortSignal): Promise<void> {
    // Cleared before the request, so that a change during it causes another refresh.
    this.isListStale = false;
    try {
      const body = { digest: this.listDigest };
      const result = await this.runtime.api.callEndpoint(listAttachmentsEndpoint, body, signal);
      if (!result.ok) throw new RequestError(result.error);
      if (result.value.list) await applyAttachmentList(this.runtime, result.value.list);
      this.listDigest = result.value.digest;
    } catch (error) {
      this.isListStale = true;
      throw error;
    }
  }

  private async sendDeletion(attachmentId: string, signal: AbortSignal): Promise<void> {
    const result = await this.runtime.api.callEndpoint(
      deleteAttachmentEndpoint,
      { attachmentId },
      signal,
    );
    if (!result.ok && result.error !== 'forbidden') throw new RequestError(result.error);
    await getAttachmentRepository(this.runtime).removeLocalCopy(attachmentId);
    // The full list restores an attachment whose deletion was refused.
    if (!result.ok) this.invalidateList();
  }

  private async advanceTransfer(attachment: LocalAttachment, signal: AbortSignal): Promise<void> {
    const { chunkCountsById } = this.state.getState();
    const runStep = attachment.status === 'uploading' ? runUploadStep : runDownloadStep;
    const chunkIndex = chunkCountsById[attachment.id];
    const chunkCount = await runStep({ runtime: this.runtime, attachment, chunkIndex, signal });
    this.state.setState({
      chunkCountsById: { ...chunkCountsById, [attachment.id]: chunkCount },
      hasStorageError: false,
    });
  }

  private invalidateList(): void {
    this.isListStale = true;
    this.listDigest = null;
  }

  private scheduleRetry(): void {
    this.failureCount += 1;
    this.cancelRetry = this.runtime.clock.setTimer(
      () => void this.requestTransfers(),
      getRetryDelayMs(this.failureCount),
    );
  }
}

export const getAttachmentSync = memoizePerRuntime((runtime) => new AttachmentSync(runtime));
