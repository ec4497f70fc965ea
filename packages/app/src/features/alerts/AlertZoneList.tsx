import { getFeatureTitle } from '@wildland/core/model/featureNames';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { useIncidents } from '../incidents/useIncidents';
import { FeatureIcon } from '../symbols/FeatureIcon';
import { AlertMuteRow } from './AlertMuteRow';
import { useAlertZones } from './useAlertZones';

export function AlertZoneList(): ReactNode {
  const maps = [...(useIncidents() ?? []), { id: null, name: 'My map' }];
  const zones = useAlertZones()
    .map(({ zone }) => zone)
    .sort((a, b) => b.createdAt - a.createdAt);
  if (zones.length === 0) {
    return (
      <EmptyState
        icon={Radar}
        title="No alert zones"
        message="Edit a feature and give it an alert distance to warn your crew."
      />
    );
  }
  const groups = maps.map(({ id, name }) => ({
    title: name,
    rows: zones
      .filter(({ incidentId }) => incidentId === id)
      .map((zone) => ({
        key: zone.id,
        renderRow: () => (
          <AlertMuteRow
            feature={zone}
            title={getFeatureTitle(zone)}
            leading={<FeatureIcon feature={zone} />}
          />
        ),
      })),
  }));
  return <GroupedList groups={groups} />;
}
