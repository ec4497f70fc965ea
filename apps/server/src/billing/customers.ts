import { createSuccess } from '@wildland/core/result';
import { readAccount } from '../auth/accounts';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { callPaymentGateway } from './callPaymentGateway';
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

/** Cancels the user's subscriptions and deletes them at the provider. Returns false if that fails. */
export async function deleteCustomer(context: ServerContext, userId: string): Promise<boolean> {
  const customerId = await findCustomerId(context.db, userId);
  if (!customerId) return true;

  const result = await callPaymentGateway(context, async (gateway) => {
    await gateway.deleteCustomer(customerId);
    await context.db.deleteFrom('customers').where('customerId', '=', customerId).execute();
    return createSuccess(null);
  });
  return result.ok;
}
