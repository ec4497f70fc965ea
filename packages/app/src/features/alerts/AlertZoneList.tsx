import { getFeatureTitle } from '@wildland/core/model/featureNames';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { useIncidents } from '../incidents/useIncidents';
import { FeatureIcon } from '../symbols/FeatureIcon';
import { AlertMuteRow } from './AlertMuteRow';
import { CardList } from './CardList';
import { useAlertZones } from './useAlertZones';

export function AlertZoneList(): ReactNode {
  const incidents = useIncidents();
  const zones = useAlertZones()
    .map(({ zone }) => zone)
    .sort((a, b) => b.createdAt - a.createdAt);
  if (zones.length === 0) {
    return (
      <EmptyState
        icon={Radar}
        title="No alert zones"
        message="Edit a feature on the map and give it an alert distance. Everyone on the incident is warned when they come that close."
      />
    );
  }
  return (
    <CardList
      items={zones}
      getKey={({ id }) => id}
      renderRow={(zone) => (
        <AlertMuteRow
          feature={zone}
          title={getFeatureTitle(zone)}
          detail={incidents?.find(({ id }) => id === zone.incidentId)?.name ?? 'My map'}
          leading={<FeatureIcon feature={zone} />}
        />
      )}
    />
  );
}
