import { v5 as deriveUuid } from 'uuid';
import type { Conflict, FeatureFields } from '../model/feature';
import type { EditPair } from './merge';
import type { FeatureChange } from './protocol';

const ID_NAMESPACE = '6f0d1c52-8a57-4c0e-9b1e-3d7a52c4e9f1';

export function toConflict(pair: EditPair<FeatureFields>): Conflict {
  return { id: deriveUuid(pair.winner.changeId + pair.loser.changeId, ID_NAMESPACE), ...pair };
}

/** The id of the feature that "Keep both" creates. Two editors who choose it create one feature. */
export function getConflictCopyId(conflict: Conflict): string {
  return deriveUuid(conflict.id, ID_NAMESPACE);
}

/** The conflicts that remain after `change`. */
export function getOpenConflicts(conflicts: Conflict[], change: FeatureChange): Conflict[] {
  return conflicts.filter(({ id }) => id !== change.resolvedConflictId);
}
