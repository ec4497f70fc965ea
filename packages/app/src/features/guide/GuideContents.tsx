import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSettingValue } from '../../runtime/useSetting';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { findSections, guide, listChapterSections } from './bundledGuide';
import { ChapterTab } from './ChapterTab';
import { recentSectionIdsSetting } from './guideSettings';
import { SectionGroup } from './SectionGroup';
import { Shortcuts } from './Shortcuts';

export function GuideContents(): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const recentSectionIds = useSettingValue(recentSectionIdsSetting);
  const lastSections = findSections(recentSectionIds).slice(0, 1);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <Shortcuts />
      {lastSections.length > 0 && (
        <Section title="Last read">
          <SectionGroup sections={lastSections} />
        </Section>
      )}
      <Section title="Chapters">
        <ListGroup>
          {guide.chapters.map(({ id, title }) => (
            <ListRow
              key={id}
              leading={<ChapterTab chapterId={id} />}
              title={title}
              value={isNarrow ? undefined : String(listChapterSections(id).length)}
              onPress={() => router.push(`/guide/chapter/${id}`)}
            />
          ))}
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow icon={Info} title="About this guide" onPress={() => router.push('/guide/about')} />
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, paddingBottom: SPACING.lg } });
