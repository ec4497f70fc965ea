import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/LoadingState';
import { navigateBack } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { useMapContent } from '../../map/useMapContent';
import { ConflictReview } from './ConflictReview';
import { OverwriteReview } from './OverwriteReview';
import { RejectionReview } from './RejectionReview';
import { useReviewItems } from './useReviewItems';

export function ReviewScreen({ reviewItemId }: { reviewItemId: string }): ReactNode {
  const items = useReviewItems(useMapContent().incidentId);
  const item = items?.find(({ id }) => id === reviewItemId);
  if (item?.type === 'conflict') return <ConflictReview {...item} />;
  if (item?.type === 'overwrite') return <OverwriteReview {...item} />;
  if (item?.type === 'rejection') return <RejectionReview {...item} />;
  return (
    <Screen title="Review">
      {items ? (
        <EmptyState
          icon={CircleCheck}
          title="This has been reviewed"
          message="The feature’s history shows what was chosen."
          action={{ label: 'Done', onPress: navigateBack }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
