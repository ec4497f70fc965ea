import type { Incident } from '@wildland/core/model/incident';
import { MAX_REGION_BYTES } from '@wildland/core/offline/offlineRegion';
import { estimateRegionBytes } from '@wildland/core/offline/regionTiles';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useWeatherAlerts } from '../liveFire/useWeatherAlerts';
import { MapNotice } from '../map/notices/MapNotice';
import { formatFileSize } from './regionText';
import { useOfflineReadiness } from './useOfflineReadiness';
import { useRegionPlanner } from './useRegionPlanner';

/** Offers the download that makes `incident` ready offline, if one region can hold it. */
export function NotReadyBanner({ incident }: { incident: Incident }): ReactNode {
  const readiness = useOfflineReadiness(incident.id);
  const { planRegion, startDownload } = useRegionPlanner(incident);
  const hasWeatherAlert = useWeatherAlerts().alerts.length > 0;
  if (readiness.status !== 'missing') return null;

  const content = planRegion(readiness.bounds);
  const sizeBytes = estimateRegionBytes(content);
  if (sizeBytes > MAX_REGION_BYTES) return null;
  return (
    <MapNotice
      isLowPriority
      isCollapsed={hasWeatherAlert}
      icon={CloudDownload}
      message="Not ready offline"
      action={{ label: `Get ${formatFileSize(sizeBytes)}`, onPress: () => startDownload(content) }}
    />
  );
}
