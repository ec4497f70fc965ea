import { MAX_QUERY_LENGTH } from '@wildland/core/guide/searchQuery';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { SearchField } from '../../ui/SearchField';
import { useIsNarrowLayout, useIsShortLayout } from '../../ui/useWindowClass';
import { GUIDE_SOURCE_LABEL, guideSearch } from './bundledGuide';
import { GuideContents } from './GuideContents';
import { ScreenWithAppearance } from './ScreenWithAppearance';
import { SearchResults } from './SearchResults';

export function GuideScreen(): ReactNode {
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const isNarrow = useIsNarrowLayout();
  const isShort = useIsShortLayout();
  return (
    <ScreenWithAppearance
      title={isNarrow ? 'Guide' : 'Pocket guide'}
      // In a short window, the subtitle and the keyboard together would hide the results.
      subtitle={isShort && query !== '' ? undefined : GUIDE_SOURCE_LABEL}
      isTab
      isScrollable={false}
      headerActions={
        <IconButton
          label="Bookmarks"
          icon={Bookmark}
          onPress={() => router.push('/guide/bookmarks')}
        />
      }
    >
      <SearchField
        placeholder="Search the guide"
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
        onFocus={() => guideSearch.loadIndex()}
      />
      {query === '' ? <GuideContents /> : <SearchResults query={query} />}
    </ScreenWithAppearance>
  );
}
