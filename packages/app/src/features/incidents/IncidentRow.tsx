import type { Incident } from '@wildland/core/model/incident';
import Archive from 'lucide-react-native/icons/archive';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { PendingBadge } from '../sync/PendingBadge';
import { usePendingCount } from '../sync/usePendingCount';
import { formatMemberCount, STATUS_LABELS } from './incidentText';
import { useMembers, useOpenMap } from './useIncidents';

export function IncidentRow({ incident }: { incident: Incident }): ReactNode {
  const openMap = useOpenMap();
  const members = useMembers(incident.id);
  const pendingCount = usePendingCount(incident.id);
  return (
    <ListRow
      leading={
        incident.status === 'active' ? (
          <IconTile icon={Flame} />
        ) : (
          <IconTile icon={Archive} tone="neutral" />
        )
      }
      title={incident.name}
      subtitle={joinDetails(
        incident.number,
        STATUS_LABELS[incident.status],
        formatMemberCount(members.length),
      )}
      trailing={pendingCount > 0 ? <PendingBadge incidentId={incident.id} /> : undefined}
      onPress={() => openMap(incident.id)}
    />
  );
}
