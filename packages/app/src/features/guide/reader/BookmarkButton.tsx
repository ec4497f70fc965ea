import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { useSettingValue } from '../../../runtime/useSetting';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { IconButton } from '../../../ui/IconButton';
import { bookmarksSetting } from '../guideSettings';
import { toggleValue } from './toggleValue';

export function BookmarkButton({ sectionId }: { sectionId: string }): ReactNode {
  const { settings } = useRuntime();
  const { runSave } = useFeedback();
  const bookmarks = useSettingValue(bookmarksSetting);
  const isBookmarked = bookmarks.includes(sectionId);
  return (
    <IconButton
      label="Bookmark"
      icon={isBookmarked ? BookmarkCheck : Bookmark}
      isSelected={isBookmarked}
      onPress={() =>
        runSave(() => settings.setValue(bookmarksSetting, toggleValue(bookmarks, sectionId)))
      }
    />
  );
}
