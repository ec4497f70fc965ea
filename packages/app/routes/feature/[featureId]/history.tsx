import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HistoryScreen } from '../../../src/features/sync/history/HistoryScreen';

export default function HistoryRoute(): ReactNode {
  const { featureId } = useLocalSearchParams<{ featureId: string }>();
  return <HistoryScreen featureId={featureId} />;
}
