import { readAccount } from '../auth/accounts';
import type { Database } from '../db/database';
import type { PaymentGateway } from './paymentGateway';

export async function findCustomerId(db: Database, userId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('customers')
    .select('customerId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.customerId;
}

/** Returns the user's customer id, registering them with the provider if needed. */
export async function ensureCustomer(
  db: Database,
  gateway: PaymentGateway,
  userId: string,
): Promise<string> {
  const existingCustomerId = await findCustomerId(db, userId);
  if (existingCustomerId) return existingCustomerId;

  const { email } = await readAccount(db, userId);
  const { customerId } = await db
    .insertInto('customers')
    .values({ userId, customerId: await gateway.createCustomer({ userId, email }) })
    // The update changes nothing; it makes the row of a concurrent request the one returned.
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning('customerId')
    .executeTakeFirstOrThrow();
  return customerId;
}
