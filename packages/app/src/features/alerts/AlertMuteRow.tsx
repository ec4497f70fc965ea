import { isAlertZone } from '@wildland/core/alerts/alertZones';
import type { Feature } from '@wildland/core/model/feature';
import type { ReactNode } from 'react';
import { useSetting, useSettingValue } from '../../runtime/useSetting';
import { useFeedback } from '../../ui/feedback/useFeedback';
import { SwitchRow } from '../../ui/SwitchRow';
import { unitSystemSetting } from '../settings/displaySettings';
import { mutedZoneIdsSetting } from './AlertMonitor';
import { formatAlertRange } from './alertText';

interface AlertMuteRowProps {
  feature: Feature;
  title?: string;
  leading?: ReactNode;
}

/** Mutes a feature's alert on this device only. Renders nothing for a feature without an alert. */
export function AlertMuteRow({
  feature,
  title = 'Alert me',
  leading,
}: AlertMuteRowProps): ReactNode {
  const [mutedIds, setMutedIds] = useSetting(mutedZoneIdsSetting);
  const unitSystem = useSettingValue(unitSystemSetting);
  const { showToast } = useFeedback();
  if (!isAlertZone(feature)) return null;

  function handleChange(isOn: boolean): void {
    setMutedIds(isOn ? mutedIds.filter((id) => id !== feature.id) : [...mutedIds, feature.id]);
    if (!isOn) showToast('Muted for you only');
  }

  return (
    <SwitchRow
      title={title}
      subtitle={formatAlertRange(feature, unitSystem)}
      leading={leading}
      isOn={!mutedIds.includes(feature.id)}
      onChange={handleChange}
    />
  );
}
