import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { COMMON_ERROR_MESSAGES } from '../../../ui/feedback/errorMessages';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { useSyncCondition } from '../useSyncCondition';

/** "Sync now", or the step that has to come before it. */
export function SyncButton(): ReactNode {
  const { sync } = useRuntime();
  const { showError, showToast } = useFeedback();
  const condition = useSyncCondition();

  async function syncNow(): Promise<void> {
    await sync.restartSync();
    const { status } = sync.state.getState();
    if (status.phase === 'idle') showToast('Synced');
    if (status.phase === 'failed' && status.error !== 'storage_error') {
      showError(COMMON_ERROR_MESSAGES[status.error]);
    }
  }

  if (condition === 'signed_out' || condition === 'session_expired') {
    return <Button label="Sign in" onPress={() => router.push('/sign-in')} />;
  }
  if (condition === 'paused') {
    return <Button label="See plans" onPress={() => router.push('/subscription')} />;
  }
  return (
    <Button
      label="Sync now"
      icon={RefreshCw}
      isLoading={condition === 'syncing'}
      onPress={() => void syncNow()}
    />
  );
}
