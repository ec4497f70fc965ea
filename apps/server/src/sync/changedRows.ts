import { MAX_PAGE_LENGTH } from '@wildland/core/sync/paging';
import { sql } from 'kysely';
import { batchReads } from '../db/batchReads';
import type { SequenceRange } from './scopes';

export interface ChangedRow {
  /** Null for a notice. */
  featureId: string | null;
  scopeId: string;
  sequence: number;
  byteCount: number;
}

interface PullRange extends SequenceRange {
  userId: string;
  skippedRanges: SequenceRange[];
}

function toMultirange(ranges: SequenceRange[]): string {
  return `{${ranges.map((range) => `(${range.afterSequence},${range.lastSequence}]`).join()}}`;
}

/** Lists up to one more than a page, so that the caller can tell whether a scope is complete. */
export const listChangedRows = batchReads(
  async (db, ranges: readonly PullRange[]): Promise<ChangedRow[][]> => {
    // The driver reads one JSON value several times faster than it reads 2,000 rows.
    const { rows } = await sql<{ scopeId: string; tuples: [string | null, number, number][] }>`
      SELECT scope_id, (
        SELECT coalesce(json_agg(json_build_array(feature_id, sequence, byte_count)), '[]') FROM (
          SELECT * FROM (
            SELECT feature_id, scope_id, sequence, byte_count FROM features
            UNION ALL
            SELECT null::uuid, scope_id, sequence, byte_count FROM notices
            WHERE user_id = input.user_id
          ) AS candidates
          WHERE scope_id = input.scope_id AND sequence > after_sequence AND sequence <= last_sequence
            AND NOT sequence <@ skipped
          ORDER BY sequence
          LIMIT ${MAX_PAGE_LENGTH + 1}
        ) AS changed
      ) AS tuples
      FROM unnest(
        ${ranges.map((range) => range.userId)}::uuid[],
        ${ranges.map((range) => range.scopeId)}::uuid[],
        ${ranges.map((range) => range.afterSequence)}::integer[],
        ${ranges.map((range) => range.lastSequence)}::integer[],
        ${ranges.map((range) => toMultirange(range.skippedRanges))}::int4multirange[]
      ) WITH ORDINALITY AS input (user_id, scope_id, after_sequence, last_sequence, skipped, ordinal)
      ORDER BY ordinal
    `.execute(db);
    return rows.map(({ scopeId, tuples }) =>
      tuples
        .map(([featureId, sequence, byteCount]) => ({ featureId, scopeId, sequence, byteCount }))
        .sort((a, b) => a.sequence - b.sequence),
    );
  },
);
