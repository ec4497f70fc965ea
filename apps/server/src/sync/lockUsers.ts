import { matchAnyId } from '../db/arrayParameters';
import type { Database } from '../db/database';

/** Returns those of `userIds` that have an account, whose deletion then waits for `transaction`. */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const rows = await transaction
    .selectFrom('users')
    .select('userId')
    .where('userId', '=', matchAnyId(userIds))
    .forKeyShare()
    .execute();
  return rows.map((row) => row.userId);
}
