import {
  billingPortalEndpoint,
  billingStatusEndpoint,
  checkoutEndpoint,
  listProductsEndpoint,
  restorePurchasesEndpoint,
  startTrialEndpoint,
  type ReturnApp,
} from '@wildland/core/api/billingEndpoints';
import { createFailure } from '@wildland/core/result';
import { ApiClient } from '../../data/api/ApiClient';
import type { PurchaseResult, Purchases } from '../../services/Purchases';

export interface PaymentBrowser {
  returnApp: ReturnApp;
  /** Resolves when the page has closed. Rejects when it cannot open. */
  openPage: (url: string) => Promise<unknown>;
}

export function createBackendPurchases(
  api: ApiClient,
  { returnApp, openPage }: PaymentBrowser,
): Purchases {
  const restore = (): Promise<PurchaseResult> => api.callEndpoint(restorePurchasesEndpoint, {});

  /** How the page closed proves nothing, so the outcome always comes from the payment provider. */
  async function visitPage(url: string): Promise<PurchaseResult> {
    try {
      await openPage(url);
    } catch {
      return createFailure('browser_failed');
    }
    return restore();
  }

  return {
    getProducts: () => api.callEndpoint(listProductsEndpoint, {}),
    getStatus: () => api.callEndpoint(billingStatusEndpoint, {}),
    startTrial: () => api.callEndpoint(startTrialEndpoint, {}),
    async purchase(productId) {
      const page = await api.callEndpoint(checkoutEndpoint, { productId, returnApp });
      return page.ok ? visitPage(page.value.url) : page;
    },
    async manageSubscription() {
      const page = await api.callEndpoint(billingPortalEndpoint, { returnApp });
      return page.ok ? visitPage(page.value.url) : page;
    },
    restore,
  };
}
