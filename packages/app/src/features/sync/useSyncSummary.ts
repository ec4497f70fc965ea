import { formatAge } from '@wildland/core/time/formatDuration';
import { formatCount } from '@wildland/core/units/quantities';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { syncEventCollection } from '../../data/sync/syncCollections';
import { useDocuments } from '../../runtime/useDocuments';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/themes';
import { useReviewItems } from './review/useReviewItems';
import { formatPendingCount, usePendingCount } from './usePendingCount';
import { useSyncAgeMs, useSyncCondition, type SyncCondition } from './useSyncCondition';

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

const BLOCKED_SUMMARIES: Partial<Record<SyncCondition, SyncSummary>> = {
  signed_out: SAVED_LOCALLY,
  session_expired: { label: 'Sign in again to sync', icon: CircleAlert, tone: 'warning' },
  paused: { label: 'Sync paused', icon: CirclePause, tone: 'neutral' },
  storage_error: { label: 'Can’t sync', icon: CircleAlert, tone: 'warning' },
  server_error: { label: 'Can’t sync', icon: CircleAlert, tone: 'warning' },
};

/** The sync state of one map, in a few words. */
export function useSyncSummary(incidentId: string | null): SyncSummary {
  const condition = useSyncCondition();
  const ageMs = useSyncAgeMs();
  const pendingCount = usePendingCount(incidentId);
  const eventCount = useDocuments(syncEventCollection)?.length ?? 0;
  const reviewCount = eventCount + (useReviewItems(incidentId)?.length ?? 0);

  const blockedSummary = BLOCKED_SUMMARIES[condition];
  if (blockedSummary) return blockedSummary;
  if (pendingCount > 0) {
    return { label: formatPendingCount(pendingCount), icon: CloudUpload, tone: 'warning' };
  }
  if (reviewCount > 0) {
    const label = formatCount(reviewCount, 'needs review', 'need review');
    return { label, icon: CircleAlert, tone: 'warning' };
  }
  if (condition === 'syncing') return { label: 'Syncing', icon: RefreshCw, tone: 'neutral' };
  if (ageMs === null) return SAVED_LOCALLY;
  const label = `Synced ${formatAge(ageMs)}`;
  return condition === 'offline'
    ? { label, icon: CloudOff, tone: 'neutral' }
    : { label, icon: CircleCheck, tone: 'primary' };
}
