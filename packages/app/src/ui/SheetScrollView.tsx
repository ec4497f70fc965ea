import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SPACING } from './tokens';
import { createStyles } from './useTheme';
import { useIsShortLayout } from './useWindowClass';

/** A sheet's content. A line marks its lower edge when there is more to scroll to. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isShort = useIsShortLayout();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scroller}
        contentContainerStyle={[styles.content, isShort && styles.shortContent]}
      >
        {children}
      </ScrollView>
      {contentHeight - viewHeight > 1 && <View style={styles.edge} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  shortContent: { gap: SPACING.md, paddingBottom: SPACING.sm },
  edge: { height: 1, marginBottom: SPACING.xs, backgroundColor: colors.border },
}));
