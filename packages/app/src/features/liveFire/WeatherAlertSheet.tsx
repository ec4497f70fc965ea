import type { WeatherAlert } from '@wildland/core/liveFire/liveFireItems';
import { format } from 'date-fns/format';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { StatRow, type Stat } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { useMap } from '../map/useMap';
import { useWeatherAlerts } from './useWeatherAlerts';

function buildTimeStat(label: string, timeMs: number | null): Stat {
  if (timeMs === null) return { label, value: 'Further notice', unit: '' };
  return { label, value: format(timeMs, 'HH:mm'), unit: format(timeMs, 'EEE, MMM d') };
}

function AlertDetails({ alert }: { alert: WeatherAlert }): ReactNode {
  return (
    <Column gap="md">
      <Column>
        <Text role="heading" variant="rowTitle" color="danger">
          {alert.event}
        </Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails(alert.areaName, alert.senderName)}
        </Text>
      </Column>
      <StatRow
        stats={[buildTimeStat('From', alert.startsAt), buildTimeStat('Until', alert.endsAt)]}
      />
      <Text selectable>{`${alert.description}\n\n${alert.instruction}`.trim()}</Text>
    </Column>
  );
}

export function WeatherAlertSheet(): ReactNode {
  const map = useMap();
  const { alerts, status, ageText, copy } = useWeatherAlerts();
  return (
    <Sheet
      title="Fire weather"
      subtitle={joinDetails('National Weather Service', ageText)}
      leading={<IconTile icon={Flag} tone="danger" />}
      onClose={map.closePanel}
    >
      {status === 'stale' && (
        <Notice
          tone="warning"
          message="This may have changed. Get the current forecast by radio."
        />
      )}
      {copy && alerts.length === 0 && <Notice message="The alert is no longer in effect here." />}
      {alerts.map((alert) => (
        <AlertDetails key={alert.id} alert={alert} />
      ))}
    </Sheet>
  );
}
