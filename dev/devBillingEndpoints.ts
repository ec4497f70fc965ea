import { defineEndpoint, emptyBodySchema } from '@wildland/core/api/endpoint';
import { accountSchema } from '@wildland/core/model/account';
import { entitlementSchema } from '@wildland/core/model/entitlement';
import { subscriptionSchema } from '@wildland/core/model/subscription';
import * as v from 'valibot';

/** Replaces everything that the signed-in user has bought or been granted with `status`. */
export const setEntitlementEndpoint = defineEndpoint({
  path: '/dev/entitlement',
  requestSchema: v.pick(entitlementSchema, ['status']),
  responseSchema: accountSchema,
  errorStatuses: {},
});

export const submitPaymentPageEndpoint = defineEndpoint({
  path: '/dev/payment-page',
  requestSchema: v.object({ url: v.string(), state: subscriptionSchema.entries.state }),
  responseSchema: emptyBodySchema,
  errorStatuses: {},
});
