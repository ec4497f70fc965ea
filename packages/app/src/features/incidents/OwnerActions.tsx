import type { Incident } from '@wildland/core/model/incident';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { navigateBack } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { useMembers } from './useIncidents';

/** Archive, restore and delete. Each is saved to the outbox, so it works offline. */
export function OwnerActions({ incident }: { incident: Incident }): ReactNode {
  const { incidents } = useRuntime();
  const { confirmAction, runSave, showToast } = useFeedback();
  const memberCount = useMembers(incident.id).length;
  const isActive = incident.status === 'active';

  async function confirmArchive(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Archive ${incident.name}?`,
      message:
        'Its map becomes read-only for everyone, and edits that members haven’t sent yet are refused. You can restore it later.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) runSave(() => incidents.updateIncident(incident, { status: 'archived' }));
  }

  async function confirmDeletion(): Promise<void> {
    const audience = memberCount > 1 ? ` for all ${memberCount} members` : '';
    const isConfirmed = await confirmAction({
      title: `Delete ${incident.name}?`,
      message: `Its map and every feature on it are removed${audience}. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    runSave(async () => {
      await incidents.updateIncident(incident, { deleted: true });
      showToast('Incident deleted');
      navigateBack();
    });
  }

  return (
    <>
      <ListGroup>
        {isActive ? (
          <ListRow
            icon={Archive}
            title="Archive incident"
            subtitle="Keeps the map, read-only"
            trailing={null}
            onPress={() => void confirmArchive()}
          />
        ) : (
          <ListRow
            icon={ArchiveRestore}
            title="Restore incident"
            subtitle="Lets editors change the map again"
            trailing={null}
            onPress={() => runSave(() => incidents.updateIncident(incident, { status: 'active' }))}
          />
        )}
        <ListRow
          icon={Trash}
          title="Delete incident"
          titleColor="danger"
          trailing={null}
          onPress={() => void confirmDeletion()}
        />
      </ListGroup>
      {memberCount > 1 && <Notice message="To leave, first make another member the owner." />}
    </>
  );
}
