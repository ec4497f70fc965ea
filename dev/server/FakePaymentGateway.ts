import { randomUUID } from 'node:crypto';
import type { Product, ProductId, Subscription } from '@wildland/core/model/subscription';
import { createFailure } from '@wildland/core/result';
import type { Clock } from '@wildland/core/time/clock';
import { DAY_MS } from '@wildland/core/time/durations';
import type { PaymentGateway, PaymentPageRequest } from '@wildland/server/billing/paymentGateway';

const PRODUCTS: Product[] = [
  { productId: 'monthly', unitAmount: 499, currency: 'USD' },
  { productId: 'yearly', unitAmount: 2999, currency: 'USD' },
];
const PERIODS_MS: Record<ProductId, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** Keeps subscriptions in memory. Its page URLs do not resolve; `submitPage` simulates a page. */
export class FakePaymentGateway implements PaymentGateway {
  private readonly subscriptionsByCustomerId = new Map<string, Subscription>();
  private readonly pagesByUrl = new Map<string, { customerId: string; productId?: ProductId }>();

  constructor(private readonly clock: Clock) {}

  /** Puts the subscription of the customer who opened `url` in `state`. */
  submitPage(url: string, state: Subscription['state']): void {
    const page = this.pagesByUrl.get(url);
    if (!page) throw new Error(`Unknown payment page ${url}`);
    const productId =
      page.productId ?? this.subscriptionsByCustomerId.get(page.customerId)?.productId;
    if (!productId) return;

    const isPaid = state === 'renewing' || state === 'canceled';
    const paidUntil = this.clock.getTimeMs() + (isPaid ? PERIODS_MS[productId] : 0);
    this.subscriptionsByCustomerId.set(page.customerId, { productId, state, paidUntil });
  }

  listProducts(): Promise<Product[]> {
    return Promise.resolve(PRODUCTS);
  }

  createCustomer(): Promise<string> {
    return Promise.resolve(randomUUID());
  }

  deleteCustomer(customerId: string): Promise<void> {
    this.subscriptionsByCustomerId.delete(customerId);
    return Promise.resolve();
  }

  createCheckoutUrl({ customerId }: PaymentPageRequest, productId?: ProductId): Promise<string> {
    const url = `https://payments.invalid/${randomUUID()}`;
    this.pagesByUrl.set(url, { customerId, productId });
    return Promise.resolve(url);
  }

  createPortalUrl(request: PaymentPageRequest): Promise<string> {
    return this.createCheckoutUrl(request);
  }

  fetchSubscription(customerId: string): Promise<Subscription | null> {
    return Promise.resolve(this.subscriptionsByCustomerId.get(customerId) ?? null);
  }

  cancelRefundedSubscriptions(customerId: string): Promise<void> {
    this.subscriptionsByCustomerId.delete(customerId);
    return Promise.resolve();
  }

  verifyWebhook(): ReturnType<PaymentGateway['verifyWebhook']> {
    return createFailure('invalid_signature');
  }
}
