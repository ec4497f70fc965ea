import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from './tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, grow, wrap, style, ...props }: FlexProps): ReactNode {
  const flexStyle: ViewStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    ...(grow && { flex: 1 }),
    ...(wrap && { flexWrap: 'wrap' }),
  };
  return <View style={[flexStyle, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
