import { sql } from 'kysely';
import { batchReads, groupRowsByKey } from '../db/batchReads';
import type { Database } from '../db/database';

export interface Scope {
  scopeId: string;
  /** Null for the personal map. */
  incidentId: string | null;
  sequence: number;
  detailsSequence: number;
  /** The server's epoch, within which `sequence` counts. */
  epoch: string;
}

/** The sequence numbers of a scope after `afterSequence`, up to and including `lastSequence`. */
export interface SequenceRange {
  scopeId: string;
  afterSequence: number;
  lastSequence: number;
}

/** Returns false when `scopeId` is already in use. */
export async function createScope(db: Database, scopeId: string): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('scopes')
    .values({ scopeId })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
}

/** Makes other writers to the scope wait until `transaction` ends. */
export async function lockScope(transaction: Database, scopeId: string): Promise<void> {
  await transaction
    .selectFrom('scopes')
    .select('scopeId')
    .where('scopeId', '=', scopeId)
    .forNoKeyUpdate()
    .execute();
}

/**
 * Reserves `count` consecutive sequence numbers and returns the first. The update holds the scope's
 * row lock until `transaction` ends, so commit order equals sequence order and no pull skips a row.
 */
export async function reserveSequences(
  transaction: Database,
  scopeId: string,
  count: number,
  usage: 'details' | 'features' = 'details',
): Promise<number> {
  const lastSequence = sql<number>`sequence + ${count}`;
  const { sequence } = await transaction
    .updateTable('scopes')
    .set({
      sequence: lastSequence,
      detailsSequence: usage === 'details' ? lastSequence : undefined,
    })
    .where('scopeId', '=', scopeId)
    .returning('sequence')
    .executeTakeFirstOrThrow();
  return sequence - count + 1;
}

export async function reserveFeatureSequences(
  transaction: Database,
  scopeId: string,
  count: number,
): Promise<SequenceRange> {
  const afterSequence = (await reserveSequences(transaction, scopeId, count, 'features')) - 1;
  return { scopeId, afterSequence, lastSequence: afterSequence + count };
}

/** The user's personal map and each incident they are a member of. */
export const listScopes = batchReads(async (db, userIds: readonly string[]): Promise<Scope[][]> => {
  const { rows } = await sql<Scope & { key: string }>`
    SELECT user_id AS key, scope_id, nullif(scope_id, user_id) AS incident_id,
      sequence, details_sequence, (SELECT epoch FROM sync_epoch)
    FROM users JOIN scopes ON scope_id = any(
      user_id || array(SELECT incident_id FROM memberships WHERE user_id = users.user_id)
    )
    WHERE user_id = any(${userIds})
  `.execute(db);
  return groupRowsByKey(userIds, rows);
});
