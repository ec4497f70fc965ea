import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

  function reportTopInset(): void {
    areaRef.current?.measure((_x, _y, width, _height, _pageX, pageY) => {
      // A hidden tab has no size.
      if (width > 0) map.state.setState({ topInset: pageY + SPACING.sm });
    });
  }

  return (
    <View ref={areaRef} onLayout={reportTopInset} style={styles.area}>
      <View style={styles.indicators}>
        {hasMapboxLogo && <View style={styles.logoSpace} />}
        {children}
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
  indicators: { flex: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  logoSpace: { height: MAPBOX_LOGO_HEIGHT, pointerEvents: 'none' },
});
