import type { Conflict, FeatureFields } from '@wildland/core/model/feature';
import { getChangedFields } from '@wildland/core/sync/merge';
import type { OverwriteNotice } from './syncCollections';

/** Whether `fields` holds every value that `notice` reports as lost. */
export function containsLostValues(
  fields: Partial<FeatureFields>,
  notice: OverwriteNotice,
): boolean {
  return Object.keys(getChangedFields(fields, notice.lostFields)).length === 0;
}

/** Whether reviewing one of `conflicts` already shows the user everything that `notice` would. */
export function isCoveredByConflicts(notice: OverwriteNotice, conflicts: Conflict[]): boolean {
  return conflicts.some(({ loser }) => containsLostValues(loser.fields, notice));
}
