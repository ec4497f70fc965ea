import { formatCount } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { useRegionSelector } from './useRegions';

export function OfflineMapsRow(): ReactNode {
  const regionCount = useRegionSelector((regions) => regions.length);
  return (
    <ListRow
      icon={HardDrive}
      title="Offline maps"
      value={regionCount === 0 ? 'None' : formatCount(regionCount, 'area')}
      onPress={() => router.push('/offline-maps')}
    />
  );
}
