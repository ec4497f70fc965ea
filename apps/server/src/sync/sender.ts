import type { FeatureChange } from '@wildland/core/sync/protocol';
import type { Database } from '../db/database';

/** The user whose request is being applied. */
export interface Sender {
  userId: string;
  receivedAtMs: number;
}

/** The lock makes an account deletion wait, so that it also clears the authorship written now. */
async function lockPastAndPresentMembers(
  transaction: Database,
  incidentId: string,
): Promise<string[]> {
  const memberIds = transaction
    .selectFrom('memberships')
    .select('userId')
    .where('incidentId', '=', incidentId)
    .unionAll(
      transaction.selectFrom('removals').select('userId').where('incidentId', '=', incidentId),
    );
  // A deleted account has removals, but no row in this table.
  const rows = await transaction
    .selectFrom('users')
    .select('userId')
    .where('userId', 'in', memberIds)
    .forKeyShare()
    .execute();
  return rows.map((row) => row.userId);
}

/** A relayed change keeps its `authorId` if that user was ever a member. Any other is the sender's. */
export async function assignAuthors(
  transaction: Database,
  sender: Sender,
  scopeId: string,
  changes: FeatureChange[],
): Promise<(FeatureChange & { authorId: string })[]> {
  const hasRelayedChange = changes.some((change) => change.authorId !== undefined);
  const memberIds = hasRelayedChange ? await lockPastAndPresentMembers(transaction, scopeId) : [];
  return changes.map((change) => {
    const authorId = memberIds.find((memberId) => memberId === change.authorId) ?? sender.userId;
    return Object.assign({}, change, { authorId });
  });
}
