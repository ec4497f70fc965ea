import type { DateInputProps } from '@wildland/app/src/services/DateInput';
import { NightFilter } from '@wildland/app/src/ui/NightFilter';
import { SPACING, TARGET_SIZE, TEXT_STYLES } from '@wildland/app/src/ui/tokens';
import { useFontScale } from '@wildland/app/src/ui/useFontScale';
import { useColors, useThemeName } from '@wildland/app/src/ui/useTheme';
import type { ReactNode } from 'react';

export function DateInput({ label, value, onChange }: DateInputProps): ReactNode {
  const fontScale = useFontScale();
  const { fontFamily, fontSize } = TEXT_STYLES.body;
  const color = useColors().text;
  const colorScheme = useThemeName() === 'light' ? 'light' : 'dark';
  return (
    <NightFilter
      style={{ flex: 1, marginHorizontal: SPACING.lg, backgroundColor: useColors().surface }}
    >
      <input
        type="date"
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          height: TARGET_SIZE.minimum,
          border: 0,
          padding: 0,
          background: 'none',
          fontFamily,
          fontSize: fontSize * fontScale,
          color,
          colorScheme,
        }}
      />
    </NightFilter>
  );
}
