import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useServices } from '../../../runtime/useRuntime';
import { SPACING } from '../../../ui/tokens';
import { useMap } from '../useMap';

const MAPBOX_LOGO_HEIGHT = 24;

interface IndicatorAreaProps {
  compass?: ReactNode;
  children: ReactNode;
}

/** The open map between the banners and the bottom controls. It clips what does not fit. */
export function IndicatorArea({ compass, children }: IndicatorAreaProps): ReactNode {
  const map = useMap();
  const areaRef = useRef<View>(null);
  const hasMapboxLogo = useServices().nativeStyles !== null;

  function reportTopInset({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    areaRef.current?.measure((_x, _y, width, _height, _pageX, pageY) => {
      // A hidden tab has no size. It can become hidden between the event and this measurement.
      if (width > 0) map.state.setState({ topInset: pageY + SPACING.sm });
      map.state.setState({ isLayoutStale: layout.width === 0 });
    });
  }

  return (
    <View ref={areaRef} onLayout={reportTopInset} style={styles.area}>
      <View style={styles.column}>
        {hasMapboxLogo && <View style={styles.logoSpace} />}
        <View style={styles.indicators}>{children}</View>
      </View>
      <View>{compass}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin and padding keep shadows inside the clipped area.
  area: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    margin: -SPACING.sm,
    padding: SPACING.sm,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  column: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  indicators: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  logoSpace: { height: MAPBOX_LOGO_HEIGHT, pointerEvents: 'none' },
});
