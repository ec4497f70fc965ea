import {
  billingPortalEndpoint,
  listProductsEndpoint,
  restorePurchasesEndpoint,
} from '@wildland/core/api/billingEndpoints';
import { DAY_MS, HOUR_MS } from '@wildland/core/time/durations';
import { expect, test, vi } from 'vitest';
import { runAdminCommand } from '../adminCommand';
import { setUpStripeServer } from './testing/setUpStripeServer';
import { signWebhook, STRIPE_TEST_CONFIG } from './testing/StripeSimulator';

const { server, clock, stripe, gateway, ...actions } = await setUpStripeServer();
const { postWebhook, postCheckout, createPayingUser, createSubscriber, readStatus } = actions;

const addDays = (dayCount: number) => clock.getTimeMs() + dayCount * DAY_MS;

test('lists the prices that Stripe holds, without a session', async () => {
  expect((await server.postRequest(null, listProductsEndpoint, {})).body).toEqual([
    { productId: 'monthly', unitAmount: 499, currency: 'USD' },
    { productId: 'yearly', unitAmount: 2999, currency: 'USD' },
  ]);
});

test('Checkout returns to a page that reopens the phone app', async () => {
  await postCheckout(await server.createUser());
  const { pathname } = new URL(stripe.checkoutSessions.at(-1)?.success_url ?? '');

  const response = await fetch(server.url + pathname, { redirect: 'manual' });

  expect(response.headers.get('location')).toBe('wildlandfire://subscription');
});

test('a payment grants nothing until Stripe confirms it', async () => {
  const { user } = await createPayingUser();

  expect((await readStatus(user)).entitlement.status).toBe('none');
});

test.each([
  ['monthly', 30],
  ['yearly', 365],
] as const)('a %s plan is active for 21 days past its period', async (productId, dayCount) => {
  const { user, subscription } = await createPayingUser(productId);

  await postWebhook(subscription);

  expect(await readStatus(user)).toEqual({
    entitlement: { status: 'active', productId, expiresAt: addDays(dayCount + 21) },
    subscription: { state: 'renewing', productId, paidUntil: addDays(dayCount) },
  });
});

test('restore finds a payment whose webhook was lost', async () => {
  const { user } = await createPayingUser();

  const response = await server.postRequest(user, restorePurchasesEndpoint, {});

  expect(response.body.entitlement.status).toBe('active');
});

test.each([
  ['no signature', () => ''],
  ['another secret', (body: string) => signWebhook(body, 'whsec_other')],
  ['another body', () => signWebhook('{}', STRIPE_TEST_CONFIG.STRIPE_WEBHOOK_SECRET)],
  [
    'an old timestamp',
    (body: string) =>
      signWebhook(body, STRIPE_TEST_CONFIG.STRIPE_WEBHOOK_SECRET, Date.now() - HOUR_MS),
  ],
])('refuses a webhook with %s', async (_problem, sign) => {
  const { user, subscription } = await createPayingUser();

  expect(await postWebhook(subscription, sign)).toBe(400);
  expect((await readStatus(user)).entitlement.status).toBe('none');
});

test.each([{ customer: 'cus_unknown' }, { id: 'price_1' }])(
  'acknowledges an event about %o',
  async (object) => {
    expect(await postWebhook(object)).toBe(200);
  },
);

test('a duplicate event changes nothing', async () => {
  const { user, subscription } = await createSubscriber();
  const expectedStatus = await readStatus(user);

  await postWebhook(subscription);

  expect(await readStatus(user)).toEqual(expectedStatus);
});

test('a late event from before a cancellation does not reactivate the plan', async () => {
  const { user, subscription } = await createPayingUser();
  const activeSnapshot = structuredClone(subscription);
  await postWebhook(stripe.endSubscription(subscription));

  await postWebhook(activeSnapshot);

  expect((await readStatus(user)).entitlement.status).toBe('expired');
});

test('a slow read from before a cancellation does not reactivate the plan', async () => {
  const { user, subscription } = await createPayingUser();
  const activeSubscription = await gateway.fetchSubscription(subscription.customer);
  vi.spyOn(gateway, 'fetchSubscription').mockImplementationOnce(async () => {
    await postWebhook(stripe.endSubscription(subscription));
    return activeSubscription;
  });

  await postWebhook(subscription);

  expect((await readStatus(user)).entitlement.status).toBe('expired');
});

