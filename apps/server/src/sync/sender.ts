import type { FeatureChange } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';
import { lockUsers } from './lockUsers';

/** The user whose request is being applied. */
export interface Sender {
  userId: string;
  receivedAtMs: number;
}

/** Those of `userIds` who are or were members of the incident. */
async function findPastOrPresentMembers(
  db: Database,
  incidentId: string,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const rows = await db
    .selectFrom('memberships')
    .select('userId')
    .where('incidentId', '=', incidentId)
    .unionAll(db.selectFrom('removals').select('userId').where('incidentId', '=', incidentId))
    .execute();
  return rows.map((row) => row.userId).filter((userId) => userIds.includes(userId));
}

/** A relayed change keeps its `authorId` if that user was ever a member. Any other is the sender's. */
export async function assignAuthors(
  transaction: Database,
  sender: Sender,
  scopeId: string,
  changes: FeatureChange[],
): Promise<(FeatureChange & { authorId: string })[]> {
  const claimedIds = changes.flatMap((change) => change.authorId ?? []);
  const memberIds = await findPastOrPresentMembers(transaction, scopeId, claimedIds);
  const authorIds = await lockUsers(transaction, memberIds);
  return changes.map((change) => {
    const authorId = authorIds.find((id) => id === change.authorId) ?? sender.userId;
    return Object.assign({}, change, { authorId });
  });
}
