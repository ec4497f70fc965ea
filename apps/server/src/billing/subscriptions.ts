import { NO_ENTITLEMENT, type Entitlement } from '@wildland/core/model/entitlement';
import type { BillingStatus, Subscription } from '@wildland/core/model/subscription';
import { DAY_MS } from '@wildland/core/time/durations';
import type { Database } from '../db/database';
import { readEntitlement, writeEntitlement } from './entitlements';
import type { PaymentGateway } from './paymentGateway';

// A renewal cannot reach a phone without signal, and an assignment lasts up to 21 days.
const RENEWAL_GRACE_MS = 21 * DAY_MS;

function getPaidEntitlement({ productId, state, paidUntil }: Subscription): Entitlement {
  switch (state) {
    case 'pending':
      return NO_ENTITLEMENT;
    case 'renewing':
    case 'payment_failed':
      return { status: 'active', productId, expiresAt: paidUntil + RENEWAL_GRACE_MS };
    case 'canceled':
      return { status: 'active', productId, expiresAt: paidUntil };
    case 'refunded':
    case 'ended':
      return { status: 'expired', productId, expiresAt: paidUntil };
  }
}

export async function readBillingStatus(db: Database, userId: string): Promise<BillingStatus> {
  const customer = await db
    .selectFrom('customers')
    .select('subscription')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {
    entitlement: await readEntitlement(db, userId),
    subscription: customer?.subscription ?? null,
  };
}

/**
 * Stores the provider's current state for a customer, and returns it. No event payload is ever
 * applied, so duplicate and out-of-order webhooks all lead to the same result.
 */
export async function reconcileSubscription(
  db: Database,
  gateway: PaymentGateway,
  customerId: string,
): Promise<Subscription | null> {
  const read = await db
    .updateTable('customers')
    .set((expression) => ({ startedReadSequence: expression('startedReadSequence', '+', 1) }))
    .where('customerId', '=', customerId)
    .returning('startedReadSequence as sequence')
    .executeTakeFirst();
  const subscription = read && (await gateway.fetchSubscription(customerId));
  if (!subscription) return null;

  await db.transaction().execute(async (transaction) => {
    const customer = await transaction
      .updateTable('customers')
      .set({ subscription: JSON.stringify(subscription), storedReadSequence: read.sequence })
      .where('customerId', '=', customerId)
      .where('storedReadSequence', '<', read.sequence)
      .returning('userId')
      .executeTakeFirst();
    if (!customer) return;
    const entitlement = getPaidEntitlement(subscription);
    await writeEntitlement(transaction, customer.userId, entitlement, 'purchase');
  });

  // A refund alone leaves the subscription billing again at the end of its period.
  if (subscription.state === 'refunded') await gateway.cancelRefundedSubscriptions(customerId);
  return subscription;
}
