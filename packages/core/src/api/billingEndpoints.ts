import * as v from 'valibot';
import { billingStatusSchema, productIdSchema, productSchema } from '../model/subscription';
import { buildPhoneLink } from './appLinks';
import { defineEndpoint, emptyBodySchema } from './endpoint';

/** The link that closes the phone's in-app browser after a payment page. */
export const PAYMENT_RETURN_LINK = buildPhoneLink('/subscription');

const PROVIDER_ERROR_STATUSES = { purchases_unavailable: 501, payment_provider_failed: 503 };

/** The app that the payment page returns to. */
const returnAppSchema = v.picklist(['phone', 'desktop']);

export type ReturnApp = v.InferOutput<typeof returnAppSchema>;

const pageSchema = v.object({ url: v.string() });

export const listProductsEndpoint = defineEndpoint({
  path: '/billing/products',
  requestSchema: emptyBodySchema,
  responseSchema: v.array(productSchema),
  errorStatuses: PROVIDER_ERROR_STATUSES,
});

export const billingStatusEndpoint = defineEndpoint({
  path: '/billing/status',
  requestSchema: emptyBodySchema,
  responseSchema: billingStatusSchema,
  errorStatuses: {},
});

export const startTrialEndpoint = defineEndpoint({
  path: '/billing/trial',
  requestSchema: emptyBodySchema,
  responseSchema: billingStatusSchema,
  errorStatuses: { purchases_unavailable: 501, trial_used: 409 },
});

export const checkoutEndpoint = defineEndpoint({
  path: '/billing/checkout',
  requestSchema: v.object({ productId: productIdSchema, returnApp: returnAppSchema }),
  responseSchema: pageSchema,
  errorStatuses: { ...PROVIDER_ERROR_STATUSES, rate_limited: 429, already_subscribed: 409 },
});

export const billingPortalEndpoint = defineEndpoint({
  path: '/billing/portal',
  requestSchema: v.object({ returnApp: returnAppSchema }),
  responseSchema: pageSchema,
  errorStatuses: { ...PROVIDER_ERROR_STATUSES, rate_limited: 429 },
});

/** Asks the payment provider for the user's subscription. */
export const restorePurchasesEndpoint = defineEndpoint({
  path: '/billing/restore',
  requestSchema: emptyBodySchema,
  responseSchema: billingStatusSchema,
  errorStatuses: { ...PROVIDER_ERROR_STATUSES, rate_limited: 429 },
});
