import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { COLORS_BY_THEME, type Colors } from '../../ui/themes';
import { SPACING } from '../../ui/tokens';
import { useThemeName } from '../../ui/useTheme';

/** The colors for marks drawn straight on the base map, which stays light in the dark theme. */
export function useMapColors(): Colors {
  return COLORS_BY_THEME[useThemeName() === 'nightRed' ? 'nightRed' : 'light'];
}

export function MapCaption({
  text,
  fontSize = 13,
}: {
  text: string;
  fontSize?: number;
}): ReactNode {
  const colors = useMapColors();
  return (
    <Text
      variant="caption"
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      style={[styles.caption, { fontSize, color: colors.text, backgroundColor: colors.surface }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The backing keeps a caption readable on imagery and overlays.
  caption: {
    opacity: 0.8,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
