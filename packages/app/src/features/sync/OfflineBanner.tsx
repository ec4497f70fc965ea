import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { MapNotice } from '../map/notices/MapNotice';
import { useMapContent } from '../map/useMapContent';
import { useIsOffline } from './useIsOffline';
import { formatPendingCount, usePendingCount } from './usePendingCount';

export function OfflineBanner(): ReactNode {
  const pendingCount = usePendingCount(useMapContent().incidentId);
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <MapNotice
      icon={CloudOff}
      message="Offline — changes saved locally."
      detail={pendingCount > 0 ? formatPendingCount(pendingCount) : undefined}
    />
  );
}
