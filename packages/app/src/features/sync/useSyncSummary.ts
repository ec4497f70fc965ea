import { SECOND_MS } from '@wildland/core/time/durations';
import { formatAge } from '@wildland/core/time/formatDuration';
import { formatNumber } from '@wildland/core/units/quantities';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useStore } from 'zustand';
import { syncProgressCollection } from '../../data/sync/syncCollections';
import { useDocuments } from '../../runtime/useDocuments';
import { useNowMs } from '../../runtime/useNowMs';
import { useRuntime } from '../../runtime/useRuntime';
import { useCapabilities, useSession } from '../../runtime/useSession';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/themes';
import { usePendingCount } from './usePendingCount';

interface SyncSummary {
  label: string;
  icon: IconComponent;
  tone: Tone;
}

const SAVED_LOCALLY: SyncSummary = {
  label: 'Saved on this device',
  icon: Smartphone,
  tone: 'neutral',
};

export function formatPendingCount(pendingCount: number): string {
  return `${formatNumber(pendingCount)} to send`;
}

/** The sync state of one map, in a few words. */
export function useSyncSummary(incidentId: string | null): SyncSummary {
  const { status } = useStore(useRuntime().sync.state);
  const lastSyncedAt = useDocuments(syncProgressCollection)?.[0]?.syncedAt ?? null;
  const { account, token } = useSession();
  const { canSync } = useCapabilities();
  const pendingCount = usePendingCount(incidentId);
  const nowMs = useNowMs(30 * SECOND_MS);

  if (!account) return SAVED_LOCALLY;
  if (token === null) return { label: 'Sign in again to sync', icon: CircleAlert, tone: 'warning' };
  if (!canSync) return { label: 'Sync paused', icon: CirclePause, tone: 'neutral' };
  if (pendingCount > 0)
    return { label: formatPendingCount(pendingCount), icon: CloudUpload, tone: 'warning' };
  if (status.phase === 'syncing') return { label: 'Syncing', icon: RefreshCw, tone: 'neutral' };
  if (lastSyncedAt === null) return SAVED_LOCALLY;
  return { label: `Synced ${formatAge(nowMs - lastSyncedAt)}`, icon: CircleCheck, tone: 'primary' };
}
