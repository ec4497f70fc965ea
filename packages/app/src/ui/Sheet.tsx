import { createContext, use, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DividedScrollView } from './DividedScrollView';
import { FontScaleLimit } from './FontScaleLimit';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { getFloatingShadow, RADIUS, SPACING } from './tokens';
import { useAndroidBack } from './useAndroidBack';
import { useIsWideLayout } from './useIsWideLayout';
import { useSheetMotion } from './useSheetMotion';
import { useSheetWidth } from './useSheetWidth';
import { createStyles } from './useTheme';
import { useIsShortLayout } from './useWindowClass';

const DEFAULT_MAX_HEIGHT_FRACTION = 0.6;

/** A host can put its controls beneath the sheet, yet above the sheet's siblings. */
export const SHEET_Z_INDEX = 2;

/** How far a sheet reaches in from the bottom edge or, as a side panel, from the left. */
export interface SheetInsets {
  left: number;
  bottom: number;
}

/** A screen that keeps its subject in the area that a sheet leaves uncovered. */
interface SheetHost {
  /** The height below the status bar that the sheet must not cover. */
  reservedHeight: number;
  onInsetsChange: (insets: SheetInsets) => void;
}

export const SheetHostContext = createContext<SheetHost | null>(null);

export interface SheetProps extends SheetHeaderProps {
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False gives the sheet its full height, for `children` that scroll by themselves. */
  isScrollable?: boolean;
  /** The part of the window that a scrollable bottom sheet covers at most, until it is dragged up. */
  maxHeightFraction?: number;
  /** The form that the sheet takes in a wide window. */
  wideVariant?: 'sidePanel' | 'dialog';
  children?: ReactNode;
}

/** A bottom sheet that leaves the screen behind it usable; a side panel in a wide window. */
export function Sheet({
  footer,
  isScrollable = true,
  maxHeightFraction = DEFAULT_MAX_HEIGHT_FRACTION,
  wideVariant = 'sidePanel',
  children,
  ...headerProps
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const host = use(SheetHostContext);
  const width = useSheetWidth();
  const collapsedHeight = useWindowDimensions().height * maxHeightFraction;
  const isShort = useIsShortLayout();
  const variant = useIsWideLayout() ? wideVariant : 'bottomSheet';
  const isBottomSheet = variant === 'bottomSheet';
  const { translateY, isExpanded, dragHandlers } = useSheetMotion(headerProps.onClose);
  useAndroidBack(headerProps.onClose);

  const variantStyles: Record<typeof variant, Animated.WithAnimatedObject<ViewStyle>> = {
    bottomSheet: {
      maxHeight: isScrollable && !isExpanded ? collapsedHeight : undefined,
      marginTop: insets.top + SPACING.xl + (host?.reservedHeight ?? 0),
      paddingBottom: insets.bottom,
      transform: [{ translateY }],
    },
    sidePanel: {
      width,
      paddingTop: insets.top,
      paddingBottom: insets.bottom,
      // A host lies beside the tab rail, which already clears the left safe area.
      marginLeft: host ? 0 : insets.left,
    },
    dialog: { marginTop: insets.top + SPACING.sm, marginBottom: insets.bottom + SPACING.sm },
  };

  function reportInsets({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The screen behind holds still while the sheet is expanded over it.
    const bottom = isScrollable ? Math.min(layout.height, collapsedHeight) : layout.height;
    host?.onInsetsChange(isBottomSheet ? { left: 0, bottom } : { left: width, bottom: 0 });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, variant === 'dialog' && styles.centered]}
    >
      <Animated.View
        testID="sheet"
        onLayout={reportInsets}
        style={[
          styles.sheet,
          styles[variant],
          variantStyles[variant],
          !isScrollable && styles.fullHeight,
        ]}
      >
        <View
          {...(isBottomSheet && dragHandlers)}
          style={[styles.header, isShort && styles.shortHeader, isBottomSheet && styles.draggable]}
        >
          {isBottomSheet && <View style={styles.handle} />}
          <FontScaleLimit>
            <SheetHeader {...headerProps} />
          </FontScaleLimit>
        </View>
        {isScrollable ? (
          <DividedScrollView
            hasFooter={Boolean(footer)}
            alwaysBounceVertical={false}
            style={styles.scroller}
            contentContainerStyle={[
              styles.content,
              isShort && styles.shortContent,
              !footer && styles.lastContent,
            ]}
          >
            {children}
          </DividedScrollView>
        ) : (
          <View style={styles.fixedContent}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, isShort && styles.shortFooter]}>
            <FontScaleLimit>{footer}</FontScaleLimit>
          </View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    zIndex: SHEET_Z_INDEX,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center', alignItems: 'center' },
  sheet: { flexShrink: 1, borderColor: colors.border, backgroundColor: colors.surface },
  bottomSheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: getFloatingShadow(colors),
  },
  sidePanel: { flexGrow: 1, borderRightWidth: 1 },
  dialog: {
    width: 520,
    maxWidth: '100%',
    maxHeight: 760,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  fullHeight: { flex: 1 },
  handle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: { paddingHorizontal: SPACING.lg, paddingTop: 20, paddingBottom: SPACING.md },
  shortHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  shortContent: { gap: SPACING.md, paddingBottom: SPACING.xs },
  lastContent: { paddingBottom: SPACING.lg },
  // In a browser, selecting text would end the drag.
  draggable: { cursor: 'pointer', userSelect: 'none' },
  fixedContent: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  shortFooter: { marginTop: 'auto', gap: SPACING.xs, paddingBottom: SPACING.sm },
}));
