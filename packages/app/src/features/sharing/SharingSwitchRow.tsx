import { SECOND_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import type { ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useSettingValue } from '../../runtime/useSetting';
import { useFeedback } from '../../ui/feedback/useFeedback';
import type { ListRowProps } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { useBackgroundExplainer } from '../location/useBackgroundExplainer';
import { useEnsureLocation } from '../location/useEnsureLocation';
import { useLocationController } from '../location/useLocationController';
import {
  deliveryTimesSetting,
  pendingRemovalIdsSetting,
  sharedIncidentIdsSetting,
  sharingIntervalSetting,
} from './sharingSettings';

const MAX_MISSED_REPORT_COUNT = 3;

function useSharingStatus(
  incidentId: string,
  isOn: boolean,
): Pick<ListRowProps, 'subtitle' | 'subtitleColor'> {
  const deliveryTimes = useSettingValue(deliveryTimesSetting);
  const pendingRemovalIds = useSettingValue(pendingRemovalIdsSetting);
  const intervalS = useSettingValue(sharingIntervalSetting);
  const nowMs = useNowMs(SECOND_MS);

  if (pendingRemovalIds.includes(incidentId)) {
    return { subtitle: 'Off. Your last position shows until you have signal.' };
  }
  if (!isOn) return { subtitle: 'Off. Nobody sees where you are.' };
  const deliveredAtMs = deliveryTimes[incidentId];
  if (deliveredAtMs === undefined)
    return { subtitle: 'Nothing sent yet', subtitleColor: 'warning' };

  const ageMs = nowMs - deliveredAtMs;
  return ageMs > MAX_MISSED_REPORT_COUNT * intervalS * SECOND_MS
    ? {
        subtitle: `Not getting through. Last sent ${formatDuration(ageMs)} ago.`,
        subtitleColor: 'warning',
      }
    : { subtitle: `Sent ${formatDuration(ageMs)} ago` };
}

export function SharingSwitchRow({
  incidentId,
  title,
}: {
  incidentId: string;
  title: string;
}): ReactNode {
  const { sharing } = useLocationController();
  const { showSaveError } = useFeedback();
  const ensureLocation = useEnsureLocation();
  const explainBackgroundLocation = useBackgroundExplainer();
  const sharedIds = useSettingValue(sharedIncidentIdsSetting);
  const isOn = sharedIds.includes(incidentId);
  const status = useSharingStatus(incidentId, isOn);

  async function toggleSharing(): Promise<void> {
    if (isOn) {
      await sharing.stopSharing(incidentId);
    } else if (await ensureLocation()) {
      explainBackgroundLocation();
      await sharing.startSharing(incidentId);
    }
  }

  return (
    <SwitchRow
      title={title}
      {...status}
      isOn={isOn}
      onChange={() => void toggleSharing().catch(showSaveError)}
    />
  );
}
