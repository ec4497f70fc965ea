import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from './themes';
import { useColors } from './useTheme';

/** An icon imported by its own path, such as `lucide-react-native/icons/flame`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'text', size = 24 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} strokeWidth={2} />
    </View>
  );
}
