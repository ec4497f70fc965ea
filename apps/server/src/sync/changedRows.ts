import { MAX_PAGE_LENGTH } from '@wildland/core/sync/paging';
import { sql } from 'kysely';
import { batchReads, groupRowsByKey } from '../db/batchReads';
import type { SequenceRange } from './scopes';

export interface ChangedRow {
  /** Null for a notice. */
  featureId: string | null;
  version: number;
  scopeId: string;
  sequence: number;
  byteCount: number;
}

/** Lists up to one more than a page, so that the caller can tell whether a scope is complete. */
export const listChangedRows = batchReads(
  async (db, ranges: readonly (SequenceRange & { userId: string })[]): Promise<ChangedRow[][]> => {
    const { rows } = await sql<ChangedRow & { key: number }>`
      SELECT (ordinal - 1)::integer AS key, changed.*
      FROM unnest(
        ${ranges.map((range) => range.userId)}::uuid[],
        ${ranges.map((range) => range.scopeId)}::uuid[],
        ${ranges.map((range) => range.afterSequence)}::integer[],
        ${ranges.map((range) => range.lastSequence)}::integer[]
      ) WITH ORDINALITY AS input (user_id, scope_id, after_sequence, last_sequence, ordinal),
      LATERAL (
        SELECT * FROM (
          SELECT feature_id, version, scope_id, sequence, byte_count FROM features
          UNION ALL
          SELECT null::uuid, 0, scope_id, sequence, byte_count FROM notices
          WHERE user_id = input.user_id
        ) AS candidates
        WHERE scope_id = input.scope_id AND sequence > after_sequence AND sequence <= last_sequence
        ORDER BY sequence
        LIMIT ${MAX_PAGE_LENGTH + 1}
      ) AS changed
      ORDER BY sequence
    `.execute(db);
    return groupRowsByKey([...ranges.keys()], rows);
  },
);
