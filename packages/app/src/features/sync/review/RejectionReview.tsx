import type { Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { RejectionReason } from '@wildland/core/sync/protocol';
import type { ReactNode } from 'react';
import type { RejectedEdit } from '../../../data/sync/syncCollections';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useFormatTime } from '../../editor/useFormatTime';
import { useMapContent } from '../../map/useMapContent';
import { VersionComparison } from '../comparison/VersionComparison';
import { useSaveAndClose } from './useSaveAndClose';

const REASON_MESSAGES: Record<RejectionReason, string> = {
  forbidden: 'You were no longer an editor when this change reached the server.',
  archived: 'The incident was archived when this change reached the server.',
  purged: 'This feature was deleted more than 30 days before your change arrived.',
  not_found: 'The server doesn’t have the feature that you changed.',
  invalid: 'The server couldn’t read this change. Update the app, then send it again.',
};

interface RejectionReviewProps {
  /** Undefined when the feature is not on the map. */
  feature: Feature | undefined;
  edit: RejectedEdit;
}

export function RejectionReview({ feature, edit }: RejectionReviewProps): ReactNode {
  const { reviews } = useRuntime();
  const { confirmAction } = useFeedback();
  const { readOnlyReason } = useMapContent();
  const formatTime = useFormatTime();
  const saveAndClose = useSaveAndClose();

  const ownVersion = { title: 'Yours', detail: formatTime(edit.updatedAt), fields: edit.fields };
  const currentVersion = feature && {
    title: 'Current',
    detail: formatTime(feature.updatedAt),
    fields: feature,
  };

  async function discardEdit(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard your change?',
      message: 'It exists only on this device, and can’t be brought back.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) saveAndClose('Change discarded', () => reviews.discardRejectedEdit(edit));
  }

  const footer = (
    <Row gap="sm" wrap>
      {readOnlyReason === null && (
        <Button
          label="Send again"
          variant="secondary"
          grow
          onPress={() => saveAndClose('Back on the map', () => reviews.retryRejectedEdit(edit))}
        />
      )}
      <Button label="Discard" variant="dangerMuted" grow onPress={() => void discardEdit()} />
      {!edit.fields.deleted && (
        <Button
          label="Copy to My map"
          grow
          onPress={() => saveAndClose('Copied to My map', () => reviews.copyRejectedEdits([edit]))}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={getFeatureTitle(edit.fields)}
      subtitle="Your change wasn’t accepted"
      footer={footer}
    >
      <Notice tone="warning" message={REASON_MESSAGES[edit.reason]} />
      <VersionComparison
        first={currentVersion ?? ownVersion}
        second={currentVersion && ownVersion}
      />
    </Screen>
  );
}
