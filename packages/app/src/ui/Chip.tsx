import type { ReactNode } from 'react';
import type { Action } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { MAX_LABEL_FONT_SCALE } from './useFontScale';
import { createStyles } from './useTheme';

interface ChipProps extends Action {
  icon?: IconComponent;
  isSelected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, disabled }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-selected={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    minHeight: TARGET_SIZE.minimum,
    minWidth: TARGET_SIZE.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
}));
