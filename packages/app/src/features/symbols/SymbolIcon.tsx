import { buildSymbolPreview } from '@wildland/core/symbols/drawings/symbolPreview';
import type { IncidentSymbol } from '@wildland/core/symbols/symbolCatalog';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS_BY_THEME } from '../../ui/themes';
import { SPACING } from '../../ui/tokens';
import { useThemeName } from '../../ui/useTheme';
import { DrawingView } from './DrawingView';

interface SymbolIconProps {
  symbol: IncidentSymbol;
  /** The height, which is also the width of a point symbol. */
  size?: number;
  /** The width of a line's or polygon's sample. */
  sampleWidth?: number;
}

export const SymbolIcon = memo(function SymbolIcon({
  symbol,
  size = 32,
  sampleWidth = size,
}: SymbolIconProps): ReactNode {
  const width = symbol.kind === 'point' ? size : sampleWidth;
  // The standard's black lines need a light background. Point symbols have their own halo.
  const needsBackground = useThemeName() === 'dark' && symbol.kind !== 'point';
  return (
    <View style={[needsBackground && styles.background, symbol.kind === 'line' && styles.line]}>
      <DrawingView drawing={buildSymbolPreview(symbol, width, size)} width={width} height={size} />
    </View>
  );
});

const styles = StyleSheet.create({
  background: { backgroundColor: COLORS_BY_THEME.light.border },
  line: { paddingHorizontal: SPACING.xs, borderRadius: SPACING.sm },
});
