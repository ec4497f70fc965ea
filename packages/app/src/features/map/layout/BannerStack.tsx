import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../ui/tokens';

/** Keeps the banners' shadows inside the scroll view, which clips its content. */
const SHADOW_MARGIN = SPACING.sm;

interface BannerStackProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Banners that scroll before they would reach the controls below them. */
export function BannerStack({ onHeightChange, children }: BannerStackProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) =>
        onHeightChange(Math.max(0, height - 2 * SHADOW_MARGIN))
      }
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
