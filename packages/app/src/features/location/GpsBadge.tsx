import { isFixCurrent } from '@wildland/core/location/locationFix';
import { MAX_TRACK_ACCURACY_M } from '@wildland/core/location/track';
import { SECOND_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import { formatQuantity, getShortDistanceQuantity } from '@wildland/core/units/quantities';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useSettingValue } from '../../runtime/useSetting';
import { Badge } from '../../ui/Badge';
import { joinDetails } from '../../ui/joinDetails';
import { unitSystemSetting } from '../settings/displaySettings';
import { useOwnFix } from './useOwnFix';

/** The accuracy and age of the latest fix. */
export function GpsBadge(): ReactNode {
  const fix = useOwnFix();
  const nowMs = useNowMs(SECOND_MS);
  const unitSystem = useSettingValue(unitSystemSetting);
  if (!fix) return <Badge tone="warning" icon={LocateOff} label="No GPS fix" />;

  const isGood = isFixCurrent(fix, nowMs) && fix.accuracyM <= MAX_TRACK_ACCURACY_M;
  const accuracy = formatQuantity(getShortDistanceQuantity(fix.accuracyM, unitSystem));
  return (
    <Badge
      tone={isGood ? 'primary' : 'warning'}
      icon={isGood ? LocateFixed : LocateOff}
      label={joinDetails(
        `${isGood ? 'GPS' : 'Weak GPS'} ±${accuracy}`,
        `${formatDuration(nowMs - fix.timeMs)} ago`,
      )}
    />
  );
}
