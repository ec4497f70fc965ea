import { isSubscriptionOpen } from '@wildland/core/model/subscription';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useCapabilities, useSession } from '../../runtime/useSession';
import { Chip } from '../../ui/Chip';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { LoadingState } from '../../ui/LoadingState';
import { navigateBack } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { BenefitList } from './BenefitList';
import { DEFAULT_PRODUCT_ID, PlanPicker } from './PlanPicker';
import { StatusCard } from './StatusCard';
import { SubscriptionButtons } from './SubscriptionButtons';
import { useSubscription } from './useSubscription';

/** Returns to the lock that opened the screen once it is unlocked, whichever way that happens. */
function useReturnOnUnlock(isBusy: boolean): void {
  const { showToast } = useFeedback();
  const isFocused = useIsFocused();
  const isUnlocked = useCapabilities().canSync;
  const [wasLocked] = useState(!isUnlocked);
  const shouldReturn = wasLocked && isUnlocked && isFocused && !isBusy;

  const returnToLock = useEffectEvent(() => {
    showToast('Everything is unlocked');
    navigateBack();
  });
  useEffect(() => {
    if (shouldReturn) returnToLock();
  }, [shouldReturn]);
}

/** `isJoining` says that the user was led here on their way to join an incident. */
export function SubscriptionScreen({ isJoining }: { isJoining: boolean }): ReactNode {
  const isSignedIn = useSession().token !== null;
  const [productId, setProductId] = useState(DEFAULT_PRODUCT_ID);
  const state = useSubscription();
  const { entitlement, subscription, products, loadError } = state;
  const isBusy = state.pendingAction !== undefined;
  useReturnOnUnlock(isBusy);

  const hasPlan = isSubscriptionOpen(subscription);
  const isPermanent = entitlement.status === 'active' && entitlement.expiresAt === null;
  const needsPlan = !hasPlan && !isPermanent;

  return (
    <Screen
      title="Subscription"
      headerActions={
        products && (
          <Chip
            label="Restore"
            disabled={isBusy}
            onPress={() => (isSignedIn ? state.runAction('restore') : router.push('/sign-in'))}
          />
        )
      }
      footer={
        products &&
        (hasPlan || needsPlan) && (
          <>
            <ErrorNotice message={state.actionErrorMessage} />
            <SubscriptionButtons state={state} productId={productId} />
          </>
        )
      }
    >
      <StatusCard status={state} isJoining={isJoining} canStartTrial={state.canStartTrial} />
      {loadError && (
        <Notice
          tone="warning"
          message={loadError.message}
          action={loadError.onRetry && { label: 'Try again', onPress: loadError.onRetry }}
        />
      )}
      {needsPlan && products && (
        <PlanPicker products={products} selectedId={productId} onSelect={setProductId} />
      )}
      {products || loadError ? <BenefitList /> : <LoadingState />}
    </Screen>
  );
}
