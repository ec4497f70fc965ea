import type { AlertEvent } from '@wildland/core/alerts/evaluateAlerts';
import { formatDuration } from '@wildland/core/time/formatDuration';
import { format } from 'date-fns/format';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { FeatureIcon } from '../symbols/FeatureIcon';
import { alertLogSetting } from './AlertMonitor';
import { useAlertZones } from './useAlertZones';
import { useOpenZone } from './useOpenZone';

function AlertLogRow({ event }: { event: AlertEvent }): ReactNode {
  const { featureId, featureName, enteredAt, exitedAt, isDebounced } = event;
  const zone = useAlertZones().find((status) => status.zone.id === featureId)?.zone;
  const openZone = useOpenZone();
  return (
    <ListRow
      leading={zone ? <FeatureIcon feature={zone} /> : <IconTile icon={BellOff} tone="neutral" />}
      title={featureName}
      subtitle={joinDetails(
        format(enteredAt, 'MMM d, HH:mm'),
        exitedAt !== null && `${formatDuration(exitedAt - enteredAt)} inside`,
        isDebounced && 'Repeat, no sound',
      )}
      trailing={zone && exitedAt === null ? <Badge tone="danger" label="Inside" /> : undefined}
      onPress={zone && (() => openZone(zone))}
    />
  );
}

export function AlertLogList(): ReactNode {
  const log = useSettingValue(alertLogSetting);
  if (log.length === 0) {
    return (
      <EmptyState
        icon={BellRing}
        title="No alerts yet"
        message="Each time you enter an alert zone, it’s listed here."
      />
    );
  }
  const rows = log.map((event) => ({
    key: `${event.featureId}/${event.enteredAt}`,
    renderRow: () => <AlertLogRow event={event} />,
  }));
  return <GroupedList groups={[{ title: 'Newest first', rows }]} />;
}
