import { canManageIncident, canReadInviteCode } from '@wildland/core/access/roles';
import type { Incident } from '@wildland/core/model/incident';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { joinDetails } from '../../ui/joinDetails';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { StatRow } from '../../ui/StatRow';
import { formatMemberCount, ROLE_LABELS, STATUS_LABELS } from './incidentText';
import { LeaveIncidentAction } from './LeaveIncidentAction';
import { OwnerActions } from './OwnerActions';
import { useMembers, useOpenMap } from './useIncidents';

export function IncidentOptionsScreen({ incident }: { incident: Incident }): ReactNode {
  const openMap = useOpenMap();
  const members = useMembers(incident.id);
  const isOwner = canManageIncident(incident.role);
  const startDate = parseISO(incident.startDate);

  return (
    <Screen
      title={incident.name}
      subtitle={incident.number || undefined}
      footer={<Button label="Open map" icon={MapIcon} onPress={() => openMap(incident.id)} />}
    >
      <Card>
        <StatRow
          stats={[
            {
              label: 'Started',
              value: format(startDate, 'MMM d'),
              unit: format(startDate, 'yyyy'),
            },
            { label: 'Status', value: STATUS_LABELS[incident.status], unit: '' },
            { label: 'Your role', value: ROLE_LABELS[incident.role], unit: '' },
          ]}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon={Users}
          title="Members"
          subtitle={joinDetails(
            formatMemberCount(members.length),
            canReadInviteCode(incident.role) && 'Invite your crew',
          )}
          onPress={() => router.push(`/incident/${incident.id}/members`)}
        />
        {isOwner && (
          <ListRow
            icon={Pencil}
            title="Edit incident"
            subtitle="Name, number and start date"
            onPress={() => router.push(`/incident/${incident.id}/edit`)}
          />
        )}
      </ListGroup>
      {isOwner ? <OwnerActions incident={incident} /> : <LeaveIncidentAction incident={incident} />}
    </Screen>
  );
}
