import { useMutation } from '@tanstack/react-query';
import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isUnsent } from '../../data/attachmentCollection';
import { getMapPartition } from '../../data/collections';
import { useRuntime } from '../../runtime/useRuntime';
import { useCapabilities, useSession } from '../../runtime/useSession';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { COMMON_ERROR_MESSAGES } from '../../ui/feedback/errorMessages';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useCloseScreen } from '../../ui/useCloseScreen';
import { UnsentFilesRow } from '../attachments/UnsentFilesRow';
import { useAttachments } from '../attachments/useAttachments';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { useIsOffline } from '../sync/useIsOffline';
import { signOut } from './signOut';
import { UnsentMapRow } from './UnsentMapRow';
import { useUnsentCounts } from './useUnsentCounts';

function SyncNowButton(): ReactNode {
  const { sync } = useRuntime();
  const { token } = useSession();
  const { canSync } = useCapabilities();
  const isSyncing = useStore(sync.state, ({ status }) => status.phase === 'syncing');

  if (token === null) {
    return <Button label="Sign in to sync" grow onPress={() => router.push('/sign-in')} />;
  }
  if (!canSync) {
    return <Button label="Subscribe to sync" grow onPress={() => router.push('/subscription')} />;
  }
  return (
    <Button
      label="Sync now"
      icon={RefreshCw}
      grow
      isLoading={isSyncing}
      onPress={() => void sync.restartSync()}
    />
  );
}

export function SignOutScreen(): ReactNode {
  const runtime = useRuntime();
  const { account } = useSession();
  const { canSync } = useCapabilities();
  const { confirmAction, showSaveError } = useFeedback();
  const closeScreen = useCloseScreen();
  const isOffline = useIsOffline();
  const unsentCounts = useUnsentCounts();
  const fileCount = useAttachments()?.filter(isUnsent).length;
  const mutation = useMutation({
    mutationFn: () => signOut(runtime),
    onSuccess: closeScreen,
    onError: showSaveError,
  });
  // A solo user's maps belong to no account, so a link must not be able to erase them.
  if (!account && mutation.isIdle) return <NotFoundScreen />;
  if (!unsentCounts || fileCount === undefined) return null;

  const unsentCount = [...unsentCounts.values()].reduce((sum, count) => sum + count, fileCount);
  if (unsentCount === 0) {
    return (
      <Screen
        title="Sign out"
        footer={
          <Button label="Sign out" isLoading={mutation.isPending} onPress={mutation.mutate} />
        }
      >
        <EmptyState
          icon={LogOut}
          title="Nothing is waiting to be sent"
          message={`Signing out removes your incidents and My map from this device. They come back when you sign in${canSync ? '' : ' with a subscription'}.`}
        />
      </Screen>
    );
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Erase ${formatCount(unsentCount, 'unsent edit')}?`,
      message: 'This device has the only copy. Signing out can’t be undone.',
      confirmLabel: 'Erase',
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <Screen
      title="Sign out"
      footer={
        <Row gap="sm" wrap>
          <Button
            label="Sign out anyway"
            variant="dangerMuted"
            grow
            isLoading={mutation.isPending}
            onPress={() => void confirmSignOut()}
          />
          <SyncNowButton />
        </Row>
      }
    >
      <EmptyState
        isCompact
        icon={CloudUpload}
        title={`${formatCount(unsentCount, 'edit hasn’t', 'edits haven’t')} been sent`}
        message="Signing out erases unsent edits from this device. Sync or export first."
      />
      <ListGroup>
        {Array.from(unsentCounts, ([incidentId, count]) => (
          <UnsentMapRow
            key={getMapPartition(incidentId)}
            incidentId={incidentId}
            editCount={count}
          />
        ))}
        {fileCount > 0 && <UnsentFilesRow fileCount={fileCount} />}
      </ListGroup>
      {isOffline && <Notice tone="warning" message={COMMON_ERROR_MESSAGES.unreachable} />}
    </Screen>
  );
}
