import type { ReactNode } from 'react';
import { findChapter } from './bundledGuide';
import { ColorTab } from './ColorTab';

export function ChapterTab({ chapterId }: { chapterId: string }): ReactNode {
  return <ColorTab color={findChapter(chapterId)?.tabColor ?? 'white'} />;
}
