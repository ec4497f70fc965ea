import { PAYMENT_RETURN_LINK, type ReturnApp } from '@wildland/core/api/billingEndpoints';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { PaymentBrowser } from './backendPurchases';

/** An in-app browser on a phone, and a pop-up window on a desktop computer. */
export function createPaymentBrowser(returnApp: ReturnApp): PaymentBrowser {
  // Without an ephemeral session, iOS first asks whether the app may "sign in" with the site.
  const options = { preferEphemeralSession: true };
  return { returnApp, openPage: (url) => openAuthSessionAsync(url, PAYMENT_RETURN_LINK, options) };
}
