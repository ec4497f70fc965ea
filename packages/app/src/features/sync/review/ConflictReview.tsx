import type { Conflict, Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { hasSameContent } from '@wildland/core/sync/featureContent';
import type { ReactNode } from 'react';
import type { ConflictChoice } from '../../../data/sync/ReviewRepository';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { joinDetails } from '../../../ui/joinDetails';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { useFormatTime } from '../../editor/useFormatTime';
import { useMapContent } from '../../map/useMapContent';
import { VersionComparison, type Version } from '../comparison/VersionComparison';
import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { OWN_AUTHOR_NAME, useGetAuthorName } from '../useGetAuthorName';
import { useSaveAndClose } from './useSaveAndClose';

const MAX_LABEL_NAME_LENGTH = 10;

/** Names a version by its author, or by `letter` when the name is ambiguous or too long for a button. */
function getKeepLabel(letter: string, authorName: string, otherAuthorName: string): string {
  if (authorName === otherAuthorName || authorName.length > MAX_LABEL_NAME_LENGTH) {
    return `Keep ${letter}`;
  }
  return authorName === OWN_AUTHOR_NAME ? 'Keep mine' : `Keep ${authorName}’s`;
}

interface ConflictReviewProps {
  feature: Feature;
  conflict: Conflict;
}

export function ConflictReview({ feature, conflict }: ConflictReviewProps): ReactNode {
  const { reviews } = useRuntime();
  const { readOnlyReason } = useMapContent();
  const getAuthorName = useGetAuthorName();
  const formatTime = useFormatTime();
  const saveAndClose = useSaveAndClose();

  function buildVersion(edit: Conflict['winner']): Version {
    const fields = { ...feature, ...edit.fields };
    const detail = joinDetails(
      formatTime(edit.updatedAt),
      hasSameContent(fields, feature) && 'Current',
    );
    return { title: getAuthorName(edit.authorId), detail, fields };
  }

  const winner = buildVersion(conflict.winner);
  const loser = buildVersion(conflict.loser);

  function keepVersion(choice: ConflictChoice): void {
    saveAndClose('Conflict resolved', () => reviews.resolveConflict(feature, conflict, choice));
  }

  const buttons = (
    <Row gap="sm" wrap>
      <Button
        label={getKeepLabel('A', winner.title, loser.title)}
        grow
        onPress={() => keepVersion('winner')}
      />
      <Button
        label={getKeepLabel('B', loser.title, winner.title)}
        grow
        onPress={() => keepVersion('loser')}
      />
      {!winner.fields.deleted && !loser.fields.deleted && (
        <Button
          label="Keep both as two features"
          variant="secondary"
          grow
          onPress={() => keepVersion('both')}
        />
      )}
    </Row>
  );

  return (
    <Screen
      title={getFeatureTitle(feature)}
      subtitle="Changed twice at the same time"
      footer={readOnlyReason ? <ReadOnlyNotice reason={readOnlyReason} /> : buttons}
    >
      <VersionComparison first={winner} second={loser} />
    </Screen>
  );
}
