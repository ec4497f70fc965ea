import { addOffsets, NO_OFFSET, type ScreenOffset } from '@wildland/core/geo/camera';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/useTheme';
import { useMapState } from './useMap';
import { getCanvasOffset } from './viewport';

interface MapOverlayProps {
  /** From the camera's center. */
  offset?: ScreenOffset;
  isTouchable?: boolean;
  children: ReactNode;
}

/** Centers a view on `offset`, above the map. Moving it sends nothing to the map engine. */
export function MapOverlay({
  offset = NO_OFFSET,
  isTouchable = false,
  children,
}: MapOverlayProps): ReactNode {
  const { x, y } = addOffsets(useMapState(useShallow(getCanvasOffset)), offset);
  return (
    <View style={[styles.overlay, isTouchable ? styles.touchable : styles.untouchable]}>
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
  },
  touchable: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  label: {
    maxWidth: 312,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
