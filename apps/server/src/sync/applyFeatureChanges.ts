import { getReadOnlyReason } from '@wildland/core/access/roles';
import type {
  CreationReceipt,
  FeatureChange,
  RejectionReason,
  SyncResponse,
} from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';
import { getRoomName, publishEvent } from '../realtime/events';
import { findAppliedChangeIds } from './history';
import { mergeBatch, type MergedBatch } from './mergeBatch';
import { lockScope, type SequenceRange } from './scopes';
import type { Sender } from './sender';
import { writeBatch } from './writeBatch';

/** Consecutive changes to features of one scope. */
export interface FeatureBatch {
  type: 'feature-batch';
  incidentId: string | null;
  changes: FeatureChange[];
}

export interface PushResult extends Pick<SyncResponse, 'created' | 'rejected'> {
  /** The sequence numbers of the feature rows that were written. */
  writtenRanges: SequenceRange[];
}

async function findAccessError(
  db: Database,
  incidentId: string | null,
  userId: string,
): Promise<RejectionReason | null> {
  if (incidentId === null) return null;
  const incident = await findIncidentRecord(db, incidentId, userId);
  if (!incident) return 'forbidden';
  const readOnlyReason = getReadOnlyReason(incident);
  return readOnlyReason === 'viewer' ? 'forbidden' : readOnlyReason;
}

function listCreationReceipts({ accepted }: MergedBatch): CreationReceipt[] {
  return accepted
    .filter(({ version, fields }) => version === 1 && !fields.deleted)
    .map(({ changeId, authorId, updatedAt }) => ({ changeId, authorId, updatedAt }));
}

/** Applies a batch in order inside `transaction`. */
export async function applyFeatureChanges(
  transaction: Database,
  sender: Sender,
  { incidentId, changes }: FeatureBatch,
): Promise<PushResult> {
  const { userId } = sender;
  const scopeId = incidentId ?? userId;
  await lockScope(transaction, scopeId);
  const appliedChangeIds = await findAppliedChangeIds(transaction, changes);
  const newChanges = changes.filter(({ changeId }) => !appliedChangeIds.has(changeId));

  const accessError = await findAccessError(transaction, incidentId, userId);
  if (accessError) {
    const rejected = newChanges.map(({ changeId }) => ({ changeId, reason: accessError }));
    return { created: [], rejected, writtenRanges: [] };
  }

  const batch = await mergeBatch(transaction, sender, scopeId, newChanges);
  const lastChange = batch.accepted.at(-1);
  if (!lastChange) return { created: [], rejected: batch.rejected, writtenRanges: [] };

  const writtenRanges = await writeBatch(transaction, scopeId, userId, batch);
  // One event per batch is enough, because a device answers it by pulling everything new.
  await publishEvent(transaction, {
    type: 'room-message',
    roomName: getRoomName(incidentId, userId),
    message: {
      type: 'feature-changed',
      featureId: lastChange.recordId,
      version: lastChange.version,
    },
  });
  return { created: listCreationReceipts(batch), rejected: batch.rejected, writtenRanges };
}
