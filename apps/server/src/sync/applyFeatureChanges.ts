import { getReadOnlyReason } from '@wildland/core/access/roles';
import { featureFieldsSchema } from '@wildland/core/model/feature';
import { mergeChange } from '@wildland/core/sync/merge';
import type { FeatureChange, Rejection, RejectionReason } from '@wildland/core/sync/protocol';
import * as v from 'valibot';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';
import { getRoomName, publishEvent } from '../realtime/events';
import { readFeatureRows, writeFeatureRows, type FeatureRow } from './featureRows';
import {
  appendHistory,
  findAppliedChangeIds,
  readHistoryAfterBase,
  type Accepted,
} from './history';
import { lockScope } from './scopes';

/** Consecutive changes to features of one scope. */
export interface FeatureBatch {
  type: 'feature-batch';
  incidentId: string | null;
  changes: FeatureChange[];
}

async function findAccessError(
  db: Database,
  incidentId: string | null,
  userId: string,
): Promise<RejectionReason | null> {
  if (incidentId === null) return null;
  const incident = await findIncidentRecord(db, incidentId, userId);
  if (!incident || incident.deleted) return 'forbidden';
  const readOnlyReason = getReadOnlyReason(incident);
  return readOnlyReason === 'viewer' ? 'forbidden' : readOnlyReason;
}

/** Returns undefined when `change` lacks fields, which makes it an edit to an unknown feature. */
function buildFirstRow(change: FeatureChange, userId: string): FeatureRow | undefined {
  if (!v.is(featureFieldsSchema, change.fields)) return undefined;
  return {
    featureId: change.featureId,
    scopeId: change.incidentId ?? userId,
    authorId: userId,
    fields: change.fields,
    version: 1,
    updatedAt: new Date(change.updatedAt),
  };
}

async function buildNextRow(
  db: Database,
  row: FeatureRow,
  change: FeatureChange,
  unwrittenChanges: Accepted<FeatureChange>[],
): Promise<FeatureRow> {
  const history = [
    ...(change.baseVersion < row.version
      ? await readHistoryAfterBase(db, row.scopeId, change)
      : []),
    ...unwrittenChanges.filter(({ featureId }) => featureId === row.featureId),
  ];
  return {
    ...row,
    fields: mergeChange(row.fields, change, history),
    version: row.version + 1,
    updatedAt: new Date(Math.max(row.updatedAt.getTime(), change.updatedAt)),
  };
}

/** Applies a batch in order inside `transaction`, and returns the changes that were rejected. */
export async function applyFeatureChanges(
  transaction: Database,
  userId: string,
  { incidentId, changes }: FeatureBatch,
): Promise<Rejection[]> {
  const scopeId = incidentId ?? userId;
  await lockScope(transaction, scopeId);
  const appliedChangeIds = await findAppliedChangeIds(transaction, changes);
  const newChanges = changes.filter(({ changeId }) => !appliedChangeIds.has(changeId));

  const accessError = await findAccessError(transaction, incidentId, userId);
  if (accessError) return newChanges.map(({ changeId }) => ({ changeId, reason: accessError }));

  const storedRows = await readFeatureRows(
    transaction,
    newChanges.map(({ featureId }) => featureId),
  );
  const storedRowsById = new Map(storedRows.map((row) => [row.featureId, row]));
  const changedRowsById = new Map<string, FeatureRow>();
  const accepted: Accepted<FeatureChange>[] = [];
  const rejected: Rejection[] = [];

  for (const change of newChanges) {
    const { changeId, featureId } = change;
    const row = changedRowsById.get(featureId) ?? storedRowsById.get(featureId);
    if (row && row.scopeId !== scopeId) {
      rejected.push({ changeId, reason: 'forbidden' });
      continue;
    }
    const nextRow = row
      ? await buildNextRow(transaction, row, change, accepted)
      : buildFirstRow(change, userId);
    if (!nextRow) {
      rejected.push({ changeId, reason: 'not_found' });
      continue;
    }
    changedRowsById.set(featureId, nextRow);
    accepted.push({ ...change, version: nextRow.version });
  }

  const lastChange = accepted.at(-1);
  if (!lastChange) return rejected;

  await writeFeatureRows(transaction, scopeId, [...changedRowsById.values()]);
  await appendHistory(transaction, userId, accepted);
  // One event per batch is enough, because a device answers it by pulling everything new.
  await publishEvent(transaction, {
    type: 'room-message',
    roomName: getRoomName(incidentId, userId),
    message: {
      type: 'feature-changed',
      featureId: lastChange.featureId,
      version: lastChange.version,
    },
  });
  return rejected;
}