test.each([
  ['active', 'renewing', 30 + 30 + 21],
  ['past_due', 'payment_failed', 30 + 21],
] as const)('a renewal that is %s is %s until day %i', async (stripeStatus, state, dayCount) => {
  const { user, subscription } = await createSubscriber();
  stripe.startNextPeriod(subscription, stripeStatus);

  await postWebhook(subscription);

  expect(await readStatus(user)).toMatchObject({
    entitlement: { status: 'active', expiresAt: addDays(dayCount) },
    subscription: { state },
  });
});

test.each([
  ['incomplete', 'none'],
  ['incomplete_expired', 'none'],
  ['unpaid', 'expired'],
] as const)('a subscription that is %s gives status %s', async (stripeStatus, expectedStatus) => {
  const { user, subscription } = await createPayingUser();
  subscription.status = stripeStatus;

  await postWebhook(subscription);

  expect((await readStatus(user)).entitlement.status).toBe(expectedStatus);
});

test.each([{ cancel_at_period_end: true }, { cancel_at: addDays(30) / 1000 }])(
  'a plan canceled with %o ends with its period',
  async (cancellation) => {
    const { user, subscription } = await createSubscriber();

    await postWebhook(Object.assign(subscription, cancellation));

    expect(await readStatus(user)).toMatchObject({
      entitlement: { status: 'active', expiresAt: addDays(30) },
      subscription: { state: 'canceled' },
    });
  },
);

test('a refund ends the entitlement and the billing', async () => {
  const { user, subscription } = await createSubscriber();
  stripe.refundInvoice(subscription.latest_invoice);

  await postWebhook({ object: 'charge', customer: subscription.customer });

  expect((await readStatus(user)).entitlement.status).toBe('expired');
  expect(subscription.status).toBe('canceled');
});

test('a slow read of a refunded plan does not cancel the plan that was bought after it', async () => {
  const { user, subscription } = await createSubscriber();
  stripe.refundInvoice(subscription.latest_invoice);
  const refundedSubscription = await gateway.fetchSubscription(subscription.customer);
  const newSubscription = stripe.completeCheckout((await postCheckout(user)).body.url);
  vi.spyOn(gateway, 'fetchSubscription').mockResolvedValueOnce(refundedSubscription);

  await postWebhook(subscription);

  expect(newSubscription.status).toBe('active');
});

test('a refund of an earlier period leaves the current one active', async () => {
  const { user, subscription } = await createSubscriber();
  stripe.refundInvoice(subscription.latest_invoice);
  stripe.startNextPeriod(subscription, 'active');

  await postWebhook(subscription);

  expect((await readStatus(user)).entitlement.status).toBe('active');
});

test('the end of a plan leaves an operator grant in place', async () => {
  const { user, subscription } = await createSubscriber();
  await runAdminCommand(server.context, ['grant', user.email]);

  await postWebhook(stripe.endSubscription(subscription));

  expect((await readStatus(user)).entitlement.status).toBe('active');
});

test('refuses a second purchase, even before the webhook of the first', async () => {
  const { user } = await createPayingUser();

  expect((await postCheckout(user)).body).toEqual({ code: 'already_subscribed' });
});

test('opening Checkout again expires the page that was left open', async () => {
  const user = await server.createUser();
  const { url } = (await postCheckout(user)).body;

  await postCheckout(user);

  expect(() => stripe.completeCheckout(url)).toThrow('expired');
});

test('a user whose plan ended can subscribe again', async () => {
  const { user, subscription } = await createSubscriber();
  stripe.endSubscription(subscription);

  await postWebhook(stripe.completeCheckout((await postCheckout(user, 'yearly')).body.url));

  expect((await readStatus(user)).entitlement).toMatchObject({
    status: 'active',
    productId: 'yearly',
  });
});

test('opens the billing portal of the signed-in user', async () => {
  const { user, subscription } = await createSubscriber();

  const response = await server.postRequest(user, billingPortalEndpoint, { returnApp: 'desktop' });

  expect(response.body.url).toContain(subscription.customer);
});

test('reports a Stripe error without its status or message', async () => {
  const user = await server.createUser();
  stripe.isKeyRevoked = true;

  expect(await postCheckout(user)).toEqual({
    status: 503,
    body: { code: 'payment_provider_failed' },
  });
});

test('asks for redelivery of an event when Stripe cannot be read', async () => {
  const { subscription } = await createPayingUser();
  stripe.isKeyRevoked = true;

  expect(await postWebhook(subscription)).toBe(503);
});
