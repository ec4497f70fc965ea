import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { navigateToMap } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { useMap } from '../map/useMap';
import { DownloadSheet } from './DownloadSheet';
import { RegionCard } from './RegionCard';
import { formatFileSize } from './regionText';
import { useFreeBytes } from './useFreeBytes';
import { useRegions } from './useRegions';

export function OfflineMapsScreen(): ReactNode {
  const map = useMap();
  const regions = useRegions();
  const freeBytes = useFreeBytes();

  function chooseArea(): void {
    map.openPanel(<DownloadSheet />);
    navigateToMap();
  }

  return (
    <Screen
      title="Offline maps"
      subtitle={
        freeBytes === undefined ? undefined : `${formatFileSize(freeBytes)} free on this device`
      }
      footer={<Button label="Download an area" icon={Download} onPress={chooseArea} />}
    >
      {regions.length === 0 && (
        <EmptyState
          icon={CloudDownload}
          title="No offline maps yet"
          message="Download an area before you leave camp. Its map, elevation and slope then work without signal."
        />
      )}
      {[...regions].reverse().map((region) => (
        <RegionCard key={region.id} region={region} />
      ))}
    </Screen>
  );
}
