import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { Notice } from '../../ui/Notice';
import { useExpiryWarning } from '../subscription/useEntitlement';

export const VIEW_SUBSCRIPTION_ACTION = {
  label: 'View',
  onPress: () => router.push('/subscription'),
};

/** Asks the user to sign in again, or warns of an expiring entitlement. Otherwise renders nothing. */
export function AccountNotice(): ReactNode {
  const { account, token } = useSession();
  const expiryWarning = useExpiryWarning();

  if (account && token === null) {
    return (
      <Notice
        tone="warning"
        message="Sign in again to resume sync and sharing. Your maps still work."
        action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
      />
    );
  }
  return (
    expiryWarning !== null && (
      <Notice tone="warning" message={expiryWarning} action={VIEW_SUBSCRIPTION_ACTION} />
    )
  );
}
