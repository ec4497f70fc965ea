import type { Feature } from '@wildland/core/model/feature';
import { getSyncState } from '@wildland/core/sync/syncState';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { Badge } from '../../ui/Badge';

const BADGES_BY_STATE = {
  pending: { icon: CloudUpload, tone: 'warning', label: 'Pending' },
  synced: { icon: Check, tone: 'primary', label: 'Synced' },
  conflict: { icon: CircleAlert, tone: 'warning', label: 'Conflict' },
} as const;

export function FeatureSyncBadge({ feature }: { feature: Feature }): ReactNode {
  const { account } = useSession();
  if (!account) return <Badge icon={Smartphone} label="On this device" />;
  return <Badge {...BADGES_BY_STATE[getSyncState(feature)]} />;
}
