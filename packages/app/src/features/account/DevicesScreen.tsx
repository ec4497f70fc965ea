import {
  listDevicesEndpoint,
  revokeDeviceEndpoint,
  type Device,
} from '@wildland/core/api/accountEndpoints';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { formatAge } from '@wildland/core/time/formatDuration';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../runtime/useEndpointQuery';
import { useNowMs } from '../../runtime/useNowMs';
import { useRuntime } from '../../runtime/useRuntime';
import { Chip } from '../../ui/Chip';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { COMMON_ERROR_MESSAGES } from '../../ui/feedback/errorMessages';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { useRequest } from '../../ui/feedback/useRequest';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { RequestFailure } from '../../ui/RequestFailure';
import { Screen } from '../../ui/Screen';
import { AccountGuard } from './AccountGuard';

const TITLE = 'Devices';

function DeviceList(): ReactNode {
  const { api } = useRuntime();
  const { confirmAction } = useFeedback();
  const nowMs = useNowMs(MINUTE_MS);
  const { result, reload } = useEndpointQuery(listDevicesEndpoint, {});
  const revocation = useRequest(async (sessionId: string) => {
    const response = await api.callEndpoint(revokeDeviceEndpoint, { sessionId });
    if (response.ok) reload();
    return response;
  }, COMMON_ERROR_MESSAGES);

  async function confirmRevocation(sessionId: string, name: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Revoke ${name}?`,
      message:
        'It stops syncing and sharing until someone signs in on it again. Maps already on it stay there.',
      confirmLabel: 'Revoke access',
      isDestructive: true,
    });
    if (isConfirmed) revocation.sendRequest(sessionId);
  }

  function renderDevice({ sessionId, deviceName, refreshedAt, isCurrent }: Device): ReactNode {
    const name = deviceName ?? 'Unnamed device';
    return (
      <ListRow
        key={sessionId}
        leading={<IconTile icon={MonitorSmartphone} tone={isCurrent ? 'primary' : 'neutral'} />}
        title={name}
        subtitle={isCurrent ? 'This device' : `Last used ${formatAge(nowMs - refreshedAt)}`}
        trailing={
          !isCurrent && (
            <Chip
              label="Revoke"
              disabled={revocation.isPending}
              onPress={() => void confirmRevocation(sessionId, name)}
            />
          )
        }
      />
    );
  }

  if (!result) return <LoadingState />;
  if (!result.ok) return <RequestFailure error={result.error} onRetry={reload} />;
  return (
    <>
      <ErrorNotice message={revocation.errorMessage} />
      <ListGroup>{result.value.map(renderDevice)}</ListGroup>
      <Notice message="These devices are signed in to your account. Revoke one that is lost or isn’t yours." />
    </>
  );
}

export function DevicesScreen(): ReactNode {
  return (
    <AccountGuard title={TITLE}>
      {() => (
        <Screen title={TITLE}>
          <DeviceList />
        </Screen>
      )}
    </AccountGuard>
  );
}
