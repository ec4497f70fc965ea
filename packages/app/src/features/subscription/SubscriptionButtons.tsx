import { isSubscriptionOpen, type ProductId } from '@wildland/core/model/subscription';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { Button, type Action } from '../../ui/Button';
import { Row } from '../../ui/layout';
import type { SubscriptionAction, SubscriptionState } from './useSubscription';

interface SubscriptionButtonsProps {
  state: SubscriptionState;
  productId: ProductId;
}

export function SubscriptionButtons({ state, productId }: SubscriptionButtonsProps): ReactNode {
  const { subscription, canStartTrial, pendingAction, runAction } = state;
  const isSignedIn = useSession().token !== null;

  function getButtonProps(
    action: SubscriptionAction,
  ): Pick<Action, 'onPress'> & { isLoading: boolean } {
    return { isLoading: pendingAction === action, onPress: () => runAction(action) };
  }

  if (!isSignedIn) {
    return <Button label="Sign in to continue" onPress={() => router.push('/sign-in')} />;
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
    <Row gap="sm" wrap>
      <Button
        label="Purchase"
        variant={canStartTrial ? 'secondary' : 'primary'}
        grow
        {...getButtonProps(productId)}
      />
      {canStartTrial && <Button label="Start free trial" grow {...getButtonProps('trial')} />}
    </Row>
  );
}
