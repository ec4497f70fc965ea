import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const OPACITY = { disabled: 0.45, pressed: 0.6, hovered: 0.85 };

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The key that presses the control on desktop, such as `M` or `Control+Z`. */
  shortcut?: string;
}

/** The base of every control: a button that shows its pressed, hovered and disabled states. */
export function Touchable({ style, disabled, shortcut, ...props }: TouchableProps): ReactNode {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      aria-keyshortcuts={shortcut}
      disabled={disabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        isHovered && { opacity: OPACITY.hovered },
        pressed && { opacity: OPACITY.pressed },
        disabled && { opacity: OPACITY.disabled },
      ]}
      {...props}
    />
  );
}
