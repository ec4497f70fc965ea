import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { MapAction } from './moreActions';

export function ToolbarButton({
  label,
  icon,
  color,
  onPress,
  disabled,
  shortcut,
}: MapAction): ReactNode {
  return (
    <Touchable
      disabled={disabled}
      shortcut={shortcut}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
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
    borderRadius: RADIUS.tile,
  },
});
