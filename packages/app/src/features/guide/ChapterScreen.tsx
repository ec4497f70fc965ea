import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { findChapter, listChapterSections } from './bundledGuide';
import { SectionGroup } from './SectionGroup';

export function ChapterScreen({ chapterId }: { chapterId: string }): ReactNode {
  const chapter = findChapter(chapterId);
  if (!chapter) return <NotFoundScreen />;
  return (
    <Screen title={chapter.title}>
      <SectionGroup sections={listChapterSections(chapterId)} />
    </Screen>
  );
}
