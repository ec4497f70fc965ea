import {
  billingPortalEndpoint,
  billingStatusEndpoint,
  checkoutEndpoint,
  listProductsEndpoint,
  restorePurchasesEndpoint,
  startTrialEndpoint,
} from '@wildland/core/api/billingEndpoints';
import { isSubscriptionOpen, TRIAL_DAY_COUNT } from '@wildland/core/model/subscription';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { DAY_MS, MINUTE_MS } from '@wildland/core/time/durations';
import type { ServerContext } from '../context';
import { createCallerRateLimiter } from '../http/rateLimiter';
import {
  registerEndpoint,
  registerPublicEndpoint,
  type AuthenticatedCall,
} from '../http/registerEndpoint';
import {
  callPaymentGateway,
  type GatewayErrorCode,
  type GatewayOperation,
} from './callPaymentGateway';
import { ensureCustomer, findCustomerId } from './customers';
import { readEntitlement, writeEntitlement } from './entitlements';
import { getReturnPath, registerReturnRoutes } from './returnRoutes';
import { readBillingStatus, reconcileSubscription } from './subscriptions';
import { registerWebhookRoute } from './webhookRoute';

// The provider's own rate limit is shared by all users.
const PROVIDER_CALL_LIMIT = { name: 'billing', maxAttemptCount: 30, windowMs: 15 * MINUTE_MS };

export async function registerBillingRoutes(context: ServerContext): Promise<void> {
  const { db, pool, clock } = context;
  const limiter = createCallerRateLimiter(pool, PROVIDER_CALL_LIMIT);

  async function callGatewayWithinLimit<Value, ErrorCode = never>(
    { session, ipAddress }: AuthenticatedCall<unknown>,
    operation: GatewayOperation<Value, ErrorCode>,
  ): Promise<Result<Value, ErrorCode | GatewayErrorCode | 'rate_limited'>> {
    const isAllowed = await limiter.consumeAttempt(session.userId, ipAddress);
    return isAllowed ? callPaymentGateway(context, operation) : createFailure('rate_limited');
  }

  registerPublicEndpoint(context, listProductsEndpoint, () =>
    callPaymentGateway(context, async (gateway) => createSuccess(await gateway.listProducts())),
  );

  registerEndpoint(context, billingStatusEndpoint, async ({ session }) =>
    createSuccess(await readBillingStatus(db, session.userId)),
  );

  registerEndpoint(context, startTrialEndpoint, async ({ session: { userId } }) => {
    if (!context.paymentGateway) return createFailure('purchases_unavailable');
    if ((await readEntitlement(db, userId)).status !== 'none') return createFailure('trial_used');

    const expiresAt = clock.getTimeMs() + TRIAL_DAY_COUNT * DAY_MS;
    await writeEntitlement(db, userId, { status: 'trial', productId: null, expiresAt }, 'trial');
    return createSuccess(await readBillingStatus(db, userId));
  });

  registerEndpoint(context, checkoutEndpoint, (call) =>
    callGatewayWithinLimit(call, async (gateway) => {
      const customerId = await ensureCustomer(db, gateway, call.session.userId);
      const subscription = await reconcileSubscription(db, gateway, customerId);
      if (isSubscriptionOpen(subscription)) return createFailure('already_subscribed');

      const request = { customerId, returnPath: getReturnPath(call.body.returnApp) };
      return createSuccess({ url: await gateway.createCheckoutUrl(request, call.body.productId) });
    }),
  );

  registerEndpoint(context, billingPortalEndpoint, (call) =>
    callGatewayWithinLimit(call, async (gateway) => {
      const customerId = await ensureCustomer(db, gateway, call.session.userId);
      const request = { customerId, returnPath: getReturnPath(call.body.returnApp) };
      return createSuccess({ url: await gateway.createPortalUrl(request) });
    }),
  );

  registerEndpoint(context, restorePurchasesEndpoint, (call) =>
    callGatewayWithinLimit(call, async (gateway) => {
      const customerId = await findCustomerId(db, call.session.userId);
      if (customerId) await reconcileSubscription(db, gateway, customerId);
      return createSuccess(await readBillingStatus(db, call.session.userId));
    }),
  );

  registerReturnRoutes(context);
  await registerWebhookRoute(context);
}
