import type { ServerChange } from '@wildland/core/sync/protocol';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../db/database';
import { reserveSequences } from './scopes';
import type { SyncTables } from './syncTables';

export type FeatureRow = Omit<Selectable<SyncTables['features']>, 'byteCount' | 'sequence'>;

export async function readFeatureRows(db: Database, featureIds: string[]): Promise<FeatureRow[]> {
  if (featureIds.length === 0) return [];
  return db
    .selectFrom('features')
    .select(['featureId', 'scopeId', 'authorId', 'fields', 'conflicts'])
    .select(['version', 'updatedAt', 'deletedAt'])
    .where('featureId', '=', sql<string>`any(${featureIds})`)
    .execute();
}

/** The size of each stored feature among `featureIds`. */
export async function readByteCounts(
  db: Database,
  featureIds: string[],
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('features')
    .select(['featureId', 'byteCount'])
    .where('featureId', '=', sql<string>`any(${featureIds})`)
    .execute();
  return new Map(rows.map((row) => [row.featureId, row.byteCount]));
}

/** Inserts or updates `rows`, giving each the scope's next sequence number. */
export async function writeFeatureRows(
  transaction: Database,
  scopeId: string,
  rows: FeatureRow[],
): Promise<void> {
  const firstSequence = await reserveSequences(transaction, scopeId, rows.length);
  const values = rows.map((row, index) => ({
    ...row,
    fields: JSON.stringify(row.fields),
    conflicts: row.conflicts?.length ? JSON.stringify(row.conflicts) : null,
    sequence: firstSequence + index,
  }));
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('features')
    .values(values)
    .onConflict((conflict) =>
      conflict
        .column('featureId')
        .doUpdateSet((expression) => ({
          fields: expression.ref('excluded.fields'),
          conflicts: expression.ref('excluded.conflicts'),
          version: expression.ref('excluded.version'),
          sequence: expression.ref('excluded.sequence'),
          updatedAt: expression.ref('excluded.updatedAt'),
          deletedAt: expression.ref('excluded.deletedAt'),
        }))
        .where('features.scopeId', '=', scopeId),
    )
    .executeTakeFirst();
  if (Number(numInsertedOrUpdatedRows) !== rows.length) {
    throw new Error(`A feature id for scope ${scopeId} was concurrently created in another scope`);
  }
}

/** Converts a row of a scope that `userId` can read. */
export function toServerChange(row: FeatureRow, userId: string): ServerChange {
  if (!row.fields) return { type: 'tombstone', record: { id: row.featureId } };
  const record = {
    ...row.fields,
    id: row.featureId,
    incidentId: row.scopeId === userId ? null : row.scopeId,
    authorId: row.authorId,
    version: row.version,
    updatedAt: row.updatedAt.getTime(),
    conflicts: row.conflicts ?? undefined,
    deletedAt: row.deletedAt?.getTime(),
  };
  return { type: 'feature', record };
}
