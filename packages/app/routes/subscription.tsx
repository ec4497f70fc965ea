import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SubscriptionScreen } from '../src/features/subscription/SubscriptionScreen';

export default function SubscriptionRoute(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <SubscriptionScreen isJoining={reason === 'join'} />;
}
