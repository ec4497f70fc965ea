import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../ui/joinDetails';
import { ListRow } from '../../../ui/ListRow';
import { useFormatTime } from '../../editor/useFormatTime';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { describeChange } from '../history/describeChange';
import { useGetAuthorName } from '../useGetAuthorName';
import { openReview, type ReviewItem } from './useReviewItems';

function useSubtitle(item: ReviewItem): string {
  const getAuthorName = useGetAuthorName();
  const formatTime = useFormatTime();
  switch (item.type) {
    case 'conflict': {
      const { winner, loser } = item.conflict;
      const names = new Set([winner, loser].map(({ authorId }) => getAuthorName(authorId)));
      return joinDetails([...names].join(', '), formatTime(winner.updatedAt));
    }
    case 'overwrite': {
      const { authorId, updatedAt } = item.notice.winner;
      const outcome = item.feature.deleted ? 'Deleted' : 'Changed';
      return joinDetails(outcome, getAuthorName(authorId), formatTime(updatedAt));
    }
    case 'rejection': {
      const { fields, changedFields, updatedAt } = item.edit;
      const { deleted } = fields;
      const { text } = describeChange(fields, Object.keys(changedFields), { deleted });
      return joinDetails(text, formatTime(updatedAt));
    }
  }
}

export function ReviewRow({ item }: { item: ReviewItem }): ReactNode {
  const fields = item.type === 'rejection' ? item.edit.fields : item.feature;
  return (
    <ListRow
      leading={<FeatureIcon feature={fields} />}
      title={getFeatureTitle(fields)}
      subtitle={useSubtitle(item)}
      onPress={() => openReview(item.id)}
    />
  );
}
