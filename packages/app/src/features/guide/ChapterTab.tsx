import type { TabColor } from '@wildland/core/guide/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../ui/tokens';
import { createStyles, useThemeName } from '../../ui/useTheme';
import { findChapter } from './bundledGuide';

/** The colors of the book's pages, which belong to the content rather than to a theme. */
const TAB_COLORS: Record<TabColor, string> = {
  green: '#3F9B54',
  gray: '#979D99',
  orange: '#F08A24',
  yellow: '#F5D22E',
  blue: '#4A9BDC',
  white: '#FFFFFF',
  red: '#D9352B',
};

export function ChapterTab({ chapterId }: { chapterId: string }): ReactNode {
  const styles = useStyles();
  const isNightRed = useThemeName() === 'nightRed';
  const backgroundColor = TAB_COLORS[findChapter(chapterId)?.tabColor ?? 'white'];
  return <View style={[styles.tab, !isNightRed && { backgroundColor }]} />;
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
