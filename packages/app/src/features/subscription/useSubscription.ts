import { useQuery } from '@tanstack/react-query';
import {
  isSubscriptionOpen,
  type BillingStatus,
  type Product,
  type ProductId,
} from '@wildland/core/model/subscription';
import { createFailure } from '@wildland/core/result';
import { useMemo } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';
import type { PurchaseErrorCode, PurchaseResult, Purchases } from '../../services/Purchases';
import { COMMON_ERROR_MESSAGES } from '../../ui/feedback/errorMessages';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useRequest } from '../../ui/feedback/useRequest';
import { useEntitlement } from './useEntitlement';

const ERROR_MESSAGES: Record<PurchaseErrorCode, string> = {
  ...COMMON_ERROR_MESSAGES,
  purchases_unavailable:
    'Purchases are unavailable on this server. Ask its operator or your agency for access.',
  payment_provider_failed: 'The payment service didn’t answer. Try again in a few minutes.',
  already_subscribed: 'You already have a plan. Tap Restore to load it.',
  trial_used: 'This account has already had its free trial.',
  browser_failed: 'The payment page didn’t open. Allow pop-ups for this app, then try again.',
};

const ACTION_ERROR_MESSAGES = {
  ...ERROR_MESSAGES,
  not_paid: 'The purchase wasn’t completed. If you did pay, tap Restore in a minute.',
  not_found: 'No purchase was found for this account.',
};

export type SubscriptionAction = 'trial' | 'manage' | 'restore' | ProductId;

export interface SubscriptionState extends BillingStatus {
  /** Undefined until both the products and the user's plan have loaded. */
  products: Product[] | undefined;
  canStartTrial: boolean;
  loadError: { message: string; onRetry?: () => void } | undefined;
  runAction: (action: SubscriptionAction) => void;
  pendingAction: SubscriptionAction | undefined;
  actionErrorMessage: string | undefined;
}

function callPurchases(purchases: Purchases, action: SubscriptionAction): Promise<PurchaseResult> {
  switch (action) {
    case 'trial':
      return purchases.startTrial();
    case 'manage':
      return purchases.manageSubscription();
    case 'restore':
      return purchases.restore();
    default:
      return purchases.purchase(action);
  }
}

export function useSubscription(): SubscriptionState {
  const { api, services, session, sync } = useRuntime();
  const isSignedIn = useSession().token !== null;
  const entitlement = useEntitlement();
  const { showToast } = useFeedback();
  const purchases = useMemo(() => services.createPurchases(api), [api, services]);

  const productsQuery = useQuery({ queryKey: ['products'], queryFn: purchases.getProducts });
  const statusQuery = useQuery({
    queryKey: ['billingStatus', entitlement],
    queryFn: purchases.getStatus,
    enabled: isSignedIn,
  });

  const request = useRequest(async (action: SubscriptionAction) => {
    const result = await callPurchases(purchases, action);
    if (!result.ok) return result;
    // A sync in flight would answer with the previous entitlement.
    void sync.restartSync();
    await session.updateEntitlement(result.value.entitlement);
    await statusQuery.refetch();

    const { subscription } = result.value;
    if (action === 'trial' || action === 'manage' || subscription?.state === 'pending')
      return result;
    if (!isSubscriptionOpen(subscription))
      return createFailure(action === 'restore' ? 'not_found' : 'not_paid');
    if (action === 'restore') showToast('Purchase restored');
    return result;
  }, ACTION_ERROR_MESSAGES);

  function reloadQueries(): void {
    void productsQuery.refetch();
    if (isSignedIn) void statusQuery.refetch();
  }

  const failure = [productsQuery.data, statusQuery.data].find((result) => result?.ok === false);
  const hasLoadedStatus = !isSignedIn || statusQuery.data?.ok === true;
  const products = productsQuery.data?.ok && hasLoadedStatus ? productsQuery.data.value : undefined;
  return {
    entitlement,
    subscription: statusQuery.data?.ok ? statusQuery.data.value.subscription : null,
    products,
    canStartTrial: products !== undefined && entitlement.status === 'none',
    loadError: failure && {
      message: ERROR_MESSAGES[failure.error],
      onRetry: failure.error === 'purchases_unavailable' ? undefined : reloadQueries,
    },
    runAction: request.sendRequest,
    pendingAction: request.pendingInput,
    actionErrorMessage: request.errorMessage,
  };
}
