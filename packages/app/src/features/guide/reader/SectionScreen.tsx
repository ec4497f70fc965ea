import type { GuideSection } from '@wildland/core/guide/model';
import { formatPageRange } from '@wildland/core/guide/pages';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { joinDetails } from '../../../ui/joinDetails';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { createStyles, useThemeName } from '../../../ui/useTheme';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { ScreenWithAppearance } from '../ScreenWithAppearance';
import { findChapter, findSection, guide, GUIDE_SOURCE_LABEL } from '../bundledGuide';
import { AdjacentSections } from './AdjacentSections';
import { BookmarkButton } from './BookmarkButton';
import { ChecklistProgress } from './ChecklistProgress';
import { ReaderProvider } from './ReaderContext';
import { ReaderText } from './ReaderText';
import { SectionBlocks } from './SectionBlocks';
import { ToolButton } from './ToolButton';
import { useReadingPosition } from './useReadingPosition';
import { useRecentSection } from './useRecentSection';

const SCROLL_EVENT_INTERVAL_MS = 200;

function SectionReader({
  section,
  blockIndex,
}: {
  section: GuideSection;
  blockIndex?: number;
}): ReactNode {
  const { scrollViewRef, handleBlockLayout, handleScroll, restorePosition, isAtTop } =
    useReadingPosition(section.id, blockIndex);
  const styles = useStyles();
  const isNightRed = useThemeName() === 'nightRed';
  const chapterTitle = findChapter(section.chapterId)?.title ?? '';
  useRecentSection(section.id);

  return (
    <ScreenWithAppearance
      title={isAtTop ? chapterTitle : section.title}
      titleVariant="rowTitle"
      isScrollable={false}
      headerActions={<BookmarkButton sectionId={section.id} />}
    >
      <ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        onMomentumScrollEnd={handleScroll}
        onContentSizeChange={restorePosition}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        // The system draws the indicator in gray.
        showsVerticalScrollIndicator={!isNightRed}
        style={[styles.scrollView, !isAtTop && styles.scrolled]}
        contentContainerStyle={styles.content}
      >
        <Column gap="xs" style={styles.titleBlock}>
          <Text variant="sectionLabel" color="textMuted" maxFontSizeMultiplier={1.2}>
            {joinDetails(
              formatPageRange(section),
              guide.source !== 'official' && 'Not the official text',
            )}
          </Text>
          <ReaderText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
            {section.title}
          </ReaderText>
        </Column>
        <ToolButton sectionId={section.id} />
        <SectionBlocks section={section} onBlockLayout={handleBlockLayout} />
        <Column gap="lg" style={styles.footer}>
          <AdjacentSections section={section} />
          <Text variant="secondary" color="textMuted" align="center">
            {GUIDE_SOURCE_LABEL}
          </Text>
        </Column>
      </ScrollView>
      <ChecklistProgress section={section} />
    </ScreenWithAppearance>
  );
}

interface SectionScreenProps {
  sectionId: string;
  blockIndex?: number;
  highlightedText: string;
}

export function SectionScreen({
  sectionId,
  blockIndex,
  highlightedText,
}: SectionScreenProps): ReactNode {
  const section = findSection(sectionId);
  if (!section) return <NotFoundScreen />;
  return (
    <ReaderProvider highlightedText={highlightedText}>
      <SectionReader key={sectionId} section={section} blockIndex={blockIndex} />
    </ReaderProvider>
  );
}

const useStyles = createStyles((colors) => ({
  // Reaches into the screen's margins, so that the scroll indicator does not cover the text.
  scrollView: { marginHorizontal: -SPACING.lg, borderTopWidth: 1, borderColor: colors.background },
  scrolled: { borderColor: colors.border },
  content: { paddingHorizontal: SPACING.lg },
  titleBlock: { marginBottom: SPACING.sm },
  footer: { marginVertical: SPACING.xl },
}));
