import { buildTrackLine } from '@wildland/core/location/track';
import { SECOND_MS } from '@wildland/core/time/durations';
import { getDurationQuantity } from '@wildland/core/time/formatDuration';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo, type ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useRuntime, useServices } from '../../runtime/useRuntime';
import { useSettingValue } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { StatRow } from '../../ui/StatRow';
import { GpsBadge } from '../location/GpsBadge';
import { LocationNotice } from '../location/LocationNotice';
import { getLocationStore } from '../location/locationStore';
import { useLocationController } from '../location/useLocationController';
import { useAutoFraming } from '../map/useAutoFraming';
import { useMap } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';
import { SaveTrackSheet } from './SaveTrackSheet';
import { getRecordedDurationMs, type Recording } from './trackCollections';
import { buildTrackStats } from './trackStats';
import { usePauseAction, useRecording, useTrackPaths } from './useTrack';

function useShowOwnPosition(): void {
  const map = useMap();
  const store = getLocationStore(useRuntime());
  useAutoFraming(() => {
    const { fix } = store.getState();
    if (fix) map.showPosition(fix.position);
  });
}

function ActiveTrackSheet({ recording }: { recording: Recording }): ReactNode {
  const map = useMap();
  const { recorder } = useLocationController();
  const { background } = useServices().locationSource;
  const { runSave } = useFeedback();
  const nowMs = useNowMs(SECOND_MS);
  const unitSystem = useSettingValue(unitSystemSetting);
  const pauseAction = usePauseAction(recording);
  const paths = useTrackPaths();
  const stats = useMemo(
    () => buildTrackStats(buildTrackLine(paths), unitSystem),
    [paths, unitSystem],
  );
  const duration = getDurationQuantity(getRecordedDurationMs(recording, nowMs));

  async function finishRecording(): Promise<void> {
    await recorder.pauseRecording();
    map.openPanel(<SaveTrackSheet incidentId={recording.incidentId} />);
  }

  return (
    <Sheet
      title={recording.resumedAt === null ? 'Track paused' : 'Recording track'}
      leading={<IconTile icon={Footprints} />}
      onClose={map.closePanel}
      footer={
        <Row gap="sm">
          <Button {...pauseAction} variant="secondary" grow />
          <Button label="Finish" icon={Flag} grow onPress={() => runSave(finishRecording)} />
        </Row>
      }
    >
      <StatRow stats={[...stats, { label: 'Time', ...duration }]} />
      <Row>
        <GpsBadge />
      </Row>
      <LocationNotice
        foregroundOnlyMessage={!background && 'Recording works only while this tab is open.'}
      />
      {background && (
        <Notice
          icon={BatteryWarning}
          message="Recording continues with the screen off, which drains the battery."
        />
      )}
    </Sheet>
  );
}

export function TrackSheet(): ReactNode {
  const recording = useRecording();
  useShowOwnPosition();
  return recording && <ActiveTrackSheet recording={recording} />;
}
