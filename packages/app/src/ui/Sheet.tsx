import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { FLOATING_SHADOW, RADIUS, SPACING } from './tokens';
import { useIsWideLayout } from './useIsWideLayout';
import { useSheetMotion } from './useSheetMotion';
import { createStyles } from './useTheme';

const SIDE_PANEL_WIDTH = 390;

/** How far a sheet reaches in from the bottom edge or, as a side panel, from the left. */
export interface SheetInsets {
  left: number;
  bottom: number;
}

/** Lets the screen behind a sheet keep its subject in the uncovered area. */
export const SheetInsetsContext = createContext<((insets: SheetInsets) => void) | null>(null);

export interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False gives the sheet its full height, for `children` that scroll by themselves. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** A bottom sheet that leaves the screen behind it usable; a side panel in a wide window. */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSidePanel = useIsWideLayout();
  const reportInsets = use(SheetInsetsContext);
  const { translateY, dragHandlers } = useSheetMotion(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      <Animated.View
        onLayout={({ nativeEvent: { layout } }) =>
          reportInsets?.(
            isSidePanel
              ? { left: layout.x + layout.width, bottom: 0 }
              : { left: 0, bottom: layout.height },
          )
        }
        style={[
          styles.sheet,
          isSidePanel ? styles.sidePanel : styles.bottomSheet,
          !isScrollable && styles.fullHeight,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
      >
        <View {...dragHandlers}>
          {!isSidePanel && <View style={styles.handle} />}
          <Row gap="md" style={styles.header}>
            {leading}
            <Column grow>
              <Text role="heading" variant="sheetTitle" numberOfLines={2}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="secondary" color="textMuted" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton label="Close" shortcut="Escape" icon={X} onPress={onClose} />
          </Row>
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  sheet: { flexShrink: 1, backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  bottomSheet: {
    marginTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    maxWidth: '60%',
    margin: SPACING.md,
    borderRadius: RADIUS.sheet,
  },
  fullHeight: { flex: 1 },
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: { paddingHorizontal: SPACING.lg, paddingTop: 20, paddingBottom: SPACING.md },
  scrollContent: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  fixedContent: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
