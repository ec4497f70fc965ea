import type { GuideSearchResult } from '@wildland/core/guide/GuideSearch';
import { formatPage } from '@wildland/core/guide/pages';
import { buildSnippet } from '@wildland/core/guide/snippet';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { findChapter, guideSearch } from './bundledGuide';
import { ChapterTab } from './ChapterTab';
import { openGuideSection } from './guideNavigation';
import { TextRuns } from './reader/TextRuns';

function SearchResultCard({ result }: { result: GuideSearchResult }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const { section, terms } = result;
  const { blockIndex, text } = buildSnippet(result);
  const page = section.blocks[blockIndex]?.page ?? section.page;

  function openResult(): void {
    Keyboard.dismiss();
    openGuideSection(section.id, { blockIndex, terms });
  }

  return (
    <Touchable onPress={openResult}>
      <Card style={styles.card}>
        <Row gap="md">
          <ChapterTab chapterId={section.chapterId} />
          <Column grow>
            <Text variant="rowTitle">{section.title}</Text>
            <Text variant="secondary" color="textMuted" numberOfLines={1}>
              {joinDetails(formatPage(page), !isNarrow && findChapter(section.chapterId)?.title)}
            </Text>
          </Column>
        </Row>
        <Text numberOfLines={3}>
          <TextRuns runs={[{ text }]} terms={new Set(terms)} />
        </Text>
      </Card>
    </Touchable>
  );
}

export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  return (
    <FlatList
      // A new query starts at the top of its results.
      key={query}
      data={guideSearch.search(query)}
      keyExtractor={({ section }) => section.id}
      renderItem={({ item }) => <SearchResultCard result={item} />}
      initialNumToRender={8}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={`Nothing for “${query}”`}
          message="Try fewer words, a short form such as LCES, or a page such as p 6."
          isCompact
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
