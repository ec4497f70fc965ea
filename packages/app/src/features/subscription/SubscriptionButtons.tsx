import {
  isSubscriptionOpen,
  TRIAL_DAY_COUNT,
  type ProductId,
} from '@wildland/core/model/subscription';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { Button, type Action } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { SubscriptionAction, SubscriptionState } from './useSubscription';

interface SubscriptionButtonsProps {
  state: SubscriptionState;
  productId: ProductId;
}

export function SubscriptionButtons({ state, productId }: SubscriptionButtonsProps): ReactNode {
  const { entitlement, subscription, pendingAction, runAction } = state;
  const isSignedIn = useSession().token !== null;
  const hasTrial = entitlement.status === 'none';

  function getButtonProps(
    action: SubscriptionAction,
  ): Pick<Action, 'onPress'> & { isLoading: boolean } {
    return { isLoading: pendingAction === action, onPress: () => runAction(action) };
  }

  const trialTerms = hasTrial && (
    <Text variant="secondary" color="textMuted" align="center">
      Free for {TRIAL_DAY_COUNT} days. No card needed.
    </Text>
  );

  if (!isSignedIn) {
    return (
      <>
        {trialTerms}
        <Button label="Sign in to continue" onPress={() => router.push('/sign-in')} />
      </>
    );
  }
  if (isSubscriptionOpen(subscription)) {
    const label = subscription?.state === 'payment_failed' ? 'Update card' : 'Manage subscription';
    return <Button label={label} {...getButtonProps('manage')} />;
  }
  if (subscription?.state === 'pending') {
    return (
      <Row gap="sm" wrap>
        <Button label="Pay another way" variant="secondary" grow {...getButtonProps(productId)} />
        <Button label="Check again" grow {...getButtonProps('restore')} />
      </Row>
    );
  }
  return (
    <>
      {trialTerms}
      <Row gap="sm" wrap>
        <Button
          label="Purchase"
          variant={hasTrial ? 'secondary' : 'primary'}
          grow
          {...getButtonProps(productId)}
        />
        {hasTrial && <Button label="Start free trial" grow {...getButtonProps('trial')} />}
      </Row>
    </>
  );
}
