import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './Icon';
import type { ColorName } from './themes';
import { getFloatingShadow, RADIUS, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { createStyles } from './useTheme';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconComponent;
  onPress: () => void;
  /** `floating` stands on the map, and `square` beside a `Button`. */
  variant?: 'round' | 'plain' | 'square' | 'floating';
  color?: ColorName;
  /** Set for a toggle. */
  isSelected?: boolean;
  disabled?: boolean;
  shortcut?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'round',
  color = 'text',
  isSelected,
  disabled,
  shortcut,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={disabled}
      shortcut={shortcut}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isSelected && styles.selected]}
    >
      <Icon icon={icon} color={isSelected ? 'onPrimary' : color} />
    </Touchable>
  );
}

const SMALL = {
  width: TARGET_SIZE.minimum,
  height: TARGET_SIZE.minimum,
  borderRadius: RADIUS.pill,
};
const LARGE = {
  width: TARGET_SIZE.primary,
  height: TARGET_SIZE.primary,
  borderRadius: RADIUS.card,
};

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  plain: SMALL,
  round: { ...SMALL, backgroundColor: colors.surfaceMuted },
  square: { ...LARGE, backgroundColor: colors.surfaceMuted },
  floating: { ...LARGE, backgroundColor: colors.surface, boxShadow: getFloatingShadow(colors) },
  selected: { backgroundColor: colors.primary },
}));
