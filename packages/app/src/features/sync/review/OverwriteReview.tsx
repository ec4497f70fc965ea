import type { Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { ReactNode } from 'react';
import type { OverwriteNotice } from '../../../data/sync/syncCollections';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { joinDetails } from '../../../ui/joinDetails';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { useFormatTime } from '../../editor/useFormatTime';
import { useMapContent } from '../../map/useMapContent';
import { VersionComparison } from '../comparison/VersionComparison';
import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { useGetAuthorName } from '../useGetAuthorName';
import { useSaveAndClose } from './useSaveAndClose';

interface OverwriteReviewProps {
  feature: Feature;
  notice: OverwriteNotice;
}

export function OverwriteReview({ feature, notice }: OverwriteReviewProps): ReactNode {
  const { reviews } = useRuntime();
  const { readOnlyReason } = useMapContent();
  const getAuthorName = useGetAuthorName();
  const formatTime = useFormatTime();
  const saveAndClose = useSaveAndClose();
  const { winner, lostFields } = notice;

  const currentVersion = {
    title: 'Current',
    detail: joinDetails(getAuthorName(winner.authorId), formatTime(winner.updatedAt)),
    fields: feature,
  };
  const ownVersion = {
    title: 'Yours',
    detail: 'Made earlier',
    fields: { ...feature, deleted: false, ...lostFields },
  };

  const footer = (
    <>
      {readOnlyReason && <ReadOnlyNotice reason={readOnlyReason} />}
      <Row gap="sm">
        <Button
          label="Keep current"
          variant="secondary"
          grow
          onPress={() =>
            saveAndClose('Current version kept', () => reviews.dismissNotices([notice]))
          }
        />
        <Button
          label="Use mine"
          grow
          disabled={readOnlyReason !== null}
          onPress={() =>
            saveAndClose('Your version restored', () => reviews.restoreLostValues(feature, notice))
          }
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={getFeatureTitle(feature)}
      subtitle="A later change replaced yours"
      footer={footer}
    >
      <VersionComparison first={currentVersion} second={ownVersion} />
    </Screen>
  );
}
