import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PhotoScreen } from '../../src/features/attachments/photos/PhotoScreen';

export default function PhotoRoute(): ReactNode {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return <PhotoScreen photoId={photoId} />;
}
