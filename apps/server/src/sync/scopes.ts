import { sql } from 'kysely';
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

/** The user's personal map and each incident they are a member of. */
export async function listScopes(db: Database, userId: string): Promise<Scope[]> {
  const { rows } = await sql<Omit<Scope, 'incidentId'>>`
    SELECT scope_id, sequence, details_sequence, (SELECT epoch FROM sync_epoch)
    FROM scopes
    WHERE scope_id = any(
      ${userId}::uuid || array(SELECT incident_id FROM memberships WHERE user_id = ${userId})
    )
  `.execute(db);
  return rows.map((row) => ({ ...row, incidentId: row.scopeId === userId ? null : row.scopeId }));
}
