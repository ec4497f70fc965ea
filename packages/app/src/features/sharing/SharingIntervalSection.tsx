import { SECOND_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import type { ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { sharingIntervalSetting } from './sharingSettings';

const INTERVAL_OPTIONS = [5, 15, 30, 60, 120].map((intervalS) => ({
  value: intervalS,
  label: formatDuration(intervalS * SECOND_MS),
}));

export function SharingIntervalSection(): ReactNode {
  const [intervalS, setIntervalS] = useSetting(sharingIntervalSetting);
  return (
    <Section title="Send my position every">
      <SegmentedControl
        label="Sharing interval"
        options={INTERVAL_OPTIONS}
        value={intervalS}
        onChange={setIntervalS}
      />
      <Text variant="secondary" color="textMuted">
        Sending less often saves battery.
      </Text>
    </Section>
  );
}
