import type { ServerChange } from '@wildland/core/sync/protocol';
import { sql, type Selectable } from 'kysely';
import { matchAnyId, toInputTable } from '../db/arrayParameters';
import type { Database } from '../db/database';
import { reserveFeatureSequences, type SequenceRange } from './scopes';
import type { SyncTables } from './syncTables';

export type FeatureRow = Omit<Selectable<SyncTables['features']>, 'byteCount' | 'sequence'>;

export async function readFeatureRows(db: Database, featureIds: string[]): Promise<FeatureRow[]> {
  if (featureIds.length === 0) return [];
  return db
    .selectFrom('features')
    .select(['featureId', 'scopeId', 'authorId', 'fields', 'conflicts'])
    .select(['version', 'updatedAt', 'deletedAt'])
    .where('featureId', '=', matchAnyId(featureIds))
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
    .where('featureId', '=', matchAnyId(featureIds))
    .execute();
  return new Map(rows.map((row) => [row.featureId, row.byteCount]));
}

/** Inserts or updates `rows`, and returns the sequence numbers that it gave them. */
export async function writeFeatureRows(
  transaction: Database,
  scopeId: string,
  rows: FeatureRow[],
): Promise<SequenceRange> {
  const range = await reserveFeatureSequences(transaction, scopeId, rows.length);
  const input = toInputTable(rows, {
    feature_id: ['uuid', (row) => row.featureId],
    author_id: ['uuid', (row) => row.authorId],
    fields: ['json', (row) => JSON.stringify(row.fields)],
    conflicts: ['json', (row) => (row.conflicts?.length ? JSON.stringify(row.conflicts) : null)],
    version: ['integer', (row) => row.version],
    updated_ms: ['float8', (row) => row.updatedAt.getTime()],
    deleted_ms: ['float8', (row) => row.deletedAt?.getTime()],
  });
  const { numAffectedRows } = await sql`
    INSERT INTO features
      (scope_id, feature_id, author_id, fields, conflicts, version, sequence, updated_at, deleted_at)
    SELECT ${scopeId}, feature_id, author_id, fields, conflicts, version, ${range.afterSequence} + ordinal,
      to_timestamp(updated_ms / 1000), to_timestamp(deleted_ms / 1000)
    FROM ${input}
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
  return range;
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
