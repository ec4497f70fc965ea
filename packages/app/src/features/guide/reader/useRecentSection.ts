import { useEffect } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { recentSectionIdsSetting } from '../guideSettings';

const MAX_RECENT_COUNT = 8;

/** Moves the section to the front of the recent list when it opens. */
export function useRecentSection(sectionId: string): void {
  const { settings } = useRuntime();
  const { showSaveError } = useFeedback();
  useEffect(() => {
    const sectionIds = new Set([sectionId, ...settings.getValue(recentSectionIdsSetting)]);
    settings
      .setValue(recentSectionIdsSetting, [...sectionIds].slice(0, MAX_RECENT_COUNT))
      .catch(showSaveError);
  }, [settings, sectionId, showSaveError]);
}
