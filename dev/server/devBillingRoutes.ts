import { TRIAL_DAY_COUNT } from '@wildland/core/model/subscription';
import { createSuccess } from '@wildland/core/result';
import { DAY_MS } from '@wildland/core/time/durations';
import { readAccount } from '@wildland/server/auth/accounts';
import { writeEntitlement } from '@wildland/server/billing/entitlements';
import type { ServerContext } from '@wildland/server/context';
import { registerEndpoint, registerPublicEndpoint } from '@wildland/server/http/registerEndpoint';
import { setEntitlementEndpoint, submitPaymentPageEndpoint } from '../devBillingEndpoints';
import type { FakePaymentGateway } from './FakePaymentGateway';

export function registerDevBillingRoutes(
  context: ServerContext,
  gateway: FakePaymentGateway,
): void {
  const { db, clock } = context;

  registerEndpoint(context, setEntitlementEndpoint, async ({ body: { status }, session }) => {
    const { userId } = session;
    const nowMs = clock.getTimeMs();
    const trialEndMs = nowMs + TRIAL_DAY_COUNT * DAY_MS;
    const expiresAt = { none: null, trial: trialEndMs, active: null, expired: nowMs }[status];
    await db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('customers').where('userId', '=', userId).execute();
      await transaction.deleteFrom('entitlements').where('userId', '=', userId).execute();
      await writeEntitlement(transaction, userId, { status, productId: null, expiresAt });
    });
    return createSuccess(await readAccount(db, userId));
  });

  registerPublicEndpoint(context, submitPaymentPageEndpoint, ({ body }) => {
    gateway.submitPage(body.url, body.state);
    return Promise.resolve(createSuccess({}));
  });
}
