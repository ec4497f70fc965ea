import { createHmac, randomUUID } from 'node:crypto';
import type { Clock } from '@wildland/core/time/clock';
import fastify from 'fastify';
import Stripe from 'stripe';
import type { StripeConfig } from '../stripeConfig';

export const STRIPE_TEST_CONFIG: StripeConfig = {
  STRIPE_SECRET_KEY: 'sk_test_local',
  STRIPE_WEBHOOK_SECRET: 'whsec_local',
  STRIPE_MONTHLY_PRICE_ID: 'price_monthly',
  STRIPE_YEARLY_PRICE_ID: 'price_yearly',
  STRIPE_RETURN_ORIGIN: 'https://api.example.com',
};

const PRICES = [
  { id: 'price_monthly', unit_amount: 499, currency: 'usd', recurring: { interval: 'month' } },
  { id: 'price_yearly', unit_amount: 2999, currency: 'usd', recurring: { interval: 'year' } },
] as const;
const PERIODS_S = { month: 30 * 86_400, year: 365 * 86_400 };

type Parameters = Record<string, string>;
type SimulatedSubscription = ReturnType<typeof buildSubscription>;

const generateId = (prefix: string) => `${prefix}_${randomUUID()}`;
const buildList = (data: unknown[]) => ({ object: 'list', data, has_more: false });

function findById<Resource extends { id: string }>(resources: readonly Resource[], id?: string) {
  const resource = resources.find((candidate) => candidate.id === id);
  if (!resource) throw new Error(`No such resource: '${id}'`);
  return resource;
}

function buildSubscription(customer: string, priceId: string | undefined, nowS: number) {
  const price = findById(PRICES, priceId);
  const periodEndS = nowS + PERIODS_S[price.recurring.interval];
  const item = { price, current_period_start: nowS, current_period_end: periodEndS };
  return {
    id: generateId('sub'),
    customer,
    status: 'active' as Stripe.Subscription.Status,
    cancel_at_period_end: false,
    cancel_at: null as number | null,
    ended_at: null as number | null,
    latest_invoice: generateId('in'),
    items: { data: [item] as const },
  };
}

/** The `Stripe-Signature` header: an HMAC-SHA256 of the timestamp and the body. */
export function signWebhook(body: string, secret: string, timeMs = Date.now()) {
  const timeS = Math.floor(timeMs / 1000);
  return `t=${timeS},v1=${createHmac('sha256', secret).update(`${timeS}.${body}`).digest('hex')}`;
}

/** A local server for the part of Stripe's HTTP API that the gateway calls. */
export class StripeSimulator {
  /** While true, every request gets Stripe's response to a revoked API key. */
  isKeyRevoked = false;
  readonly checkoutSessions: (Parameters & { id: string; url: string; status: string })[] = [];
  private readonly customers: { id: string; deleted?: true }[] = [];
  private readonly subscriptions: SimulatedSubscription[] = [];
  private readonly refundedPaymentIntentIds = new Set<string | undefined>();
  private readonly server = fastify({ forceCloseConnections: true });

  constructor(private readonly clock: Clock) {}

  /** Starts listening on loopback, and returns an SDK client for that address. */
  async startServer() {
    this.registerRoutes();
    const { port } = new URL(await this.server.listen({ host: '127.0.0.1', port: 0 }));
    const address = { protocol: 'http', host: '127.0.0.1', port } as const;
    return new Stripe(STRIPE_TEST_CONFIG.STRIPE_SECRET_KEY, address);
  }

  stopServer() {
    return this.server.close();
  }

  /** Pays on the Checkout page at `url`, and returns the subscription for the test to change. */
  completeCheckout(url: string) {
    const session = findById(this.checkoutSessions, url.split('/').at(-1));
    if (session.status !== 'open') throw new Error(`Checkout session is ${session.status}`);
    session.status = 'complete';
    const { id } = findById(this.customers, session.customer);
    const subscription = buildSubscription(id, session['line_items[0][price]'], this.getTimeS());
    this.subscriptions.unshift(subscription);
    return subscription;
  }

  startNextPeriod(subscription: SimulatedSubscription, status: Stripe.Subscription.Status) {
    const [item] = subscription.items.data;
    item.current_period_start = item.current_period_end;
    item.current_period_end += PERIODS_S[item.price.recurring.interval];
    Object.assign(subscription, { status, latest_invoice: generateId('in') });
  }

  endSubscription(subscription: SimulatedSubscription) {
    return Object.assign(subscription, { status: 'canceled', ended_at: this.getTimeS() });
  }

  refundInvoice(invoiceId: string) {
    this.refundedPaymentIntentIds.add(`pi_${invoiceId}`);
  }

  private getTimeS() {
    return Math.floor(this.clock.getTimeMs() / 1000);
  }

  private listSubscriptions({ customer, status }: Parameters) {
    return this.subscriptions.filter(
      (item) => item.customer === customer && (status === 'all' || item.status === status),
    );
  }

  private registerRoutes() {
    const routes: Record<string, (parameters: Parameters) => unknown> = {
      'GET prices/:id': ({ id }) => findById(PRICES, id),
      'POST customers': (parameters) => {
        this.customers.push({ ...parameters, id: generateId('cus') });
        return this.customers.at(-1);
      },
      'GET customers/:id': ({ id }) => findById(this.customers, id),
      'DELETE customers/:id': ({ id }) => {
        const customer = findById(this.customers, id);
        const subscriptions = this.listSubscriptions({ customer: customer.id, status: 'all' });
        for (const subscription of subscriptions) this.endSubscription(subscription);
        return Object.assign(customer, { deleted: true });
      },
      'POST checkout/sessions': (parameters) => {
        const id = generateId('cs');
        const url = `https://checkout.invalid/${id}`;
        this.checkoutSessions.push({ ...parameters, id, url, status: 'open' });
        return this.checkoutSessions.at(-1);
      },
      'GET checkout/sessions': ({ customer, status }) =>
        buildList(
          this.checkoutSessions.filter(
            (item) => item.customer === customer && item.status === status,
          ),
        ),
      'POST checkout/sessions/:id/expire': ({ id }) =>
        Object.assign(findById(this.checkoutSessions, id), { status: 'expired' }),
      'POST billing_portal/sessions': ({ customer }) => ({
        url: `https://billing.invalid/${findById(this.customers, customer).id}`,
      }),
      'GET subscriptions': (parameters) => buildList(this.listSubscriptions(parameters)),
      'DELETE subscriptions/:id': ({ id }) =>
        this.endSubscription(findById(this.subscriptions, id)),
      'GET invoice_payments': ({ invoice }) =>
        buildList([{ payment: { type: 'payment_intent', payment_intent: `pi_${invoice}` } }]),
      'GET charges': ({ payment_intent: id }) =>
        buildList([{ refunded: this.refundedPaymentIntentIds.has(id) }]),
    };

    this.server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
    );
    for (const [route, handleRequest] of Object.entries(routes)) {
      const [method = '', path] = route.split(' ');
      this.server.route<{ Params: Parameters; Querystring: Parameters; Body: Parameters }>({
        method,
        url: `/v1/${path}`,
        handler: ({ headers, params, query, body }, reply) => {
          const key = STRIPE_TEST_CONFIG.STRIPE_SECRET_KEY;
          if (this.isKeyRevoked || headers.authorization !== `Bearer ${key}`) {
            const error = { type: 'invalid_request_error', message: `Invalid API Key: ${key}` };
            return reply.code(401).send({ error });
          }
          return reply.send(handleRequest({ ...params, ...query, ...body }));
        },
      });
    }
  }
}
