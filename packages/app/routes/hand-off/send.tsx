import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SendTransferScreen } from '../../src/features/featureTransfer/SendTransferScreen';

export default function SendTransferRoute(): ReactNode {
  const { featureIds = '' } = useLocalSearchParams<{ featureIds?: string }>();
  return <SendTransferScreen featureIds={featureIds.split(',')} />;
}
