import { ApiClient } from '@wildland/app/src/data/api/ApiClient';
import { createBackendPurchases } from '@wildland/app/src/features/subscription/backendPurchases';
import type { Purchases } from '@wildland/app/src/services/Purchases';
import type { Subscription } from '@wildland/core/model/subscription';
import { submitPaymentPageEndpoint } from './devBillingEndpoints';

/**
 * Purchases that open no payment page. A checkout leaves the development server's subscription in
 * `checkoutState`, or is abandoned when that is null. Managing a subscription cancels it.
 */
export function createFakePurchases(
  api: ApiClient,
  checkoutState: Subscription['state'] | null = 'renewing',
): Purchases {
  function createPurchases(state: typeof checkoutState): Purchases {
    return createBackendPurchases(api, {
      returnApp: 'desktop',
      async openPage(url) {
        if (state) await api.callEndpoint(submitPaymentPageEndpoint, { url, state });
      },
    });
  }

  const { manageSubscription } = createPurchases('canceled');
  return { ...createPurchases(checkoutState), manageSubscription };
}
