import type { Feature } from '@wildland/core/model/feature';
import { getSyncState } from '@wildland/core/sync/syncState';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { Badge } from '../../ui/Badge';

export function FeatureSyncBadge({ feature }: { feature: Feature }): ReactNode {
  const { account } = useSession();
  if (!account) return <Badge icon={Smartphone} label="On this device" />;
  return getSyncState(feature) === 'pending' ? (
    <Badge icon={CloudUpload} tone="warning" label="Pending" />
  ) : (
    <Badge icon={Check} tone="primary" label="Synced" />
  );
}
