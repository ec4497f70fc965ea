import type { Account } from '@wildland/core/model/account';
import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

interface AccountGuardProps {
  title: string;
  children: (account: Account) => ReactNode;
}

/** Shows a screen that needs a session, or asks the user to sign in. */
export function AccountGuard({ title, children }: AccountGuardProps): ReactNode {
  const { account, token } = useSession();
  if (account && token !== null) return children(account);
  return (
    <Screen title={title}>
      <EmptyState
        icon={LogIn}
        title="You’re signed out"
        action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
      />
    </Screen>
  );
}
