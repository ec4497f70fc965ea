import type { EntitlementStatus } from '@wildland/core/model/entitlement';
import type { Subscription } from '@wildland/core/model/subscription';
import type { Generated, JSONColumnType } from 'kysely';

export type EntitlementSource = 'grant' | 'trial' | 'purchase';

export interface BillingTables {
  /** One row per source, so that a refund cannot end an operator's grant, nor the reverse. */
  entitlements: {
    userId: string;
    source: EntitlementSource;
    status: EntitlementStatus;
    productId: string | null;
    expiresAt: Date | null;
  };
  /** A user's identity at the payment provider. */
  customers: {
    customerId: string;
    userId: string;
    subscription: JSONColumnType<Subscription | null, string | null>;
    /** Numbers the reads from the provider, so that an earlier one cannot overwrite a later one. */
    startedReadSequence: Generated<number>;
    storedReadSequence: Generated<number>;
  };
}
