import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const OPACITY = { disabled: 0.45, pressed: 0.6 };

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The keys that press the control on desktop, separated by spaces, such as `Control+Z Backspace`. */
  shortcut?: string;
}

/** The base of every control. The desktop's style sheet adds its hover and focus states. */
export function Touchable({ style, disabled, shortcut, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-keyshortcuts={shortcut}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITY.pressed },
        disabled && { opacity: OPACITY.disabled },
      ]}
      {...props}
    />
  );
}
