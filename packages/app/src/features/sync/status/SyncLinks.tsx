import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import QrCode from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  overwriteNoticeCollection,
  rejectedEditCollection,
} from '../../../data/sync/syncCollections';
import { useDocuments } from '../../../runtime/useDocuments';
import { useSetting } from '../../../runtime/useSetting';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { getMapName } from '../../incidents/incidentText';
import { currentIncidentIdSetting, useIncidents } from '../../incidents/useIncidents';

/** Links to the user's other maps that have something to review, and to related screens. */
export function SyncLinks({ incidentId }: { incidentId: string | null }): ReactNode {
  const [, setIncidentId] = useSetting(currentIncidentIdSetting);
  const notices = useDocuments(overwriteNoticeCollection) ?? [];
  const rejectedEdits = useDocuments(rejectedEditCollection) ?? [];
  const mapIds = new Set([...notices, ...rejectedEdits].map((item) => item.incidentId));
  mapIds.delete(incidentId);
  const otherMaps = [...(useIncidents() ?? []), null].filter((map) => mapIds.has(map?.id ?? null));

  return (
    <ListGroup>
      {otherMaps.map((map) => (
        <ListRow
          key={String(map?.id)}
          icon={MapIcon}
          title={getMapName(map)}
          subtitle="Has changes of yours to review"
          subtitleColor="warning"
          onPress={() => setIncidentId(map?.id ?? null)}
        />
      ))}
      <ListRow
        icon={QrCode}
        title="Hand off"
        subtitle="Pass features on without signal"
        onPress={() => router.push('/hand-off')}
      />
      <ListRow
        icon={Trash}
        title="Recently deleted"
        subtitle="Kept for 30 days"
        onPress={() => router.push('/recently-deleted')}
      />
    </ListGroup>
  );
}
