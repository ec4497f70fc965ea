import { SLOPE_CLASSES } from '@wildland/core/terrain/slopeClasses';
import { isTileSetVisible, TILE_LAYERS } from '@wildland/core/tiles/tileLayers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useColors, useThemeName } from '../../ui/useTheme';
import { useMapState } from '../map/useMap';
import { getNightOverlayColor } from './nightPaint';

interface LegendProps {
  entries: { label: string; color: string }[];
  isVertical?: boolean;
}

export function Legend({ entries, isVertical }: LegendProps): ReactNode {
  const borderColor = useColors().textMuted;
  return (
    <View style={[styles.legend, !isVertical && styles.wrapped]}>
      {entries.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: color, borderColor }]} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </View>
  );
}

/** The legend of a raster overlay, whose `entries` have the colors of its tiles. */
export function OverlayLegend({ entries, isVertical }: LegendProps): ReactNode {
  const shownEntries =
    useThemeName() === 'nightRed'
      ? entries.map(({ label, color }) => ({ label, color: getNightOverlayColor(color) }))
      : entries;
  return <Legend entries={shownEntries} isVertical={isVertical} />;
}

export function SlopeLegend({ isVertical }: Pick<LegendProps, 'isVertical'>): ReactNode {
  const isVisible = useMapState(({ camera }) => isTileSetVisible(TILE_LAYERS.slope, camera.zoom));
  // Without this, a map that is too far out to show slope would read as gentle ground.
  if (!isVisible)
    return (
      <Text variant="caption" color="warning">
        Zoom in to see slope
      </Text>
    );
  return <OverlayLegend entries={SLOPE_CLASSES} isVertical={isVertical} />;
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACING.xs, columnGap: SPACING.md },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: { width: 14, height: 14, borderRadius: SPACING.xs, borderWidth: 1 },
});
