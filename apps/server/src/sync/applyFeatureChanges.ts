import { getReadOnlyReason } from '@wildland/core/access/roles';
import type {
  CreationReceipt,
  FeatureChange,
  Rejection,
  RejectionReason,
  SyncResponse,
} from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';
import { getRoomName, publishEvent } from '../realtime/events';
import { mergeFeatureChange } from './featureMerge';
import { readFeatureRows, writeFeatureRows, type FeatureRow } from './featureRows';
import {
  appendHistory,
  findAppliedChangeIds,
  readConcurrentHistory,
  toAcceptedChange,
  type AcceptedChange,
} from './history';
import { appendNotices, buildNotices, type Notice } from './notices';
import { lockScope } from './scopes';
import { assignAuthors, type Sender } from './sender';

/** Consecutive changes to features of one scope. */
export interface FeatureBatch {
  type: 'feature-batch';
  incidentId: string | null;
  changes: FeatureChange[];
}

export type PushResult = Pick<SyncResponse, 'created' | 'rejected'>;

interface MergedBatch {
  rowsById: Map<string, FeatureRow>;
  accepted: AcceptedChange[];
  notices: Notice[];
  rejected: Rejection[];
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

async function mergeBatch(
  db: Database,
  sender: Sender,
  scopeId: string,
  changes: FeatureChange[],
): Promise<MergedBatch> {
  const featureIds = changes.map(({ featureId }) => featureId);
  const storedRows = await readFeatureRows(db, featureIds);
  const storedRowsById = new Map(storedRows.map((row) => [row.featureId, row]));
  const batch: MergedBatch = { rowsById: new Map(), accepted: [], notices: [], rejected: [] };

  for (const change of await assignAuthors(db, sender, scopeId, changes)) {
    const { changeId, featureId } = change;
    const storedRow = storedRowsById.get(featureId);
    const changedRow = batch.rowsById.get(featureId);
    const hasNewerVersion = storedRow !== undefined && storedRow.version > change.baseVersion;
    const result = mergeFeatureChange({
      scopeId,
      row: changedRow ?? storedRow,
      change,
      history: [
        ...(hasNewerVersion ? await readConcurrentHistory(db, scopeId, change) : []),
        ...(changedRow ? batch.accepted.filter(({ recordId }) => recordId === featureId) : []),
      ],
      receivedAtMs: sender.receivedAtMs,
    });
    if (!result.ok) {
      batch.rejected.push({ changeId, reason: result.error });
      continue;
    }
    const { row, overwrites } = result.value;
    batch.rowsById.set(featureId, row);
    batch.accepted.push(toAcceptedChange(change, row.version, overwrites));
    batch.notices.push(...buildNotices(change, overwrites));
  }
  return batch;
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
    return { created: [], rejected };
  }

  const batch = await mergeBatch(transaction, sender, scopeId, newChanges);
  const lastChange = batch.accepted.at(-1);
  if (!lastChange) return { created: [], rejected: batch.rejected };

  await writeFeatureRows(transaction, scopeId, [...batch.rowsById.values()]);
  await appendHistory(transaction, scopeId, userId, batch.accepted);
  await appendNotices(transaction, scopeId, batch.notices);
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
  return { created: listCreationReceipts(batch), rejected: batch.rejected };
}
