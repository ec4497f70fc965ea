import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChapterScreen } from '../../../src/features/guide/ChapterScreen';

export default function ChapterRoute(): ReactNode {
  const { chapterId } = useLocalSearchParams<{ chapterId: string }>();
  return <ChapterScreen chapterId={chapterId} />;
}
