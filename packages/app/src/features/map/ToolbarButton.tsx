import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../../ui/Button';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/themes';
import { SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface ToolbarButtonProps extends Action {
  icon: IconComponent;
  color?: ColorName;
  disabled?: boolean;
  shortcut?: string;
}

export function ToolbarButton({
  label,
  icon,
  color,
  onPress,
  disabled,
  shortcut,
}: ToolbarButtonProps): ReactNode {
  return (
    <Touchable
      disabled={disabled}
      shortcut={shortcut}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color={color} />
      <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: TARGET_SIZE.minimum,
    minHeight: TARGET_SIZE.primary,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
