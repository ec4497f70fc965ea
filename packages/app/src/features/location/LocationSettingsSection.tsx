import { SECOND_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useAlertZones } from '../alerts/useAlertZones';
import { sharingIntervalSetting } from '../sharing/sharingSettings';

/** The Settings tab's rows for location. */
export function LocationSettingsSection(): ReactNode {
  const intervalS = useSettingValue(sharingIntervalSetting);
  const armedCount = useAlertZones().filter(({ isMuted }) => !isMuted).length;
  return (
    <Section title="Location">
      <ListGroup>
        <ListRow
          icon={Radio}
          title="Location and sharing"
          value={formatDuration(intervalS * SECOND_MS)}
          onPress={() => router.push('/location')}
        />
        <ListRow
          icon={BellRing}
          title="Proximity alerts"
          value={armedCount > 0 ? `${armedCount} on` : undefined}
          onPress={() => router.push('/alerts')}
        />
      </ListGroup>
    </Section>
  );
}
