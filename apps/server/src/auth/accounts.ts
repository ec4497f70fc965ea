import { getDefaultDisplayName, type Account } from '@wildland/core/model/account';
import type { Insertable } from 'kysely';
import { readEntitlement } from '../billing/entitlements';
import { batchReads, groupRowsByKey } from '../db/batchReads';
import type { Database } from '../db/database';
import { createScope } from '../sync/scopes';
import type { AuthTables } from './authTables';

/** Creates the user and the scope of their personal map, and returns the user id. */
export function createUser(db: Database, user: Insertable<AuthTables['users']>): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    const { userId } = await transaction
      .insertInto('users')
      .values(user)
      .returning('userId')
      .executeTakeFirstOrThrow();
    await createScope(transaction, userId);
    return userId;
  });
}

export async function findUserId(db: Database, email: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('users')
    .select('userId')
    .where('email', '=', email)
    .executeTakeFirst();
  return row?.userId;
}

/** Returns the id of the user with `email`, creating one with the default profile if needed. */
export async function ensureUser(db: Database, email: string): Promise<string> {
  const userId = await findUserId(db, email);
  return userId ?? createUser(db, { email, displayName: getDefaultDisplayName(email) });
}

const readUserRows = batchReads(async (db, userIds: readonly string[]) => {
  const rows = await db
    .selectFrom('users')
    .select(['userId as key', 'email', 'displayName', 'callsign'])
    .where('userId', 'in', userIds)
    .execute();
  return groupRowsByKey(userIds, rows);
});

export async function readAccount(db: Database, userId: string): Promise<Account> {
  const [[user], entitlement] = await Promise.all([
    readUserRows(db, userId),
    readEntitlement(db, userId),
  ]);
  if (!user) throw new Error(`No user has userId ${userId}`);
  return { userId, ...user, entitlement };
}
