import { leaveIncidentEndpoint } from '@wildland/core/api/incidentEndpoints';
import type { Incident } from '@wildland/core/model/incident';
import { createFailure, createSuccess } from '@wildland/core/result';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { purgeIncident } from '../../data/sync/purgeIncident';
import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useRequest } from '../../ui/feedback/useRequest';
import { useCloseScreen } from '../../ui/useCloseScreen';

const ERROR_MESSAGES = {
  owner_required: 'You’re now the owner. Make another member the owner, then leave.',
};

export function LeaveIncidentAction({ incident }: { incident: Incident }): ReactNode {
  const runtime = useRuntime();
  const { confirmAction, showToast } = useFeedback();
  const closeScreen = useCloseScreen();

  const request = useRequest(async () => {
    const { api, sync } = runtime;
    // Unsent edits go first, while the server still accepts them.
    await sync.restartSync();
    const result = await api.callEndpoint(leaveIncidentEndpoint, { incidentId: incident.id });
    if (!result.ok && result.error !== 'unknown_member') return createFailure(result.error);

    // A pull delivers the removal. A server restored from a backup may have none to deliver.
    if (result.ok) void sync.requestSync();
    else await purgeIncident(runtime, { incidentId: incident.id, reason: 'left' });
    showToast('You left the incident');
    closeScreen();
    return createSuccess(null);
  }, ERROR_MESSAGES);

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Leave ${incident.name}?`,
      message:
        'Its map is removed from your devices. What you drew stays for the others. You’ll need the invite code to rejoin.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (isConfirmed) request.sendRequest();
  }

  return (
    <>
      <Button
        label="Leave incident"
        icon={LogOut}
        variant="dangerMuted"
        isLoading={request.isPending}
        onPress={() => void confirmLeave()}
      />
      <ErrorNotice message={request.errorMessage} />
    </>
  );
}
