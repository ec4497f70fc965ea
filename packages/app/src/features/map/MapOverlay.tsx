import type { ScreenOffset } from '@wildland/core/geo/camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/useTheme';

interface MapOverlayProps {
  offset: ScreenOffset;
  children: ReactNode;
}

/** Centers a view on `offset`, above the map. Moving it sends nothing to the map engine. */
export function MapOverlay({ offset: { x, y }, children }: MapOverlayProps): ReactNode {
  return (
    <View style={styles.overlay}>
      <View style={{ transform: [{ translateX: x }, { translateY: y }] }}>{children}</View>
    </View>
  );
}

export function OverlayLabel({ offset, text }: { offset: ScreenOffset; text: string }): ReactNode {
  return (
    <MapOverlay offset={offset}>
      <View style={[styles.label, { backgroundColor: useColors().banner }]}>
        <FontScaleLimit>
          <Text variant="readout" color="onBanner" numberOfLines={1}>
            {text}
          </Text>
        </FontScaleLimit>
      </View>
    </MapOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  label: {
    maxWidth: 312,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
