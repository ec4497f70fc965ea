import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { getFloatingShadow, RADIUS, SPACING } from './tokens';
import { createStyles } from './useTheme';

interface CardProps extends ViewProps {
  /** `flush` content reaches the edges; `floating` stands on the map. */
  variant?: 'padded' | 'flush' | 'floating';
}

export function Card({ variant = 'padded', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderColor: colors.border, borderRadius: RADIUS.card },
  padded: { borderWidth: 1, padding: SPACING.lg, gap: SPACING.md },
  flush: { borderWidth: 1, overflow: 'hidden' },
  floating: { boxShadow: getFloatingShadow(colors) },
}));
