import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { IconButton } from '../../ui/IconButton';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { sharedIncidentIdsSetting } from './sharingSettings';
import { SharingSheet } from './SharingSheet';

/** Absent on the personal map, which has nobody to share with. */
export function ShareButton(): ReactNode {
  const map = useMap();
  const { incident } = useMapContent();
  const sharedIds = useSettingValue(sharedIncidentIdsSetting);
  if (incident?.status !== 'active') return null;

  return (
    <IconButton
      label="Share location"
      variant="floating"
      icon={Radio}
      isSelected={sharedIds.includes(incident.id)}
      onPress={() => map.openPanel(<SharingSheet incident={incident} />)}
    />
  );
}
