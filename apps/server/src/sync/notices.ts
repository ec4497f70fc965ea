import type { FeatureFields } from '@wildland/core/model/feature';
import type { IncidentFields } from '@wildland/core/model/incident';
import { splitArray } from '@wildland/core/splitArray';
import type { EditPair } from '@wildland/core/sync/merge';
import type { FeatureChange, IncidentOverwrite, Overwrite } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { lockUsers } from './lockUsers';
import { reserveSequences, type SequenceRange } from './scopes';

// PostgreSQL accepts 65,535 parameters in one statement.
const MAX_INSERT_ROW_COUNT = 10_000;

export interface Notice {
  userId: string;
  overwrite: Overwrite | IncidentOverwrite;
}

/** One notice for each of `overwrites` whose losing author still has an account. */
export function buildFeatureNotices(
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

export function buildIncidentNotices(
  incidentId: string,
  overwrites: EditPair<IncidentFields>[],
): Notice[] {
  return overwrites.flatMap(({ loser: { authorId, fields } }) =>
    authorId === null ? [] : { userId: authorId, overwrite: { incidentId, lostFields: fields } },
  );
}

/** Leaves out a notice whose user was deleted after their authorship was read. */
export async function appendNotices(
  transaction: Database,
  scopeId: string,
  candidates: Notice[],
): Promise<void> {
  const userIds = await lockUsers(
    transaction,
    candidates.map(({ userId }) => userId),
  );
  const notices = candidates.filter(({ userId }) => userIds.includes(userId));
  if (notices.length === 0) return;
  const firstSequence = await reserveSequences(transaction, scopeId, notices.length, 'features');
  const rows = notices.map(({ userId, overwrite }, index) => ({
    userId,
    scopeId,
    sequence: firstSequence + index,
    featureId: 'featureId' in overwrite ? overwrite.featureId : overwrite.incidentId,
    overwrite: JSON.stringify(overwrite),
  }));
  for (const group of splitArray(rows, MAX_INSERT_ROW_COUNT)) {
    await transaction.insertInto('notices').values(group).execute();
  }
}

export async function readOverwrites(
  db: Database,
  userId: string,
  range: SequenceRange,
): Promise<Notice['overwrite'][]> {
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
