import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { useSetting } from '../../runtime/useSetting';
import { IconTile } from '../../ui/IconTile';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { themeSetting, unitSystemSetting } from './displaySettings';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'nightRed', label: 'Night red' },
] as const;

const UNIT_OPTIONS = [
  { value: 'us', label: 'Feet, chains, acres' },
  { value: 'metric', label: 'Metric' },
] as const;

export function SettingsScreen(): ReactNode {
  const { account, token } = useSession();
  const [theme, setTheme] = useSetting(themeSetting);
  const [unitSystem, setUnitSystem] = useSetting(unitSystemSetting);
  return (
    <Screen title="Settings" isTab>
      <ListGroup>
        {account && token !== null ? (
          <ListRow
            leading={<IconTile icon={User} />}
            title={account.displayName}
            subtitle={account.email}
          />
        ) : (
          <ListRow
            leading={<IconTile icon={User} />}
            title="Sign in"
            subtitle="To share maps with your crew"
            onPress={() => router.push('/sign-in')}
          />
        )}
      </ListGroup>
      <Section title="Theme">
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      </Section>
      <Section title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={unitSystem}
          onChange={setUnitSystem}
        />
      </Section>
    </Screen>
  );
}
