import { listAlertParagraphs } from '@wildland/core/liveFire/alertParagraphs';
import type { WeatherAlert } from '@wildland/core/liveFire/liveFireItems';
import { format } from 'date-fns/format';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { Column } from '../../ui/layout';
import { ModalSheet } from '../../ui/ModalSheet';
import { Notice } from '../../ui/Notice';
import { StatRow, type Stat } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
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
      {listAlertParagraphs(alert).map(({ topic, text }, index) => (
        <Column key={index}>
          {topic !== null && (
            <Text variant="sectionLabel" color="textMuted">
              {topic}
            </Text>
          )}
          <Text selectable>{text}</Text>
        </Column>
      ))}
    </Column>
  );
}

/** Modal, because a panel would replace a drawing in progress. */
export function WeatherAlertSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { alerts, status, ageText, copy } = useWeatherAlerts();
  return (
    <ModalSheet
      title="Fire weather"
      subtitle={joinDetails('NWS', ageText)}
      leading={<IconTile icon={Flag} tone="danger" />}
      onClose={onClose}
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
    </ModalSheet>
  );
}
