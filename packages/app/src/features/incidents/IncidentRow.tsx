import type { Incident } from '@wildland/core/model/incident';
import Archive from 'lucide-react-native/icons/archive';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SPACING } from '../../ui/tokens';
import { PendingBadge } from '../sync/PendingBadge';
import { IncidentOptionsButton } from './IncidentOptionsButton';
import { formatMemberCount, STATUS_LABELS } from './incidentText';
import { useMembers, useOpenMap } from './useIncidents';

export function IncidentRow({ incident }: { incident: Incident }): ReactNode {
  const openMap = useOpenMap();
  const members = useMembers(incident.id);
  return (
    <Row style={{ paddingRight: SPACING.xs }}>
      <Column grow>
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
          trailing={<PendingBadge incidentId={incident.id} />}
          onPress={() => openMap(incident.id)}
        />
      </Column>
      <IncidentOptionsButton incidentId={incident.id} variant="plain" />
    </Row>
  );
}
