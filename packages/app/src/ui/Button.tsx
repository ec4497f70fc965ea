import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import type { ColorPair } from './themes';
import { RADIUS, SPACING, TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { MAX_LABEL_FONT_SCALE } from './useFontScale';
import { useColors } from './useTheme';
import { useIsNarrowLayout } from './useWindowClass';

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerMuted: { background: 'dangerContainer', foreground: 'danger' },
  link: { background: undefined, foreground: 'primary' },
} satisfies Record<string, Partial<ColorPair>>;

/** A labeled action, as empty states, notices and snackbars take it. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconComponent;
  disabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  grow?: boolean;
  shortcut?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  isLoading = false,
  grow,
  shortcut,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      shortcut={shortcut}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        grow && styles.grow,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && !isNarrow && <Icon icon={icon} color={foreground} size={22} />}
      <Text
        variant="button"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZE.primary,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
});
