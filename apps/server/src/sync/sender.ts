import type { FeatureChange } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';

/** The user whose request is being applied. */
export interface Sender {
  userId: string;
  receivedAtMs: number;
}

async function listPastAndPresentMemberIds(db: Database, incidentId: string): Promise<string[]> {
  // The join leaves out deleted accounts, whose removals remain.
  const formerMembers = db
    .selectFrom('removals')
    .innerJoin('users', 'users.userId', 'removals.userId')
    .select('users.userId')
    .where('incidentId', '=', incidentId);
  const rows = await db
    .selectFrom('memberships')
    .select('userId')
    .where('incidentId', '=', incidentId)
    .unionAll(formerMembers)
    .execute();
  return rows.map((row) => row.userId);
}

/** A relayed change keeps its `authorId` if that user was ever a member. Any other is the sender's. */
export async function assignAuthors(
  db: Database,
  sender: Sender,
  scopeId: string,
  changes: FeatureChange[],
): Promise<(FeatureChange & { authorId: string })[]> {
  const hasRelayedChange = changes.some((change) => change.authorId !== undefined);
  const memberIds = hasRelayedChange ? await listPastAndPresentMemberIds(db, scopeId) : [];
  return changes.map((change) => ({
    ...change,
    authorId: memberIds.find((memberId) => memberId === change.authorId) ?? sender.userId,
  }));
}
