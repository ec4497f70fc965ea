import type { FeatureFields } from '@wildland/core/model/feature';
import type { EditPair } from '@wildland/core/sync/merge';
import type { FeatureChange, Overwrite } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { reserveSequences, type SequenceRange } from './scopes';

// PostgreSQL accepts 65,535 parameters in one statement.
const MAX_INSERT_ROW_COUNT = 10_000;

export interface Notice {
  userId: string;
  overwrite: Overwrite;
}

/** One notice for each of `overwrites` whose losing author still has an account. */
export function buildNotices(
  { featureId, incidentId }: FeatureChange,
  overwrites: EditPair<FeatureFields>[],
): Notice[] {
  return overwrites.flatMap(({ winner, loser }) => {
    if (loser.authorId === null) return [];
    const { authorId, updatedAt } = winner;
    const overwrite = { featureId, incidentId, loser, winner: { authorId, updatedAt } };
    return [{ userId: loser.authorId, overwrite }];
  });
}

export async function appendNotices(
  transaction: Database,
  scopeId: string,
  notices: Notice[],
): Promise<void> {
  if (notices.length === 0) return;
  const firstSequence = await reserveSequences(transaction, scopeId, notices.length, 'features');
  const rows = notices.map(({ userId, overwrite }, index) => ({
    userId,
    scopeId,
    sequence: firstSequence + index,
    featureId: overwrite.featureId,
    overwrite: JSON.stringify(overwrite),
  }));
  while (rows.length > 0) {
    await transaction.insertInto('notices').values(rows.splice(0, MAX_INSERT_ROW_COUNT)).execute();
  }
}

export async function readOverwrites(
  db: Database,
  userId: string,
  range: SequenceRange,
): Promise<Overwrite[]> {
  const rows = await db
    .selectFrom('notices')
    .select('overwrite')
    .where('userId', '=', userId)
    .where('scopeId', '=', range.scopeId)
    .where('sequence', '>', range.afterSequence)
    .where('sequence', '<=', range.lastSequence)
    .orderBy('sequence')
    .execute();
  return rows.map((row) => row.overwrite);
}
