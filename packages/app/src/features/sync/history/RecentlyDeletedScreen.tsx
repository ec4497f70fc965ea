import type { Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { getRemainingRetentionDays } from '@wildland/core/sync/retention';
import { HOUR_MS } from '@wildland/core/time/durations';
import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNowMs } from '../../../runtime/useNowMs';
import { useRuntime } from '../../../runtime/useRuntime';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { GroupedList } from '../../../ui/GroupedList';
import { joinDetails } from '../../../ui/joinDetails';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { LoadingState } from '../../../ui/LoadingState';
import { Screen } from '../../../ui/Screen';
import { SPACING } from '../../../ui/tokens';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { useExclusiveSave } from '../../editor/useExclusiveSave';
import { useFormatTime } from '../../editor/useFormatTime';
import { getMapName } from '../../incidents/incidentText';
import { useMapContent } from '../../map/useMapContent';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { ReadOnlyNotice } from '../ReadOnlyNotice';
import { useStoredFeatures } from '../useStoredFeatures';

function DeletedFeatureRow({ feature, nowMs }: { feature: Feature; nowMs: number }): ReactNode {
  const { features } = useRuntime();
  const { showToast } = useFeedback();
  const { readOnlyReason } = useMapContent();
  const formatTime = useFormatTime();
  const runSave = useExclusiveSave();
  const isNarrow = useIsNarrowLayout();
  const Container = isNarrow ? Column : Row;
  const title = getFeatureTitle(feature);

  async function restoreFeature(): Promise<void> {
    await features.updateFeature(feature, { deleted: false });
    showToast(`${title} restored`);
  }

  return (
    <Container>
      <Column grow={!isNarrow}>
        <ListRow
          leading={<FeatureIcon feature={feature} />}
          title={title}
          subtitle={joinDetails(
            formatTime(feature.updatedAt, { isShort: true }),
            `${formatCount(getRemainingRetentionDays(feature, nowMs), 'day')} left`,
          )}
          trailing={null}
          onPress={() => router.push(`/feature/${feature.id}/history`)}
        />
      </Column>
      {readOnlyReason === null && (
        <Row style={isNarrow ? styles.stackedAction : styles.inlineAction}>
          <Chip label="Restore" onPress={() => runSave(restoreFeature)} />
        </Row>
      )}
    </Container>
  );
}

export function RecentlyDeletedScreen(): ReactNode {
  const { incident, readOnlyReason } = useMapContent();
  const nowMs = useNowMs(HOUR_MS);
  const rows = useStoredFeatures()
    ?.filter((feature) => feature.deleted && getRemainingRetentionDays(feature, nowMs) > 0)
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .map((feature) => ({
      key: feature.id,
      renderRow: () => <DeletedFeatureRow feature={feature} nowMs={nowMs} />,
    }));

  function renderContent(): ReactNode {
    if (!rows) return <LoadingState />;
    if (rows.length === 0) {
      return (
        <EmptyState
          icon={Trash}
          title="Nothing deleted"
          message="A feature that anyone deletes from this map stays here for 30 days."
        />
      );
    }
    return (
      <GroupedList
        header={readOnlyReason && <ReadOnlyNotice reason={readOnlyReason} />}
        groups={[{ title: 'Kept for 30 days', rows }]}
      />
    );
  }

  return (
    <Screen title="Recently deleted" subtitle={getMapName(incident)} isScrollable={!rows?.length}>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inlineAction: { paddingRight: SPACING.md },
  stackedAction: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
