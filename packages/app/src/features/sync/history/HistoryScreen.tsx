import type { Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { HistoryItem } from '@wildland/core/sync/historyEndpoints';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSession } from '../../../runtime/useSession';
import { Button } from '../../../ui/Button';
import { GroupedList } from '../../../ui/GroupedList';
import { IconTile } from '../../../ui/IconTile';
import { joinDetails } from '../../../ui/joinDetails';
import { ListRow } from '../../../ui/ListRow';
import { LoadingState } from '../../../ui/LoadingState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { useFormatTime } from '../../editor/useFormatTime';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { UNKNOWN_AUTHOR_NAME } from '../useGetAuthorName';
import { useStoredFeature } from '../useStoredFeatures';
import { describeChange } from './describeChange';
import { useFeatureHistory } from './useFeatureHistory';

function HistoryRow({ feature, item }: { feature: Feature; item: HistoryItem }): ReactNode {
  const formatTime = useFormatTime();
  const isNarrow = useIsNarrowLayout();
  const { changeId, version, relayName } = item;
  const { text, icon } = describeChange(feature, item.fieldNames, item.previewFields);
  const authorName = item.authorName ?? UNKNOWN_AUTHOR_NAME;
  const detail = joinDetails(
    relayName === null ? authorName : `${authorName} via ${relayName}`,
    formatTime(item.updatedAt),
  );
  const hasLostValues = item.lostFieldNames.length > 0;
  return (
    <ListRow
      leading={!isNarrow && <IconTile icon={icon} tone={hasLostValues ? 'warning' : 'primary'} />}
      title={text}
      subtitle={hasLostValues ? `${detail}\nA later change took its place` : detail}
      onPress={() =>
        router.push({
          pathname: `/feature/${feature.id}/version`,
          params: { changeId, version, detail },
        })
      }
    />
  );
}

function HistoryList({ feature }: { feature: Feature }): ReactNode {
  const { account } = useSession();
  const { items, isLoading, hasMore, errorMessage, loadMore, reload } = useFeatureHistory(feature);
  const rows = items.map((item) => ({
    key: item.changeId,
    isUnsent: item.version === 0,
    renderRow: () => <HistoryRow feature={feature} item={item} />,
  }));

  function renderFooter(): ReactElement | null {
    if (isLoading) return <LoadingState />;
    if (errorMessage !== undefined) {
      return <Notice message={errorMessage} action={{ label: 'Try again', onPress: reload }} />;
    }
    return hasMore ? <Button label="Show earlier" variant="secondary" onPress={loadMore} /> : null;
  }

  return (
    <GroupedList
      groups={[
        {
          title: account ? 'Not sent yet' : 'On this device',
          rows: rows.filter((row) => row.isUnsent),
        },
        { title: 'Synced', rows: rows.filter((row) => !row.isUnsent) },
      ]}
      footer={renderFooter()}
    />
  );
}

export function HistoryScreen({ featureId }: { featureId: string }): ReactNode {
  const feature = useStoredFeature(featureId);
  if (feature === null) return <NotFoundScreen />;
  return (
    <Screen
      title="History"
      subtitle={feature && getFeatureTitle(feature)}
      headerActions={feature && <FeatureIcon feature={feature} />}
      isScrollable={false}
    >
      {feature ? <HistoryList feature={feature} /> : <LoadingState />}
    </Screen>
  );
}
