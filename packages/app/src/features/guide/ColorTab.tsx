import type { TabColor } from '@wildland/core/guide/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../ui/tokens';
import { createStyles, useThemeName } from '../../ui/useTheme';

/** The colors that the book names, which belong to the content rather than to a theme. */
const TAB_COLORS: Record<TabColor, string> = {
  green: '#3F9B54',
  gray: '#979D99',
  orange: '#F08A24',
  yellow: '#F5D22E',
  blue: '#4A9BDC',
  white: '#FFFFFF',
  red: '#D9352B',
};

export function ColorTab({ color }: { color: TabColor }): ReactNode {
  const styles = useStyles();
  const isNightRed = useThemeName() === 'nightRed';
  return <View style={[styles.tab, !isNightRed && { backgroundColor: TAB_COLORS[color] }]} />;
}

const useStyles = createStyles((colors) => ({
  tab: {
    width: 12,
    height: 34,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
