import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ResetPasswordScreen } from '../../src/features/account/ResetPasswordScreen';
import { NotFoundScreen } from '../../src/features/shell/NotFoundScreen';

export default function ResetPasswordRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ResetPasswordScreen email={email} /> : <NotFoundScreen />;
}
