import type { FeatureFields } from '@wildland/core/model/feature';
import type { Change } from '@wildland/core/sync/protocol';
import type { Collection } from '../database/collection';
import type { DocumentStore } from '../database/DocumentStore';
import type { LiveQuery } from '../database/LiveQuery';
import type { WriteBatch } from '../database/WriteBatch';

interface OutboxEntry {
  /** The order in which changes were saved, and must be sent. */
  sequence: number;
  change: Change;
  /** The values that `change` replaced and no earlier entry holds, for the feature's history. */
  replacedFields?: Partial<FeatureFields>;
}

const outboxCollection: Collection<OutboxEntry> = {
  name: 'outbox',
  getId: (entry) => entry.change.changeId,
};

/** Saved changes that the server has not acknowledged. */
export class Outbox {
  private readonly changesByEntries = new WeakMap<OutboxEntry[], Change[]>();
  private lastSequence: number;

  private constructor(readonly entries: LiveQuery<OutboxEntry>) {
    this.lastSequence = entries
      .getDocuments()
      .reduce((max, entry) => Math.max(max, entry.sequence), 0);
  }

  static async loadOutbox(documents: DocumentStore): Promise<Outbox> {
    return new Outbox(await documents.openLiveQuery(outboxCollection));
  }

  /** Oldest first. The array keeps its identity until the outbox changes. */
  getChanges(): Change[] {
    const entries = this.entries.getDocuments();
    const changes =
      this.changesByEntries.get(entries) ??
      [...entries].sort((a, b) => a.sequence - b.sequence).map((entry) => entry.change);
    this.changesByEntries.set(entries, changes);
    return changes;
  }

  getChangesExcept(excluded: Change[]): Change[] {
    const excludedIds = new Set(excluded.map(({ changeId }) => changeId));
    return this.getChanges().filter(({ changeId }) => !excludedIds.has(changeId));
  }

  appendChange(batch: WriteBatch, change: Change, replacedFields?: Partial<FeatureFields>): void {
    this.lastSequence += 1;
    batch.putDocument(outboxCollection, { sequence: this.lastSequence, change, replacedFields });
  }

  /** Makes each entry concurrent with all of its record's history, apart from its `baseChangeIds`. */
  resetBaseVersions(batch: WriteBatch): void {
    for (const entry of this.entries.getDocuments()) {
      batch.putDocument(outboxCollection, {
        ...entry,
        change: { ...entry.change, baseVersion: 0 },
      });
    }
  }

  removeChange(batch: WriteBatch, changeId: string): void {
    batch.removeDocument(outboxCollection, changeId);
  }
}
