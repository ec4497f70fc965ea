import type { ReactNode } from 'react';
import type { Setting } from '../../data/SettingsStore';
import { useSetting } from '../../runtime/useSetting';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface SegmentedSettingProps<Value> {
  title: string;
  setting: Setting<Value>;
  options: readonly { value: NoInfer<Value>; label: string }[];
}

export function SegmentedSetting<Value>({
  title,
  setting,
  options,
}: SegmentedSettingProps<Value>): ReactNode {
  const [value, setValue] = useSetting(setting);
  return (
    <Section title={title}>
      <SegmentedControl label={title} options={options} value={value} onChange={setValue} />
    </Section>
  );
}
