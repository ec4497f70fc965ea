import { isAlertZone } from '@wildland/core/alerts/alertZones';
import { convertAlertRadius } from '@wildland/core/editing/featureForm';
import type { Feature } from '@wildland/core/model/feature';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { useSettingValue } from '../../../runtime/useSetting';
import { Badge } from '../../../ui/Badge';
import { Chip } from '../../../ui/Chip';
import type { IconComponent } from '../../../ui/Icon';
import { mutedZoneIdsSetting } from '../../alerts/AlertMonitor';
import { useMapContent } from '../../map/useMapContent';
import { unitSystemSetting } from '../../settings/displaySettings';
import { formatRadius } from '../alertPresets';
import { AlertSheet } from './AlertSheet';

function useAlertStatus(feature: Feature): { icon: IconComponent; label: string } {
  const unitSystem = useSettingValue(unitSystemSetting);
  const mutedIds = useSettingValue(mutedZoneIdsSetting);
  if (!isAlertZone(feature)) return { icon: BellOff, label: 'No alert' };
  if (mutedIds.includes(feature.id)) return { icon: BellOff, label: 'Alert muted' };
  if (feature.alertRadiusM === 0) return { icon: Bell, label: 'Entry alert' };
  const radius = convertAlertRadius(feature.alertRadiusM, unitSystem);
  return { icon: Bell, label: `${formatRadius(radius, unitSystem)} alert` };
}

/** Shows a feature's alert, and lets an editor change it. */
export function AlertChip({ feature }: { feature: Feature }): ReactNode {
  const status = useAlertStatus(feature);
  const { readOnlyReason } = useMapContent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (readOnlyReason) return <Badge {...status} />;
  return (
    <>
      <Chip {...status} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <AlertSheet feature={feature} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
