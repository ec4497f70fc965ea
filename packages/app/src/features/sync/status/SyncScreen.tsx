import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { syncEventCollection } from '../../../data/sync/syncCollections';
import { groupByFeature } from '../../../data/sync/unsentVersions';
import { useDocuments } from '../../../runtime/useDocuments';
import { GroupedList } from '../../../ui/GroupedList';
import { IconTile } from '../../../ui/IconTile';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { getMapName } from '../../incidents/incidentText';
import { useMapContent } from '../../map/useMapContent';
import { useReviewGroups } from '../review/useReviewGroups';
import { useReviewItems } from '../review/useReviewItems';
import { usePendingCount } from '../usePendingCount';
import { useStoredFeatures } from '../useStoredFeatures';
import { useUnsentChanges } from '../useUnsentChanges';
import { SyncButton } from './SyncButton';
import { SyncEventNotice } from './SyncEventNotice';
import { SyncLinks } from './SyncLinks';
import { SyncStatusCard } from './SyncStatusCard';
import { UnsentFeatureRow } from './UnsentFeatureRow';

export function SyncScreen(): ReactNode {
  const { incident, incidentId } = useMapContent();
  const features = useStoredFeatures() ?? [];
  const events = useDocuments(syncEventCollection) ?? [];
  const reviewItems = useReviewItems(incidentId) ?? [];
  const reviewGroups = useReviewGroups(reviewItems);
  const pendingCount = usePendingCount(incidentId);
  const changesByFeatureId = groupByFeature(useUnsentChanges(incidentId));

  const unsentRows = features
    .filter(({ id }) => changesByFeatureId.has(id))
    .sort((a, b) => b.updatedAt - a.updatedAt)
    .map((feature) => ({
      key: feature.id,
      renderRow: () => (
        <UnsentFeatureRow feature={feature} changes={changesByFeatureId.get(feature.id) ?? []} />
      ),
    }));
  if (incident?.localChangeIds.length) {
    unsentRows.unshift({
      key: incident.id,
      renderRow: () => (
        <ListRow
          leading={<IconTile icon={Flame} />}
          title={incident.name}
          subtitle="Incident details"
        />
      ),
    });
  }

  const header = (
    <Column gap="md">
      <SyncStatusCard
        pendingCount={pendingCount}
        reviewCount={reviewItems.length + events.length}
      />
      {events.map((event) => (
        <SyncEventNotice key={event.id} event={event} />
      ))}
    </Column>
  );

  return (
    <Screen
      title="Sync"
      subtitle={getMapName(incident)}
      isScrollable={false}
      footer={<SyncButton />}
    >
      <GroupedList
        header={header}
        groups={[
          ...reviewGroups,
          { title: 'Not sent yet', rows: pendingCount > 0 ? unsentRows : [] },
        ]}
        footer={<SyncLinks incidentId={incidentId} />}
      />
    </Screen>
  );
}
