import type { Feature } from '@wildland/core/model/feature';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { openReview } from './review/useReviewItems';

/** Renders nothing for a feature without a conflict. */
export function FeatureConflictNotice({ feature }: { feature: Feature }): ReactNode {
  const conflict = feature.conflicts?.[0];
  return (
    conflict && (
      <Notice
        tone="warning"
        message="Two people changed this at the same time."
        action={{ label: 'Review', onPress: () => openReview(conflict.id) }}
      />
    )
  );
}
