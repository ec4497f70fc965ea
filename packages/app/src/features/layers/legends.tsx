import { SLOPE_CLASSES } from '@wildland/core/terrain/slopeClasses';
import { isTileSetVisible, TILE_LAYERS } from '@wildland/core/tiles/tileLayers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { NightFilter } from '../../ui/NightFilter';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/useTheme';
import { useMapState } from '../map/useMap';

interface LegendProps {
  entries: { label: string; color: string }[];
  isVertical?: boolean;
}

export function Legend({ entries, isVertical }: LegendProps): ReactNode {
  const borderColor = useColors().border;
  return (
    <View style={[styles.legend, !isVertical && styles.wrapped]}>
      {entries.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <NightFilter style={styles.swatch}>
            <View
              style={[styles.swatch, { backgroundColor: color, borderColor, borderWidth: 1 }]}
            />
          </NightFilter>
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </View>
  );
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
  return <Legend entries={SLOPE_CLASSES} isVertical={isVertical} />;
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACING.xs, columnGap: SPACING.md },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: { width: 14, height: 14, borderRadius: SPACING.xs, overflow: 'hidden' },
});
