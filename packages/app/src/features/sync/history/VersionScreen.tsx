import { useQuery } from '@tanstack/react-query';
import type { Feature, FeatureFields } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { createSuccess } from '@wildland/core/result';
import { hasSameContent } from '@wildland/core/sync/featureContent';
import { featureVersionEndpoint } from '@wildland/core/sync/historyEndpoints';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { getUnsentVersion } from '../../../data/sync/unsentHistory';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/LoadingState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useFormatTime } from '../../editor/useFormatTime';
import { useMapContent } from '../../map/useMapContent';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { VersionComparison } from '../comparison/VersionComparison';
import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { useSaveAndClose } from '../review/useSaveAndClose';
import { useStoredFeature } from '../useStoredFeatures';
import { HISTORY_ERROR_MESSAGES } from './useFeatureHistory';

interface VersionReference {
  changeId: string;
  /** 0 for an unsent change. */
  version: number;
  /** Who made the change, and when. */
  detail: string;
}

function RestoreButton({
  feature,
  fields,
}: {
  feature: Feature;
  fields: FeatureFields;
}): ReactNode {
  const { features } = useRuntime();
  const { readOnlyReason } = useMapContent();
  const saveAndClose = useSaveAndClose();
  if (hasSameContent(feature, fields)) return <Notice message="This is the current version." />;
  if (fields.deleted) return <Notice message="This change deleted the feature." />;
  if (readOnlyReason) return <ReadOnlyNotice reason={readOnlyReason} />;
  return (
    <Button
      label="Restore this version"
      icon={RotateCcw}
      onPress={() =>
        saveAndClose('Version restored', () => features.updateFeature(feature, fields))
      }
    />
  );
}

function FeatureVersion(props: VersionReference & { feature: Feature }): ReactNode {
  const { feature, changeId, version, detail } = props;
  const { api, outbox } = useRuntime();
  const formatTime = useFormatTime();

  const { data: result, refetch } = useQuery({
    queryKey: ['featureVersion', changeId],
    queryFn: async ({ signal }) =>
      version === 0
        ? createSuccess(getUnsentVersion(outbox, feature, changeId))
        : api.callEndpoint(featureVersionEndpoint, { featureId: feature.id, version }, signal),
  });

  function renderContent(): ReactNode {
    if (!result) return <LoadingState />;
    if (!result.ok) {
      return (
        <EmptyState
          icon={CloudOff}
          title="Couldn’t load this version"
          message={HISTORY_ERROR_MESSAGES[result.error]}
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      );
    }
    const selected = { title: 'This version', detail, fields: result.value };
    const current = { title: 'Current', detail: formatTime(feature.updatedAt), fields: feature };
    if (hasSameContent(feature, result.value)) return <VersionComparison first={selected} />;
    return <VersionComparison first={current} second={selected} />;
  }

  return (
    <Screen
      title={getFeatureTitle(feature)}
      subtitle="From its history"
      footer={result?.ok && <RestoreButton feature={feature} fields={result.value} />}
    >
      {renderContent()}
    </Screen>
  );
}

export function VersionScreen({
  featureId,
  ...reference
}: VersionReference & { featureId: string }): ReactNode {
  const feature = useStoredFeature(featureId);
  if (feature === null) return <NotFoundScreen />;
  return feature && <FeatureVersion feature={feature} {...reference} />;
}
