import { FEATURE_FIELD_NAMES } from '@wildland/core/sync/featureContent';
import { sql } from 'kysely';
import { toInputTable } from '../db/arrayParameters';
import type { Database } from '../db/database';
import type { AcceptedChange } from './history';
import { reserveFeatureSequences, type SequenceRange } from './scopes';

/**
 * Inserts version 1 of each feature with its history entry. Both hold the same fields, so an import
 * sends and parses them once. Returns the sequence numbers that the rows got.
 */
export async function insertCreations(
  transaction: Database,
  scopeId: string,
  senderId: string,
  creations: AcceptedChange[],
): Promise<SequenceRange> {
  const range = await reserveFeatureSequences(transaction, scopeId, creations.length);
  const input = toInputTable(creations, {
    change_id: ['uuid', (change) => change.changeId],
    feature_id: ['uuid', (change) => change.recordId],
    author_id: ['uuid', (change) => change.authorId],
    fields: ['json', (change) => JSON.stringify(change.fields)],
    updated_ms: ['float8', (change) => change.updatedAt],
  });
  await sql`
    WITH creations AS (
      SELECT *, to_timestamp(updated_ms / 1000) AS updated_at FROM ${input}
    ), inserted_features AS (
      INSERT INTO features (scope_id, feature_id, author_id, fields, version, sequence, updated_at)
      SELECT ${scopeId}, feature_id, author_id, fields, 1, ${range.afterSequence} + ordinal, updated_at
      FROM creations
    )
    INSERT INTO history (
      scope_id, change_id, record_id, author_id, relay_id,
      fields, field_names, lost_field_names, version, updated_at
    )
    SELECT ${scopeId}, change_id, feature_id, author_id, nullif(${senderId}::uuid, author_id),
      fields, ${FEATURE_FIELD_NAMES}, '{}', 1, updated_at
    FROM creations
  `.execute(transaction);
  return range;
}
