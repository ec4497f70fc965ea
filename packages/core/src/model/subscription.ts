import * as v from 'valibot';
import { entitlementSchema } from './entitlement';
import { counterSchema, timestampSchema } from './primitives';

export const TRIAL_DAY_COUNT = 14;

export const productIdSchema = v.picklist(['monthly', 'yearly']);

export type ProductId = v.InferOutput<typeof productIdSchema>;

export const productSchema = v.object({
  productId: productIdSchema,
  /** The price of one period in the currency's smallest unit, such as cents. */
  unitAmount: counterSchema,
  /** An ISO 4217 code. */
  currency: v.string(),
});

export type Product = v.InferOutput<typeof productSchema>;

/** A paid plan as the payment provider last reported it. */
export const subscriptionSchema = v.object({
  productId: productIdSchema,
  /** `pending` awaits its first payment; `canceled` runs to `paidUntil` and does not renew. */
  state: v.picklist(['pending', 'renewing', 'payment_failed', 'canceled', 'refunded', 'ended']),
  paidUntil: timestampSchema,
});

export type Subscription = v.InferOutput<typeof subscriptionSchema>;

export const billingStatusSchema = v.object({
  entitlement: entitlementSchema,
  subscription: v.nullable(subscriptionSchema),
});

export type BillingStatus = v.InferOutput<typeof billingStatusSchema>;

/** Whether the plan is changed in the billing portal, because a second purchase would bill twice. */
export function isSubscriptionOpen(subscription: Subscription | null): boolean {
  return (
    subscription !== null && ['renewing', 'payment_failed', 'canceled'].includes(subscription.state)
  );
}
