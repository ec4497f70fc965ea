import { createSuccess } from '@wildland/core/result';
import type { ServerContext } from '../context';
import { callPaymentGateway } from './callPaymentGateway';
import { reconcileSubscription } from './subscriptions';

// Stripe redelivers an event until it is answered with a 2xx status.
const ERROR_STATUSES = {
  invalid_signature: 400,
  purchases_unavailable: 501,
  payment_provider_failed: 503,
};

export async function registerWebhookRoute(context: ServerContext): Promise<void> {
  await context.server.register((scope, _options, done) => {
    // The signature covers the exact bytes, so this scope leaves the body unparsed.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) =>
      onParsed(null, body),
    );

    scope.post<{ Body: Buffer }>('/billing/webhook', async ({ body, headers }, reply) => {
      const result = await callPaymentGateway(context, async (gateway) => {
        const event = gateway.verifyWebhook(body, String(headers['stripe-signature']));
        if (!event.ok) return event;
        const { customerId } = event.value;
        if (customerId) await reconcileSubscription(context.db, gateway, customerId);
        return createSuccess({});
      });
      if (result.ok) return reply.send(result.value);
      return reply.code(ERROR_STATUSES[result.error]).send({ code: result.error });
    });
    done();
  });
}
