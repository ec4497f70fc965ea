import type { CommonErrorCode } from '@wildland/core/api/endpoint';
import type { BillingStatus, Product, ProductId } from '@wildland/core/model/subscription';
import type { Result } from '@wildland/core/result';

export type PurchaseErrorCode =
  | CommonErrorCode
  | 'rate_limited'
  | 'purchases_unavailable'
  | 'payment_provider_failed'
  | 'already_subscribed'
  | 'trial_used'
  | 'browser_failed';

export type PurchaseResult = Result<BillingStatus, PurchaseErrorCode>;

export interface Purchases {
  getProducts: () => Promise<Result<Product[], PurchaseErrorCode>>;
  getStatus: () => Promise<PurchaseResult>;
  startTrial: () => Promise<PurchaseResult>;
  /** Resolves when the user has paid or given up; the status tells which. */
  purchase: (productId: ProductId) => Promise<PurchaseResult>;
  /** Lets the user change their card or plan, or cancel. */
  manageSubscription: () => Promise<PurchaseResult>;
  /** Asks the payment provider for a purchase that the account does not show. */
  restore: () => Promise<PurchaseResult>;
}
