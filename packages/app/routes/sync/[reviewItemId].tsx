import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReviewScreen } from '../../src/features/sync/review/ReviewScreen';

export default function ReviewRoute(): ReactNode {
  const { reviewItemId } = useLocalSearchParams<{ reviewItemId: string }>();
  return <ReviewScreen reviewItemId={reviewItemId} />;
}
