import { expandReceipts } from '@wildland/core/sync/creationReceipts';
import { estimateByteCount, takePage } from '@wildland/core/sync/paging';
import {
  getRecordId,
  type Change,
  type SyncCursor,
  type SyncResponse,
} from '@wildland/core/sync/protocol';
import type { SyncStore } from '@wildland/core/sync/syncEngine';
import { incidentCollection } from '../collections';
import type { RepositoryContext } from '../repositoryContext';
import { applyRejections } from './applyRejections';
import { applyServerChanges } from './applyServerChanges';
import { addIncidentEvents } from './incidentEvents';
import { purgeIncident } from './purgeIncident';
import { finishRecovery, startRecovery } from './restoreRecovery';
import { syncProgressCollection, type SyncProgress } from './syncCollections';
import { readSyncProgress } from './syncProgress';

function isLastPage({ status, hasMore }: SyncResponse): boolean {
  return status === 'ok' && !hasMore;
}

/** The sync engine's view of the device's database. */
export class DeviceSyncStore implements SyncStore {
  constructor(private readonly context: RepositoryContext) {}

  /** Names every incident that the device holds, since the server sends removals only for those. */
  async readCursor(): Promise<SyncCursor> {
    const { documents, outbox } = this.context;
    const { cursor } = await readSyncProgress(documents);
    const sequences = { ...cursor.sequences };
    for (const { id } of await documents.readDocuments(incidentCollection)) sequences[id] ??= 0;
    for (const { incidentId } of outbox.getChanges()) {
      if (incidentId !== null) sequences[incidentId] ??= 0;
    }
    return { ...cursor, sequences };
  }

  readOutboxPage(excluded: Change[] = []): Promise<Change[]> {
    const { outbox, session, clock } = this.context;
    if (!session.getCapabilities(clock.getTimeMs()).canSync) return Promise.resolve([]);
    const changes = outbox.getChangesExcept(excluded);
    return Promise.resolve(takePage(changes, estimateByteCount));
  }

  async applyResponse(sentChanges: Change[], response: SyncResponse): Promise<void> {
    await this.context.session.updateAccount(response.account);
    if (response.status === 'reset') return startRecovery(this.context, response.cursor);

    const { isRecovering } = await this.applyPage(sentChanges, response);
    // These steps have batches of their own. If one is interrupted, the next response repeats it.
    for (const { type, record } of response.serverChanges) {
      if (type === 'removal' && record.userId === response.account.userId) {
        await purgeIncident(this.context, record);
      }
    }
    if (isRecovering && isLastPage(response)) await finishRecovery(this.context);
  }

  private applyPage(sentChanges: Change[], response: SyncResponse): Promise<SyncProgress> {
    const { documents, outbox, clock } = this.context;
    const { created, rejected, cursor, incidentOverwrites = [] } = response;
    const serverChanges = [...expandReceipts(created, sentChanges), ...response.serverChanges];
    const settledChanges = sentChanges.slice(0, response.processedCount);

    return documents.writeBatch(async (batch) => {
      for (const { changeId } of settledChanges) outbox.removeChange(batch, changeId);
      const pendingRecordIds = new Set(outbox.getChangesExcept(settledChanges).map(getRecordId));
      await applyRejections(this.context, batch, { settledChanges, rejected, pendingRecordIds });
      await applyServerChanges(documents, batch, serverChanges, pendingRecordIds);
      await addIncidentEvents(documents, batch, 'incident_overwritten', incidentOverwrites);

      const progress = { ...(await readSyncProgress(documents)), cursor };
      if (isLastPage(response)) progress.syncedAt = clock.getTimeMs();
      batch.putDocument(syncProgressCollection, progress);
      return progress;
    });
  }
}
