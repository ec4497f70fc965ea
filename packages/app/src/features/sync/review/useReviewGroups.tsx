import type { ComponentProps } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { Chip } from '../../../ui/Chip';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import type { GroupedList } from '../../../ui/GroupedList';
import { useExclusiveSave } from '../../editor/useExclusiveSave';
import { ReviewRow } from './ReviewRow';
import type { ReviewItem } from './useReviewItems';

/** The Sync screen's lists of `items`, one for each type. */
export function useReviewGroups(items: ReviewItem[]): ComponentProps<typeof GroupedList>['groups'] {
  const { reviews } = useRuntime();
  const { showToast } = useFeedback();
  const runSave = useExclusiveSave();
  const notices = items.flatMap((item) => (item.type === 'overwrite' ? item.notice : []));
  const rejectedEdits = items.flatMap((item) => (item.type === 'rejection' ? item.edit : []));

  async function copyAllEdits(): Promise<void> {
    await reviews.copyRejectedEdits(rejectedEdits);
    showToast('Copied to My map');
  }

  const groups = [
    { type: 'conflict', title: 'Changed at the same time' },
    {
      type: 'overwrite',
      title: 'Your change was replaced',
      trailing: notices.length > 1 && (
        <Chip label="Dismiss all" onPress={() => runSave(() => reviews.dismissNotices(notices))} />
      ),
    },
    {
      type: 'rejection',
      title: 'Not accepted',
      trailing: rejectedEdits.length > 1 && (
        <Chip label="Copy all to My map" onPress={() => runSave(copyAllEdits)} />
      ),
    },
  ];
  return groups.map(({ type, ...group }) => ({
    ...group,
    color: 'warning',
    rows: items
      .filter((item) => item.type === type)
      .map((item) => ({ key: item.id, renderRow: () => <ReviewRow item={item} /> })),
  }));
}
