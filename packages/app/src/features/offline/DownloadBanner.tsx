import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { MapNotice } from '../map/notices/MapNotice';
import { useIsOffline } from '../sync/useIsOffline';
import { formatProgress } from './regionText';
import { useRegionSelector } from './useRegions';

export function DownloadBanner(): ReactNode {
  const region = useRegionSelector((regions) =>
    regions.find(({ state }) => state === 'downloading'),
  );
  const isOffline = useIsOffline();
  if (!region || isOffline) return null;
  return (
    <MapNotice
      icon={Download}
      message="Downloading maps"
      detail={formatProgress(region)}
      action={{ label: 'View', onPress: () => router.push('/offline-maps') }}
    />
  );
}
