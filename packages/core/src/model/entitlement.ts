import * as v from 'valibot';
import { timestampSchema } from './primitives';

export const entitlementSchema = v.object({
  status: v.picklist(['none', 'trial', 'active', 'expired']),
  productId: v.nullable(v.string()),
  /** Null for an entitlement that does not expire. */
  expiresAt: v.nullable(timestampSchema),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export type EntitlementStatus = Entitlement['status'];

export const NO_ENTITLEMENT: Entitlement = { status: 'none', productId: null, expiresAt: null };

/** Applies `expiresAt`, so that a stored entitlement expires on a device that is offline. */
export function getEntitlementStatus(entitlement: Entitlement, nowMs: number): EntitlementStatus {
  const { status, expiresAt } = entitlement;
  return expiresAt !== null && expiresAt <= nowMs ? 'expired' : status;
}
