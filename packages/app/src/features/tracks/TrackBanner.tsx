import { getLengthM } from '@wildland/core/geo/measurements';
import { buildTrackLine } from '@wildland/core/location/track';
import { SECOND_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import { formatQuantity, getDistanceQuantity } from '@wildland/core/units/quantities';
import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo, type ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useSettingValue } from '../../runtime/useSetting';
import { IconButton } from '../../ui/IconButton';
import { joinDetails } from '../../ui/joinDetails';
import { ActivityBanner } from '../location/ActivityBanner';
import { useOwnLineScene } from '../location/useOwnLineScene';
import { useMap } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';
import { getRecordedDurationMs, type Recording } from './trackCollections';
import { TrackSheet } from './TrackSheet';
import { usePauseAction, useRecording, useTrackPaths } from './useTrack';

function ActiveTrackBanner({ recording }: { recording: Recording }): ReactNode {
  const map = useMap();
  const nowMs = useNowMs(SECOND_MS);
  const unitSystem = useSettingValue(unitSystemSetting);
  const pauseAction = usePauseAction(recording);
  const paths = useTrackPaths();
  const line = useMemo(() => buildTrackLine(paths), [paths]);
  const lengthM = useMemo(() => (line ? getLengthM(line) : 0), [line]);
  useOwnLineScene('track', line, 'solid');

  return (
    <ActivityBanner
      icon={Footprints}
      title={recording.resumedAt === null ? 'Track paused' : 'Recording'}
      value={joinDetails(
        formatQuantity(getDistanceQuantity(lengthM, unitSystem)),
        formatDuration(getRecordedDurationMs(recording, nowMs)),
      )}
      onPress={() => map.openPanel(<TrackSheet />)}
      trailing={<IconButton {...pauseAction} />}
    />
  );
}

/** While a track is in progress, draws it and shows its length and time on the map. */
export function TrackBanner(): ReactNode {
  const recording = useRecording();
  return recording && <ActiveTrackBanner recording={recording} />;
}
