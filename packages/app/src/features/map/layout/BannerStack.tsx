import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../ui/tokens';
import { useMap } from '../useMap';

/** Keeps the banners' shadows inside the scroll view, which clips its content. */
const SHADOW_MARGIN = SPACING.sm;

/** Banners that scroll before they would reach the controls below them. */
export function BannerStack({ children }: { children: ReactNode }): ReactNode {
  const map = useMap();
  const scrollViewRef = useRef<ScrollView>(null);

  function handleContentSizeChange(width: number, height: number): void {
    // A hidden tab has no size.
    if (width === 0) return;
    // A new alert is added at the top.
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    map.state.setState({ bannerHeight: height - 2 * SHADOW_MARGIN });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={handleContentSizeChange}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, margin: -SHADOW_MARGIN },
  content: { gap: SPACING.sm, padding: SHADOW_MARGIN },
});
