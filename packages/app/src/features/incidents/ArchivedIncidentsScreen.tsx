import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { IncidentRow } from './IncidentRow';
import { useIncidents } from './useIncidents';

export function ArchivedIncidentsScreen(): ReactNode {
  const incidents = useIncidents()?.filter(({ status }) => status === 'archived');
  return (
    <Screen title="Archived">
      {incidents?.length === 0 ? (
        <EmptyState icon={Archive} title="No archived incidents" />
      ) : (
        <>
          <ListGroup>
            {incidents?.map((incident) => (
              <IncidentRow key={incident.id} incident={incident} />
            ))}
          </ListGroup>
          <Notice message="An archived map can be viewed and exported. Its owner can restore it." />
        </>
      )}
    </Screen>
  );
}
