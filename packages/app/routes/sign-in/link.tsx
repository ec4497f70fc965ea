import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInLinkScreen } from '../../src/features/account/SignInLinkScreen';

export default function SignInLinkRoute(): ReactNode {
  // The desktop link carries the token in its fragment, which the router drops from a phone link.
  const { token, '#': fragment = '' } = useLocalSearchParams<{ token?: string; '#'?: string }>();
  return <SignInLinkScreen linkToken={token ?? fragment} />;
}
