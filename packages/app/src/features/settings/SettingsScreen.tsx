import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { AccountNotice } from '../account/AccountNotice';
import { CoordinateFormatSection } from '../coordinates/CoordinateFormatSection';
import { LocationSettingsSection } from '../location/LocationSettingsSection';
import { OfflineMapsRow } from '../offline/OfflineMapsRow';
import { AccountSection, ProfileSection } from './accountSections';
import {
  fontScaleSetting,
  northReferenceSetting,
  themeSetting,
  unitSystemSetting,
} from './displaySettings';
import { SegmentedSetting } from './SegmentedSetting';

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

const UNIT_OPTIONS = [
  { value: 'us', label: 'Feet, chains, acres' },
  { value: 'metric', label: 'Metric' },
] as const;

const NORTH_OPTIONS = [
  { value: 'true', label: 'True north' },
  { value: 'magnetic', label: 'Magnetic north' },
] as const;

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings" isTab>
      <AccountNotice />
      <ProfileSection />
      <ListGroup>
        <OfflineMapsRow />
      </ListGroup>
      <SegmentedSetting title="Theme" setting={themeSetting} options={THEME_OPTIONS} />
      <SegmentedSetting title="Text size" setting={fontScaleSetting} options={TEXT_SIZE_OPTIONS} />
      <SegmentedSetting title="Units" setting={unitSystemSetting} options={UNIT_OPTIONS} />
      <SegmentedSetting title="Bearings" setting={northReferenceSetting} options={NORTH_OPTIONS} />
      <CoordinateFormatSection />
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
