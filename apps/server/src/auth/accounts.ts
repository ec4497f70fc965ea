import type { Account } from '@wildland/core/model/account';
import type { Insertable } from 'kysely';
import { readEntitlement } from '../billing/entitlements';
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

export async function readAccount(db: Database, userId: string): Promise<Account> {
  const user = await db
    .selectFrom('users')
    .select(['userId', 'email', 'displayName', 'callsign'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, entitlement: await readEntitlement(db, userId) };
}
