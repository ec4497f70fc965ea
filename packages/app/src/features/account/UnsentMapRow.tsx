import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getMapPartition } from '../../data/collections';
import { rejectedEditCollection } from '../../data/sync/syncCollections';
import { useDocuments } from '../../runtime/useDocuments';
import { useSetting } from '../../runtime/useSetting';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { getMapName } from '../incidents/incidentText';
import { currentIncidentIdSetting, useIncident } from '../incidents/useIncidents';

interface UnsentMapRowProps {
  /** Null for the personal map. */
  incidentId: string | null;
  editCount: number;
}

export function UnsentMapRow({ incidentId, editCount }: UnsentMapRowProps): ReactNode {
  const incident = useIncident(incidentId);
  const rejectedEdits = useDocuments(rejectedEditCollection, getMapPartition(incidentId));
  const [, setCurrentIncidentId] = useSetting(currentIncidentIdSetting);
  const subtitle = formatCount(editCount, 'unsent edit');

  if (incident === undefined || !rejectedEdits) return null;
  if (incident === null && incidentId !== null)
    return <ListRow title="Deleted incident" subtitle={subtitle} />;

  function openScreen(path: '/sync' | '/export'): void {
    setCurrentIncidentId(incidentId);
    router.push(path);
  }

  return (
    <ListRow
      title={getMapName(incident)}
      subtitle={subtitle}
      trailing={
        // A rejected edit is not on the map, so an export would omit it until it is reviewed.
        rejectedEdits.length > 0 ? (
          <Chip label="Review" onPress={() => openScreen('/sync')} />
        ) : (
          <Chip label="Export" onPress={() => openScreen('/export')} />
        )
      }
    />
  );
}
