import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { AccountNotice } from '../account/AccountNotice';
import { LocationSettingsSection } from '../location/LocationSettingsSection';
import { OfflineMapsRow } from '../offline/OfflineMapsRow';
import { AccountSection, ProfileSection } from './accountSections';
import { fontScaleSetting, themeSetting } from './displaySettings';
import { SegmentedSetting } from './SegmentedSetting';
import { UnitsRow } from './UnitsScreen';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'nightRed', label: 'Night red' },
] as const;

const TEXT_SIZE_OPTIONS = [
  { value: 1, label: 'Standard' },
  { value: 1.3, label: 'Large' },
  { value: 2, label: 'Largest' },
] as const;

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" isTab>
      <AccountNotice />
      <ProfileSection />
      <SegmentedSetting title="Theme" setting={themeSetting} options={THEME_OPTIONS} />
      <SegmentedSetting title="Text size" setting={fontScaleSetting} options={TEXT_SIZE_OPTIONS} />
      <Section title="Map">
        <ListGroup>
          <UnitsRow />
          <OfflineMapsRow />
        </ListGroup>
      </Section>
      <LocationSettingsSection />
      <AccountSection />
      <ListGroup>
        <ListRow
          icon={Info}
          title="About"
          subtitle="Version, data credits and privacy"
          onPress={() => router.push('/about')}
        />
      </ListGroup>
    </Screen>
  );
}
