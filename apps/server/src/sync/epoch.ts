import type { SyncCursor } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { listScopes } from './scopes';

export async function readEpoch(db: Database): Promise<string> {
  const { epoch } = await db.selectFrom('syncEpoch').select('epoch').executeTakeFirstOrThrow();
  return epoch;
}

/**
 * Whether `cursor` dates from before a restore. A sequence number that the server has not issued
 * proves that too, and protects a device whose operator did not change the epoch.
 */
export async function isStaleCursor(
  db: Database,
  userId: string,
  cursor: SyncCursor,
  epoch: string,
): Promise<boolean> {
  if (cursor.epoch !== null && cursor.epoch !== epoch) return true;
  const scopes = await listScopes(db, userId);
  return scopes.some(({ scopeId, sequence }) => (cursor.sequences[scopeId] ?? 0) > sequence);
}
