import { isSubscriptionOpen, type Subscription } from '@wildland/core/model/subscription';
import { SECOND_MS } from '@wildland/core/time/durations';
import type Stripe from 'stripe';

function getPaymentState(
  subscription: Stripe.Subscription,
  item: Stripe.SubscriptionItem,
): { state: Subscription['state']; paidUntilS: number } {
  const { current_period_start: periodStartS, current_period_end: periodEndS } = item;
  switch (subscription.status) {
    case 'active':
    case 'trialing': {
      const cancelAtS = subscription.cancel_at_period_end ? periodEndS : subscription.cancel_at;
      return cancelAtS !== null && cancelAtS <= periodEndS
        ? { state: 'canceled', paidUntilS: cancelAtS }
        : { state: 'renewing', paidUntilS: periodEndS };
    }
    // Stripe starts the next period even when its payment fails.
    case 'past_due':
      return { state: 'payment_failed', paidUntilS: periodStartS };
    case 'incomplete':
      return { state: 'pending', paidUntilS: periodStartS };
    default:
      return { state: 'ended', paidUntilS: subscription.ended_at ?? periodStartS };
  }
}

function convertSubscription(subscription: Stripe.Subscription): Subscription {
  const [item] = subscription.items.data;
  if (!item) throw new Error(`Stripe subscription ${subscription.id} has no items`);

  const { state, paidUntilS } = getPaymentState(subscription, item);
  // By interval instead of price id, so that subscribers on a replaced price keep their plan.
  const productId = item.price.recurring?.interval === 'year' ? 'yearly' : 'monthly';
  return { productId, state, paidUntil: paidUntilS * SECOND_MS };
}

async function isLatestInvoiceRefunded(
  stripe: Stripe,
  { latest_invoice: invoice }: Stripe.Subscription,
): Promise<boolean> {
  if (typeof invoice !== 'string') return false;
  const payments = await stripe.invoicePayments.list({ invoice, status: 'paid' });
  const paymentIntent = payments.data[0]?.payment.payment_intent;
  if (typeof paymentIntent !== 'string') return false;
  const charges = await stripe.charges.list({ payment_intent: paymentIntent });
  // `refunded` stays false after a partial refund.
  return charges.data.some((charge) => charge.refunded);
}

/** The customer's open subscription, or else their newest one. */
export async function fetchStripeSubscription(
  stripe: Stripe,
  customerId: string,
): Promise<Subscription | null> {
  const { data } = await stripe.subscriptions.list({ customer: customerId, status: 'all' });
  const candidates = data.filter(({ status }) => status !== 'incomplete_expired');
  const selected =
    candidates.find((candidate) => isSubscriptionOpen(convertSubscription(candidate))) ??
    candidates[0];
  if (!selected) return null;

  const subscription = convertSubscription(selected);
  const isRefunded = await isLatestInvoiceRefunded(stripe, selected);
  return isRefunded ? { ...subscription, state: 'refunded' } : subscription;
}

export async function cancelRefundedSubscriptions(
  stripe: Stripe,
  customerId: string,
): Promise<void> {
  const { data } = await stripe.subscriptions.list({ customer: customerId, status: 'active' });
  for (const subscription of data) {
    if (await isLatestInvoiceRefunded(stripe, subscription)) {
      await stripe.subscriptions.cancel(subscription.id);
    }
  }
}
