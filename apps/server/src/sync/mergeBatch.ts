import type { FeatureFields } from '@wildland/core/model/feature';
import type { HistoryEntry } from '@wildland/core/sync/merge';
import type { FeatureChange, Rejection } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { mergeFeatureChange } from './featureMerge';
import { readFeatureRows, type FeatureRow } from './featureRows';
import { readHistoryAfter, toAcceptedChange, type AcceptedChange } from './history';
import { buildFeatureNotices, type Notice } from './notices';
import { assignAuthors, type Sender } from './sender';

export interface MergedBatch {
  rowsById: Map<string, FeatureRow>;
  accepted: AcceptedChange[];
  notices: Notice[];
  rejected: Rejection[];
}

/** For each feature, the history after the oldest version that one of `changes` builds on. */
async function readHistories(
  db: Database,
  scopeId: string,
  rows: FeatureRow[],
  changes: FeatureChange[],
): Promise<Map<string, HistoryEntry<FeatureFields>[]>> {
  const baseVersionsById = new Map<string, number>();
  for (const { featureId, baseVersion } of changes) {
    baseVersionsById.set(
      featureId,
      Math.min(baseVersion, baseVersionsById.get(featureId) ?? Infinity),
    );
  }
  const historiesById = new Map<string, HistoryEntry<FeatureFields>[]>();
  for (const { featureId, version } of rows) {
    const baseVersion = baseVersionsById.get(featureId) ?? version;
    if (baseVersion >= version) continue;
    historiesById.set(featureId, await readHistoryAfter(db, scopeId, featureId, baseVersion));
  }
  return historiesById;
}

/** Merges `changes` in order, without writing anything. */
export async function mergeBatch(
  db: Database,
  sender: Sender,
  scopeId: string,
  changes: FeatureChange[],
): Promise<MergedBatch> {
  const featureIds = changes.map(({ featureId }) => featureId);
  const storedRows = await readFeatureRows(db, featureIds);
  const storedRowsById = new Map(storedRows.map((row) => [row.featureId, row]));
  const historiesById = await readHistories(db, scopeId, storedRows, changes);
  const batch: MergedBatch = { rowsById: new Map(), accepted: [], notices: [], rejected: [] };

  for (const change of await assignAuthors(db, sender, scopeId, changes)) {
    const { changeId, featureId } = change;
    const history = historiesById.get(featureId) ?? [];
    const result = mergeFeatureChange({
      scopeId,
      row: batch.rowsById.get(featureId) ?? storedRowsById.get(featureId),
      change,
      history,
      receivedAtMs: sender.receivedAtMs,
    });
    if (!result.ok) {
      batch.rejected.push({ changeId, reason: result.error });
      continue;
    }
    const { row, overwrites } = result.value;
    batch.rowsById.set(featureId, row);
    const accepted = toAcceptedChange(change, row.version, overwrites);
    historiesById.set(featureId, [...history, accepted]);
    batch.accepted.push(accepted);
    batch.notices.push(...buildFeatureNotices(change, overwrites));
  }
  return batch;
}
