import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { findSections } from './bundledGuide';
import { bookmarksSetting, recentSectionIdsSetting } from './guideSettings';
import { SectionGroup } from './SectionGroup';

export function BookmarksScreen(): ReactNode {
  const bookmarks = useSettingValue(bookmarksSetting);
  const recentSectionIds = useSettingValue(recentSectionIdsSetting);
  const bookmarkedSections = findSections(bookmarks);
  const recentSections = findSections(recentSectionIds.filter((id) => !bookmarks.includes(id)));
  return (
    <Screen title="Bookmarks">
      {bookmarkedSections.length > 0 ? (
        <SectionGroup sections={bookmarkedSections} />
      ) : (
        <EmptyState
          icon={Bookmark}
          title="No bookmarks yet"
          message="Tap the bookmark at the top of any section to keep it here."
          isCompact={recentSections.length > 0}
        />
      )}
      {recentSections.length > 0 && (
        <Section title="Recent">
          <SectionGroup sections={recentSections} />
        </Section>
      )}
    </Screen>
  );
}
