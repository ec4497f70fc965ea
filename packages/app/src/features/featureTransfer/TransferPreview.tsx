import { useQuery } from '@tanstack/react-query';
import type { Transfer } from '@wildland/core/featureTransfer/transfer';
import { getCombinedBounds } from '@wildland/core/geo/bounds';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { formatFeatureSet, getFeatureTitle } from '@wildland/core/model/featureNames';
import { formatCount, formatNumber } from '@wildland/core/units/quantities';
import { useId, useMemo, type ReactNode } from 'react';
import type { PlannedItem } from '../../data/sync/TransferRepository';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { GroupedList } from '../../ui/GroupedList';
import { joinDetails } from '../../ui/joinDetails';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { navigateToMap } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useExclusiveSave } from '../editor/useExclusiveSave';
import { getMapName } from '../incidents/incidentText';
import { useIncident, useOpenMap } from '../incidents/useIncidents';
import { MapPreview } from '../map/MapPreview';
import { useMap } from '../map/useMap';
import { FeatureIcon } from '../symbols/FeatureIcon';

const MAP_HEIGHT = 200;

/** The incident that receives `items`; null for the personal map. */
function getDestinationId(items: PlannedItem[]): string | null {
  const sharedItem = items.find(({ action }) => action !== 'copy' && action !== 'none');
  return sharedItem?.feature.incidentId ?? null;
}

function renderItem({ feature }: PlannedItem): ReactNode {
  return (
    <ListRow
      leading={<FeatureIcon feature={feature} />}
      title={getFeatureTitle(feature)}
      subtitle={getFeatureCategory(feature).shortName}
    />
  );
}

export function TransferPreview({ transfer }: { transfer: Transfer }): ReactNode {
  const { transfers } = useRuntime();
  const { showToast } = useFeedback();
  const map = useMap();
  const openMap = useOpenMap();
  const runSave = useExclusiveSave();
  const features = useMemo(() => transfer.items.map(({ feature }) => feature), [transfer]);
  const { data: items = [], isSuccess } = useQuery({
    queryKey: ['transferPlan', useId(), transfer.createdAt],
    queryFn: () => transfers.planTransfer(transfer),
    throwOnError: true,
  });
  const destinationId = getDestinationId(items);
  const mapName = getMapName(useIncident(destinationId) ?? null);
  const newCount = items.filter(({ action }) => action !== 'none').length;

  async function acceptTransfer(): Promise<void> {
    openMap(getDestinationId(await transfers.acceptTransfer(transfer)));
    const bounds = getCombinedBounds(features);
    if (bounds) map.showBounds(bounds);
    showToast(`${formatCount(newCount, 'feature')} received`);
  }

  const titlesByAction: Record<PlannedItem['action'], string> = {
    add: `New on ${mapName}`,
    replace: `Updated on ${mapName}`,
    relay: 'Merged at your next sync',
    copy: 'Copies for My map',
    none: 'Already on this device',
  };
  const groups = Object.entries(titlesByAction).map(([action, title]) => {
    const rows = items
      .filter((item) => item.action === action)
      .map((item) => ({ key: item.feature.id, renderRow: () => renderItem(item) }));
    return { title: joinDetails(title, formatNumber(rows.length)), rows };
  });

  const header = (
    <Column gap="md">
      <Card variant="flush">
        <MapPreview features={features} height={MAP_HEIGHT} incidentId={destinationId} />
      </Card>
      {items.some(({ action }) => action === 'copy') && (
        <Notice message="You can’t edit the map these came from, so you get your own copies." />
      )}
    </Column>
  );
  const button =
    newCount > 0 ? (
      <Button
        label={`Add ${formatCount(newCount, 'feature')}`}
        onPress={() => runSave(acceptTransfer)}
      />
    ) : (
      <Button label="Done" onPress={navigateToMap} />
    );

  return (
    <Screen
      title={transfer.senderName === null ? 'Hand-off' : `From ${transfer.senderName}`}
      subtitle={formatFeatureSet(features)}
      isScrollable={false}
      footer={isSuccess && button}
    >
      <GroupedList header={header} groups={groups} />
    </Screen>
  );
}
