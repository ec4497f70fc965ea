import { useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { createStyles } from './useTheme';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface DividedScrollViewProps extends ScrollViewProps {
  hasFooter: boolean;
}

/** Scrolling content. A divider separates it from a header or footer that cuts it off. */
export function DividedScrollView({ hasFooter, ...props }: DividedScrollViewProps): ReactNode {
  const styles = useStyles();
  const [viewHeight, setViewHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      {isScrolled && <View style={styles.divider} />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        onLayout={(event) => setViewHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        {...props}
      />
      {hasFooter && contentHeight - viewHeight > 1 && <View style={styles.divider} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  // The margin cancels the height, so that a divider never moves the content.
  divider: { height: 1, marginTop: -1, backgroundColor: colors.border },
}));
