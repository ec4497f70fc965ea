import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInCodeScreen } from '../../src/features/account/SignInCodeScreen';
import { NotFoundScreen } from '../../src/features/shell/NotFoundScreen';

export default function SignInCodeRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <SignInCodeScreen email={email} /> : <NotFoundScreen />;
}
