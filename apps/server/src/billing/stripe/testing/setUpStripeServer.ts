import { billingStatusEndpoint, checkoutEndpoint } from '@wildland/core/api/billingEndpoints';
import type { ProductId } from '@wildland/core/model/subscription';
import { FakeClock } from '@wildland/core/testing/FakeClock';
import { afterAll, afterEach } from 'vitest';
import { setUpTestServer, type TestUser } from '../../../testing/TestServer';
import { createStripeGateway } from '../stripeGateway';
import { signWebhook, STRIPE_TEST_CONFIG, StripeSimulator } from './StripeSimulator';

/** Runs a server whose gateway is the production one, connected to a `StripeSimulator`. */
export async function setUpStripeServer() {
  const clock = new FakeClock();
  const stripe = new StripeSimulator(clock);
  const gateway = createStripeGateway(STRIPE_TEST_CONFIG, await stripe.startServer());
  const server = setUpTestServer({ clock, paymentGateway: gateway });
  afterEach(() => {
    stripe.isKeyRevoked = false;
  });
  afterAll(() => stripe.stopServer());

  async function postWebhook(
    object: object,
    sign = (body: string) => signWebhook(body, STRIPE_TEST_CONFIG.STRIPE_WEBHOOK_SECRET),
  ) {
    const event = { object: 'event', type: 'customer.subscription.updated', data: { object } };
    const body = JSON.stringify(event, null, 2);
    const response = await fetch(`${server.url}/billing/webhook`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json; charset=utf-8',
        'stripe-signature': sign(body),
      },
      body,
    });
    return response.status;
  }

  function postCheckout(user: TestUser, productId: ProductId = 'monthly') {
    return server.postRequest(user, checkoutEndpoint, { productId, returnApp: 'phone' });
  }

  /** A user who has paid at Stripe. No webhook has been delivered. */
  async function createPayingUser(productId?: ProductId) {
    const user = await server.createUser({ entitlementStatus: 'none' });
    const { url } = (await postCheckout(user, productId)).body;
    return { user, subscription: stripe.completeCheckout(url) };
  }

  async function createSubscriber() {
    const { user, subscription } = await createPayingUser();
    await postWebhook(subscription);
    return { user, subscription };
  }

  async function readStatus(user: TestUser) {
    return (await server.postRequest(user, billingStatusEndpoint, {})).body;
  }

  const actions = { postWebhook, postCheckout, createPayingUser, createSubscriber, readStatus };
  return { server, clock, stripe, gateway, ...actions };
}
