import { DEFAULT_FEATURE_COLOR } from '@wildland/core/model/feature';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../../ui/layout';
import { NightFilter } from '../../../ui/NightFilter';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { createStyles } from '../../../ui/useTheme';
import { LabeledControl } from '../LabeledControl';

const PALETTE = [
  { name: 'Green', color: DEFAULT_FEATURE_COLOR },
  { name: 'Black', color: '#171A17' },
  { name: 'Blue', color: '#1456D9' },
  { name: 'Purple', color: '#7A2EBD' },
  { name: 'Pink', color: '#E0339C' },
  { name: 'Red', color: '#D92D20' },
  { name: 'Orange', color: '#F2780C' },
  { name: 'Brown', color: '#7A4B22' },
];

interface ColorFieldProps {
  value: string;
  /** Offered beside the palette when it is not part of it, as after an import. */
  originalValue: string;
  disabled: boolean;
  onChange: (color: string) => void;
}

/** Swatches are named, because night red shows no hues. */
export function ColorField({
  value,
  originalValue,
  disabled,
  onChange,
}: ColorFieldProps): ReactNode {
  const styles = useStyles();
  const swatches = PALETTE.some(({ color }) => color === originalValue)
    ? PALETTE
    : [...PALETTE, { name: 'Original', color: originalValue }];
  return (
    <LabeledControl label="Color">
      <Row role="radiogroup" aria-label="Color" wrap>
        {swatches.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={color === value}
            disabled={disabled}
            onPress={() => onChange(color)}
            style={[styles.option, color === value && styles.selected]}
          >
            <NightFilter style={styles.swatch}>
              <View style={{ flex: 1, backgroundColor: color }} />
            </NightFilter>
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </Touchable>
        ))}
      </Row>
    </LabeledControl>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    width: '25%',
    minHeight: TARGET_SIZE.primary,
    alignItems: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.tile,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  swatch: {
    width: 30,
    height: 30,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.textMuted,
    borderRadius: RADIUS.pill,
  },
}));
