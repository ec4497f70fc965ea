import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Flame from 'lucide-react-native/icons/flame';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { AccountNotice } from '../account/AccountNotice';
import { useFeatures } from '../map/useFeatures';
import { IncidentCard } from './IncidentCard';
import { IncidentRow } from './IncidentRow';
import { getMapName } from './incidentText';
import { useCurrentIncident, useIncidents, useOpenMap } from './useIncidents';

function PersonalMapRow(): ReactNode {
  const openMap = useOpenMap();
  const features = useFeatures(null);
  return (
    <ListRow
      leading={<IconTile icon={MapPinned} />}
      title={getMapName(null)}
      subtitle={joinDetails(features && formatCount(features.length, 'feature'), 'Only you')}
      onPress={() => openMap(null)}
    />
  );
}

function IncidentList(): ReactNode {
  const incidents = useIncidents();
  const currentIncident = useCurrentIncident();
  if (!incidents) return <LoadingState />;
  if (incidents.length === 0) {
    return <EmptyState icon={Flame} title="No incidents yet — create one or join with a code." />;
  }

  const activeIncidents = incidents.filter(({ status }) => status === 'active');
  const archivedCount = incidents.length - activeIncidents.length;
  const leadingIncident = currentIncident ?? activeIncidents[0];
  return (
    <>
      {leadingIncident && <IncidentCard key={leadingIncident.id} incident={leadingIncident} />}
      <ListGroup>
        {activeIncidents
          .filter(({ id }) => id !== leadingIncident?.id)
          .map((incident) => (
            <IncidentRow key={incident.id} incident={incident} />
          ))}
        <PersonalMapRow />
      </ListGroup>
      {archivedCount > 0 && (
        <ListGroup>
          <ListRow
            icon={Archive}
            title="Archived"
            value={String(archivedCount)}
            onPress={() => router.push('/incident/archived')}
          />
        </ListGroup>
      )}
    </>
  );
}

export function IncidentsScreen(): ReactNode {
  const { account } = useSession();
  return (
    <Screen
      title="Incidents"
      isTab
      headerActions={!account && <Chip label="Sign in" onPress={() => router.push('/sign-in')} />}
      footer={
        <Row gap="sm" wrap>
          <Button
            label="Join by code"
            icon={QrCode}
            variant="secondary"
            grow
            onPress={() => router.push('/join')}
          />
          <Button
            label="New incident"
            icon={Plus}
            grow
            onPress={() => router.push('/incident/new')}
          />
        </Row>
      }
    >
      <AccountNotice />
      <IncidentList />
    </Screen>
  );
}
