import type { Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { combineChanges } from '@wildland/core/sync/featureContent';
import type { FeatureChange } from '@wildland/core/sync/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../ui/joinDetails';
import { ListRow } from '../../../ui/ListRow';
import { useFormatTime } from '../../editor/useFormatTime';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { describeChange } from '../history/describeChange';

interface UnsentFeatureRowProps {
  feature: Feature;
  changes: FeatureChange[];
}

export function UnsentFeatureRow({ feature, changes }: UnsentFeatureRowProps): ReactNode {
  const formatTime = useFormatTime();
  const fieldNames = Object.keys(combineChanges(changes));
  const { text } = describeChange(feature, fieldNames, { deleted: feature.deleted });
  return (
    <ListRow
      leading={<FeatureIcon feature={feature} />}
      title={getFeatureTitle(feature)}
      subtitle={joinDetails(text, formatTime(feature.updatedAt))}
      onPress={() => router.push(`/feature/${feature.id}/history`)}
    />
  );
}
