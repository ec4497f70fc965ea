import { isAlertZone } from '@wildland/core/alerts/alertZones';
import type { Feature } from '@wildland/core/model/feature';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../../runtime/useSetting';
import { Badge } from '../../../ui/Badge';
import { mutedZoneIdsSetting } from '../../alerts/AlertMonitor';
import { formatAlertRange } from '../../alerts/alertText';
import { unitSystemSetting } from '../../settings/displaySettings';

export function AlertBadge({ feature }: { feature: Feature }): ReactNode {
  const unitSystem = useSettingValue(unitSystemSetting);
  const mutedIds = useSettingValue(mutedZoneIdsSetting);
  if (!isAlertZone(feature)) return <Badge icon={BellOff} label="No alert" />;
  if (mutedIds.includes(feature.id)) return <Badge icon={BellOff} label="Alert muted" />;
  return (
    <Badge
      icon={Bell}
      tone="warning"
      label={`Alert ${formatAlertRange(feature, unitSystem).toLowerCase()}`}
    />
  );
}
