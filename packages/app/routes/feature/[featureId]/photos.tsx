import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotosScreen } from '../../../src/features/attachments/photos/PhotosScreen';

export default function PhotosRoute(): ReactNode {
  const { featureId } = useLocalSearchParams<{ featureId: string }>();
  return <PhotosScreen featureId={featureId} />;
}
