import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AlertRedirect } from '../../src/features/alerts/AlertRedirect';

export default function AlertRoute(): ReactNode {
  const { featureId } = useLocalSearchParams<{ featureId: string }>();
  return <AlertRedirect featureId={featureId} />;
}
