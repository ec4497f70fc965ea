import type { Feature } from '@wildland/core/model/feature';
import { takePage } from '@wildland/core/sync/paging';
import {
  getRecordId,
  INITIAL_CURSOR,
  type Change,
  type RejectionReason,
  type ServerChange,
  type SyncCursor,
  type SyncResponse,
} from '@wildland/core/sync/protocol';
import type { SyncStore } from '@wildland/core/sync/syncEngine';
import { featureCollection, incidentCollection, memberCollection } from '../collections';
import type { Collection } from '../database/collection';
import type { WriteBatch } from '../database/WriteBatch';
import type { RepositoryContext } from '../repositoryContext';

interface RejectedEdit {
  change: Change;
  reason: RejectionReason;
  /** The feature as this device held it, before the server's record replaced it. */
  feature: Feature | undefined;
}

const cursorCollection: Collection<SyncCursor> = { name: 'cursor', getId: () => 'current' };

const rejectedEditCollection: Collection<RejectedEdit> = {
  name: 'rejectedEdits',
  getId: (edit) => edit.change.changeId,
};

function putServerChange(
  batch: WriteBatch,
  change: ServerChange,
  pendingRecordIds: Set<string>,
): void {
  if (change.type === 'member') {
    batch.putDocument(memberCollection, change.record);
  } else if (change.type === 'feature' && !pendingRecordIds.has(change.record.id)) {
    batch.putDocument(featureCollection, { ...change.record, localChangeIds: [] });
  } else if (change.type === 'incident' && !pendingRecordIds.has(change.record.id)) {
    batch.putDocument(incidentCollection, { ...change.record, localChangeIds: [] });
  }
}

/** The sync engine's view of the device's database. */
export class DeviceSyncStore implements SyncStore {
  constructor(private readonly context: RepositoryContext) {}

  async readCursor(): Promise<SyncCursor> {
    const [cursor = INITIAL_CURSOR] = await this.context.documents.readDocuments(cursorCollection);
    return cursor;
  }

  readOutboxPage(): Promise<Change[]> {
    const { outbox, session, clock } = this.context;
    const changes = session.getCapabilities(clock.getTimeMs()).canSync ? outbox.getChanges() : [];
    return Promise.resolve(takePage(changes, (change) => JSON.stringify(change).length));
  }

  async applyResponse(sentChanges: Change[], response: SyncResponse): Promise<void> {
    const { documents, outbox, session } = this.context;
    const reasonsById = new Map(
      response.rejected.map(({ changeId, reason }) => [changeId, reason]),
    );
    const settledChanges = new Set(sentChanges.slice(0, response.processedCount));

    await session.updateAccount(response.account);
    await documents.writeBatch(async (batch) => {
      for (const change of settledChanges) {
        outbox.removeChange(batch, change.changeId);
        const reason = reasonsById.get(change.changeId);
        if (!reason) continue;
        const feature = await documents.readDocument(featureCollection, getRecordId(change));
        batch.putDocument(rejectedEditCollection, { change, reason, feature });
      }

      const pendingChanges = outbox.getChanges().filter((change) => !settledChanges.has(change));
      const pendingRecordIds = new Set(pendingChanges.map(getRecordId));
      for (const change of response.serverChanges) putServerChange(batch, change, pendingRecordIds);
      batch.putDocument(cursorCollection, response.cursor);
    });
  }
}
