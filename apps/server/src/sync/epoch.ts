import type { SyncCursor } from '@wildland/core/sync/protocol';
import type { Scope } from './scopes';

/**
 * Whether `cursor` dates from before a restore. A sequence number that the server has not issued
 * proves that too, and protects a device whose operator did not change the epoch.
 */
export function isStaleCursor(cursor: SyncCursor, scopes: Scope[]): boolean {
  return scopes.some(
    ({ scopeId, sequence, epoch }) =>
      (cursor.epoch ?? epoch) !== epoch || (cursor.sequences[scopeId] ?? 0) > sequence,
  );
}
