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
  const firstSequence = await reserveSequences(transaction, scopeId, rows.length, 'features');
  // The JSON columns are sent as text, because `json_to_recordset` refuses NUL in a nested value.
  const values = rows.map((row, index) => ({
    feature_id: row.featureId,
    author_id: row.authorId,
    fields: JSON.stringify(row.fields),
    conflicts: row.conflicts?.length ? JSON.stringify(row.conflicts) : null,
    version: row.version,
    sequence: firstSequence + index,
    updated_at: row.updatedAt,
    deleted_at: row.deletedAt,
  }));
  const { numAffectedRows } = await sql`
    INSERT INTO features
      (scope_id, feature_id, author_id, fields, conflicts, version, sequence, updated_at, deleted_at)
    SELECT ${scopeId}, feature_id, author_id, fields::json, conflicts::json,
      version, sequence, updated_at, deleted_at
    FROM json_to_recordset(${JSON.stringify(values)}) AS input (
      feature_id uuid, author_id uuid, fields text, conflicts text,
      version integer, sequence integer, updated_at timestamptz, deleted_at timestamptz
    )
    ON CONFLICT (feature_id) DO UPDATE SET
      fields = excluded.fields,
      conflicts = excluded.conflicts,
      version = excluded.version,
      sequence = excluded.sequence,
      updated_at = excluded.updated_at,
      deleted_at = excluded.deleted_at
    WHERE features.scope_id = excluded.scope_id
  `.execute(transaction);
  if (Number(numAffectedRows) !== rows.length) {
    throw new Error(`A feature id for scope ${scopeId} was concurrently created in another scope`);
  }
}

/** Converts a row of a scope that `userId` can read. */
export function toServerChange(row: FeatureRow, userId: string): ServerChange {
  if (!row.fields) return { type: 'tombstone', record: { id: row.featureId } };
  const record = {
    id: row.featureId,
    incidentId: row.scopeId === userId ? null : row.scopeId,
    authorId: row.authorId,
    version: row.version,
    updatedAt: row.updatedAt.getTime(),
    conflicts: row.conflicts ?? undefined,
    deletedAt: row.deletedAt?.getTime(),
    ...row.fields,
  };
  return { type: 'feature', record };
}
