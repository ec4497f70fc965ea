import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { MapNotice } from '../map/notices/MapNotice';
import { useMapContent } from '../map/useMapContent';
import { useIsOffline } from '../sync/useIsOffline';
import { NotReadyBanner } from './NotReadyBanner';
import { formatProgress } from './regionText';
import { useRegionSelector } from './useRegions';

/** While there is signal: the running download, or else the one that the open incident needs. */
export function DownloadBanner(): ReactNode {
  const region = useRegionSelector((regions) =>
    regions.find(({ state }) => state === 'downloading'),
  );
  const isOffline = useIsOffline();
  const { incident } = useMapContent();
  if (isOffline) return null;
  if (!region)
    return (
      incident?.status === 'active' && <NotReadyBanner key={incident.id} incident={incident} />
    );
  return (
    <MapNotice
      icon={Download}
      message="Downloading maps"
      detail={formatProgress(region)}
      action={{ label: 'View', onPress: () => router.push('/offline-maps') }}
    />
  );
}
