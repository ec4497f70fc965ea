import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSheetTiming } from '../../ui/useSheetTiming';
import { useMap, useMapState } from './useMap';
import { getCanvasOffset } from './viewport';

/** Measures the map and shifts it clear of a sheet. A resize would make the map engine redraw. */
export function CanvasContainer({ children }: { children: ReactNode }): ReactNode {
  const map = useMap();
  const { x, y } = useMapState(useShallow(getCanvasOffset));
  const timing = useSheetTiming();
  // A bottom sheet slides in, whereas a side panel appears at once.
  const [translateY] = useState(() => new Animated.Value(y));
  useEffect(
    () => Animated.timing(translateY, { ...timing, toValue: y }).start(),
    [translateY, timing, y],
  );

  function reportSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A hidden tab has no size.
    if (width > 0) map.state.setState({ size: { width, height } });
  }

  return (
    <View testID="map-canvas" onLayout={reportSize} style={styles.container}>
      <Animated.View style={[styles.canvas, { left: x, transform: [{ translateY }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
  canvas: { flex: 1 },
});
