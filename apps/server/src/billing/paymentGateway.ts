import type { Product, ProductId, Subscription } from '@wildland/core/model/subscription';
import type { Result } from '@wildland/core/result';

export interface PaymentPageRequest {
  customerId: string;
  /** The path on this server that the page leads to when it is finished or abandoned. */
  returnPath: string;
}

/** A payment provider. Its asynchronous methods reject when the provider fails or is unreachable. */
export interface PaymentGateway {
  listProducts: () => Promise<Product[]>;
  /** Returns the customer id. */
  createCustomer: (user: { userId: string; email: string }) => Promise<string>;
  /** Also cancels the customer's subscriptions immediately. */
  deleteCustomer: (customerId: string) => Promise<void>;
  createCheckoutUrl: (request: PaymentPageRequest, productId: ProductId) => Promise<string>;
  createPortalUrl: (request: PaymentPageRequest) => Promise<string>;
  fetchSubscription: (customerId: string) => Promise<Subscription | null>;
  /** Immediately cancels each subscription whose latest payment was refunded. */
  cancelRefundedSubscriptions: (customerId: string) => Promise<void>;
  /** Verifies a webhook, and returns the customer that its event concerns, if any. */
  verifyWebhook: (
    body: Buffer,
    signature: string,
  ) => Result<{ customerId: string | null }, 'invalid_signature'>;
}
