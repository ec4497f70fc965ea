import type { FeatureFields } from '@wildland/core/model/feature';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { getOpenConflicts, toConflict } from '@wildland/core/sync/conflicts';
import { hasAllFields } from '@wildland/core/sync/featureContent';
import { mergeChange, type EditPair, type HistoryEntry } from '@wildland/core/sync/merge';
import type { FeatureChange, RejectionReason } from '@wildland/core/sync/protocol';
import type { FeatureRow } from './featureRows';

// Bounds the size of a row. The values of an older conflict stay in history, with a notice.
const MAX_CONFLICT_COUNT = 5;

interface MergeInput {
  scopeId: string;
  /** Undefined when the feature does not exist. */
  row: FeatureRow | undefined;
  change: FeatureChange & { authorId: string };
  history: HistoryEntry<FeatureFields>[];
  receivedAtMs: number;
}

/** Version 0 of the feature that `change` creates; undefined when `change` is only an edit. */
function buildInitialRow({ scopeId, change }: MergeInput): FeatureRow | undefined {
  if (!hasAllFields(change.fields)) return undefined;
  return {
    featureId: change.featureId,
    scopeId,
    authorId: change.authorId,
    fields: change.fields,
    conflicts: null,
    version: 0,
    updatedAt: new Date(change.updatedAt),
    deletedAt: null,
  };
}

/** Computes the row that results from `change`, or the reason to reject the change. */
export function mergeFeatureChange(
  input: MergeInput,
): Result<{ row: FeatureRow; overwrites: EditPair<FeatureFields>[] }, RejectionReason> {
  const { change } = input;
  const row = input.row ?? buildInitialRow(input);
  if (!row) return createFailure('not_found');
  if (row.scopeId !== input.scopeId) return createFailure('forbidden');
  if (!row.fields) return createFailure('purged');

  const { fields, overwrites, conflicts } = mergeChange(row.fields, change, input.history);
  const openConflicts = getOpenConflicts(row.conflicts ?? [], change);
  const nextRow = {
    ...row,
    fields,
    conflicts: [...openConflicts, ...conflicts.map(toConflict)].slice(-MAX_CONFLICT_COUNT),
    version: row.version + 1,
    updatedAt: new Date(Math.max(row.updatedAt.getTime(), change.updatedAt)),
    // Retention restarts with each change, so a late edit to a deleted feature can be restored too.
    deletedAt: fields.deleted ? new Date(input.receivedAtMs) : null,
  };
  return createSuccess({ row: nextRow, overwrites });
}
