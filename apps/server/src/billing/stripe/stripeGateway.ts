import { productIdSchema, type Product, type ProductId } from '@wildland/core/model/subscription';
import { createFailure, createSuccess } from '@wildland/core/result';
import { MINUTE_MS, SECOND_MS } from '@wildland/core/time/durations';
import { LRUCache } from 'lru-cache';
import Stripe from 'stripe';
import * as v from 'valibot';
import type { PaymentGateway } from '../paymentGateway';
import type { StripeConfig } from './stripeConfig';
import { cancelRefundedSubscriptions, fetchStripeSubscription } from './stripeSubscriptions';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const PRICE_CACHE_TTL_MS = 10 * MINUTE_MS;

const customerObjectSchema = v.object({ customer: v.string() });

export function createStripeGateway(
  config: StripeConfig,
  stripe = new Stripe(config.STRIPE_SECRET_KEY, { timeout: REQUEST_TIMEOUT_MS }),
): PaymentGateway {
  const priceIds: Record<ProductId, string> = {
    monthly: config.STRIPE_MONTHLY_PRICE_ID,
    yearly: config.STRIPE_YEARLY_PRICE_ID,
  };
  const products = new LRUCache<ProductId, Product>({
    max: productIdSchema.options.length,
    ttl: PRICE_CACHE_TTL_MS,
    async fetchMethod(productId) {
      const price = await stripe.prices.retrieve(priceIds[productId]);
      if (price.unit_amount === null) throw new Error(`Price ${price.id} has no unit_amount`);
      return { productId, unitAmount: price.unit_amount, currency: price.currency.toUpperCase() };
    },
  });

  function getReturnUrl(returnPath: string): string {
    return new URL(returnPath, config.STRIPE_RETURN_ORIGIN).href;
  }

  return {
    listProducts: () =>
      Promise.all(productIdSchema.options.map((productId) => products.forceFetch(productId))),

    async createCustomer({ userId, email }) {
      const customer = await stripe.customers.create({ email, metadata: { userId } });
      return customer.id;
    },

    async deleteCustomer(customerId) {
      const customer = await stripe.customers.retrieve(customerId);
      if (!customer.deleted) await stripe.customers.del(customerId);
    },

    async createCheckoutUrl({ customerId, returnPath }, productId) {
      // A page left open on another device could otherwise start a second subscription.
      const { data } = await stripe.checkout.sessions.list({
        customer: customerId,
        status: 'open',
      });
      for (const { id } of data) await stripe.checkout.sessions.expire(id);

      const session = await stripe.checkout.sessions.create({
        mode: 'subscription',
        customer: customerId,
        line_items: [{ price: priceIds[productId], quantity: 1 }],
        // A bank debit makes a subscription active days before the payment succeeds or fails.
        allowed_payment_method_types: ['card'],
        success_url: getReturnUrl(returnPath),
        cancel_url: getReturnUrl(returnPath),
      });
      if (session.url === null) throw new Error(`Checkout session ${session.id} has no url`);
      return session.url;
    },

    async createPortalUrl({ customerId, returnPath }) {
      const session = await stripe.billingPortal.sessions.create({
        customer: customerId,
        return_url: getReturnUrl(returnPath),
      });
      return session.url;
    },

    fetchSubscription: (customerId) => fetchStripeSubscription(stripe, customerId),

    cancelRefundedSubscriptions: (customerId) => cancelRefundedSubscriptions(stripe, customerId),

    verifyWebhook(body, signature) {
      try {
        const event = stripe.webhooks.constructEvent(body, signature, config.STRIPE_WEBHOOK_SECRET);
        const object: unknown = event.data.object;
        return createSuccess({
          customerId: v.is(customerObjectSchema, object) ? object.customer : null,
        });
      } catch (error) {
        if (!(error instanceof Stripe.errors.StripeSignatureVerificationError)) throw error;
        return createFailure('invalid_signature');
      }
    },
  };
}
