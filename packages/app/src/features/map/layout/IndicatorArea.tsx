import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useServices } from '../../../runtime/useRuntime';
import { SPACING } from '../../../ui/tokens';
import { useMap } from '../useMap';

const MAPBOX_LOGO_HEIGHT = 24;

/** Invisible while it is taller than `maxHeight`, so that it is never seen in part. */
function OptionalView({
  maxHeight,
  style,
  children,
}: ViewProps & { maxHeight: number }): ReactNode {
  const [height, setHeight] = useState(0);
  const isHidden = height > maxHeight;
  return (
    <View
      aria-hidden={isHidden}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[style, isHidden && styles.hidden]}
    >
      {children}
    </View>
  );
}

interface IndicatorAreaProps {
  compass?: ReactNode;
  children: ReactNode;
}

/** The open map between the banners and the bottom controls. It hides what does not fit. */
export function IndicatorArea({ compass, children }: IndicatorAreaProps): ReactNode {
  const map = useMap();
  const areaRef = useRef<View>(null);
  const [areaHeight, setAreaHeight] = useState(Infinity);
  const hasMapboxLogo = useServices().nativeStyles !== null;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setAreaHeight(layout.height);
    areaRef.current?.measure((_x, _y, width, _height, _pageX, pageY) => {
      // A hidden tab has no size. It can become hidden between the event and this measurement.
      if (width > 0) map.state.setState({ topInset: pageY });
      map.state.setState({ isLayoutStale: layout.width === 0 });
    });
  }

  return (
    <View ref={areaRef} onLayout={handleLayout} style={styles.row}>
      <OptionalView maxHeight={areaHeight} style={[styles.row, hasMapboxLogo && styles.belowLogo]}>
        {children}
      </OptionalView>
      <OptionalView maxHeight={areaHeight}>{compass}</OptionalView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  belowLogo: { paddingTop: MAPBOX_LOGO_HEIGHT + SPACING.sm },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
