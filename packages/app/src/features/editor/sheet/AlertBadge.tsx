import { ALERT_RADIUS_UNITS, convertAlertRadius } from '@wildland/core/editing/featureForm';
import { formatNumber } from '@wildland/core/units/quantities';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useSetting } from '../../../runtime/useSetting';
import { Badge } from '../../../ui/Badge';
import { unitSystemSetting } from '../../settings/displaySettings';

export function AlertBadge({ alertRadiusM }: { alertRadiusM: number | null }): ReactNode {
  const [unitSystem] = useSetting(unitSystemSetting);
  if (alertRadiusM === null) return <Badge icon={BellOff} label="No alert" />;
  const label =
    alertRadiusM === 0
      ? 'Alert on entry'
      : `Alert at ${formatNumber(convertAlertRadius(alertRadiusM, unitSystem))} ${ALERT_RADIUS_UNITS[unitSystem]}`;
  return <Badge icon={Bell} tone="warning" label={label} />;
}
