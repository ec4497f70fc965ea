import type { EntitlementStatus } from '@wildland/core/model/entitlement';

export interface BillingTables {
  entitlements: {
    userId: string;
    status: EntitlementStatus;
    productId: string | null;
    expiresAt: Date | null;
  };
}
