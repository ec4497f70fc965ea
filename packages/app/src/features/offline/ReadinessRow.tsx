import type { Incident } from '@wildland/core/model/incident';
import type { OfflineReadiness } from '@wildland/core/offline/coverage';
import {
  isRegionPending,
  MAX_REGION_BYTES,
  type OfflineRegion,
} from '@wildland/core/offline/offlineRegion';
import { estimateRegionBytes } from '@wildland/core/offline/regionTiles';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { joinDetails } from '../../ui/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { useOpenMap } from '../incidents/useIncidents';
import { useMap } from '../map/useMap';
import { DownloadSheet } from './DownloadSheet';
import { formatFileSize, formatProgress, STATE_NAMES } from './regionText';
import { useRegionPlanner } from './useRegionPlanner';
import { useRegionManager } from './useRegions';

const NOT_READY_ROW = { icon: CloudDownload, title: 'Not ready offline' };

interface ReadinessRowProps {
  incident: Incident | null;
  readiness: OfflineReadiness;
}

function formatUnfinishedStatus(region: OfflineRegion): string {
  const stateName =
    region.error === 'unreachable' ? 'Waiting for signal' : STATE_NAMES[region.state];
  return joinDetails(stateName, formatProgress(region));
}

/** Says whether maps and elevation cover the incident's features, and fetches what is missing. */
export function ReadinessRow({ incident, readiness }: ReadinessRowProps): ReactNode {
  const map = useMap();
  const openMap = useOpenMap();
  const manager = useRegionManager();
  const { runSave } = useFeedback();
  const { planRegion, startDownload } = useRegionPlanner(incident);

  if (readiness.status === 'no_features') return null;
  if (readiness.status === 'ready') {
    return (
      <ListRow
        icon={CircleCheck}
        title="Ready offline"
        titleColor="primary"
        subtitle="Maps and elevation cover every feature"
      />
    );
  }

  const stoppedRegions = readiness.regions.filter((region) => !isRegionPending(region));
  function resumeRegions(): void {
    for (const { id } of stoppedRegions) runSave(() => manager.resumeRegion(id));
  }

  if (readiness.status === 'unfinished') {
    const subtitle = readiness.regions.map(formatUnfinishedStatus).join('\n');
    // A failure has a reason to read, which the list of offline maps gives.
    if (!stoppedRegions.some(({ state }) => state === 'paused')) {
      return (
        <ListRow
          {...NOT_READY_ROW}
          subtitle={subtitle}
          onPress={() => router.push('/offline-maps')}
        />
      );
    }
    return (
      <ListRow
        {...NOT_READY_ROW}
        subtitle={subtitle}
        trailing={<Chip label="Resume" onPress={resumeRegions} />}
      />
    );
  }

  const content = planRegion(readiness.bounds);
  const sizeBytes = estimateRegionBytes(content);
  if (sizeBytes > MAX_REGION_BYTES) {
    const chooseArea = (): void => {
      openMap(incident?.id ?? null);
      map.openPanel(<DownloadSheet />);
    };
    return (
      <ListRow
        {...NOT_READY_ROW}
        subtitle="Too large for one download. Choose an area."
        onPress={chooseArea}
      />
    );
  }

  const downloadMissingArea = (): void => {
    resumeRegions();
    startDownload(content);
  };
  return (
    <ListRow
      {...NOT_READY_ROW}
      subtitle={`About ${formatFileSize(sizeBytes)}`}
      trailing={<Chip label="Download" onPress={downloadMissingArea} />}
    />
  );
}
