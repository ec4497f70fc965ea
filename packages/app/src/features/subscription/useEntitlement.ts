import { NO_ENTITLEMENT, type Entitlement } from '@wildland/core/model/entitlement';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { useNowMs } from '../../runtime/useNowMs';
import { useSession } from '../../runtime/useSession';
import { getExpiryWarning } from './subscriptionText';

/** The last entitlement that this device received. `getEntitlementStatus` applies its expiry. */
export function useEntitlement(): Entitlement {
  return useSession().account?.entitlement ?? NO_ENTITLEMENT;
}

export function useExpiryWarning(): string | null {
  return getExpiryWarning(useEntitlement(), useNowMs(MINUTE_MS));
}
