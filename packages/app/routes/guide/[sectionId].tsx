import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SectionScreen } from '../../src/features/guide/reader/SectionScreen';

export default function SectionRoute(): ReactNode {
  const { sectionId, block, terms } = useLocalSearchParams();
  return (
    <SectionScreen
      sectionId={String(sectionId)}
      blockIndex={block === undefined ? undefined : Number(block)}
      highlightedText={String(terms ?? '')}
    />
  );
}
