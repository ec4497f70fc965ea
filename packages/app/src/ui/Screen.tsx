import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DividedScrollView } from './DividedScrollView';
import { SnackbarOutlet } from './feedback/SnackbarOutlet';
import { SnackbarOverlay } from './feedback/SnackbarOverlay';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { navigateBack } from './navigation';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, SPACING, type TextVariant } from './tokens';
import { useIsDesktopLayout } from './useIsWideLayout';
import { createStyles, useThemeName } from './useTheme';
import { useIsShortLayout } from './useWindowClass';

// The header does not scroll, so larger text would leave no room for the content.
const MAX_HEADER_FONT_SCALE = 1.15;
const MAX_FIXED_FOOTER_FRACTION = 0.3;

interface ScreenProps {
  title: string;
  /** For a screen whose content has a larger title of its own. */
  titleVariant?: TextVariant;
  subtitle?: string;
  /** A tab's first screen: a large title, no Back button, and the tab bar below. */
  isTab?: boolean;
  headerActions?: ReactNode;
  /** Stays at the bottom, above the keyboard. One too tall for that follows the content. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves, as a FlashList does. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Sets the status bar's colors for the theme while the screen is focused. */
export function ThemedStatusBar(): ReactNode {
  const themeName = useThemeName();
  const isFocused = useIsFocused();
  // The status bar's text cannot be red.
  return (
    isFocused && (
      <StatusBar
        style={themeName === 'light' ? 'dark' : 'light'}
        hidden={themeName === 'nightRed'}
      />
    )
  );
}

export function Screen({
  title,
  subtitle,
  isTab = false,
  titleVariant = isTab ? 'screenTitle' : 'sheetTitle',
  headerActions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortLayout();
  const isDesktop = useIsDesktopLayout();
  const contentRef = useRef<View>(null);
  // An alert above the screen moves it down, which `KeyboardAvoidingView` cannot see.
  const [screenTop, setScreenTop] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const maxFooterHeight = useWindowDimensions().height * MAX_FIXED_FOOTER_FRACTION;
  const hasFixedFooter = Boolean(footer) && (!isScrollable || footerHeight <= maxFooterHeight);
  const bodyStyle = isDesktop && hasFixedFooter && isScrollable ? styles.desktopBody : styles.body;
  const footerContent = (
    <Column gap="sm" onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      {footer}
    </Column>
  );
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  function measureScreenTop(): void {
    contentRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setScreenTop(pageY));
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={screenTop}
      style={styles.screen}
    >
      <ThemedStatusBar />
      <View ref={contentRef} onLayout={measureScreenTop} style={[styles.body, safeArea]}>
        <FontScaleLimit maxScale={MAX_HEADER_FONT_SCALE}>
          <Row
            gap={isTab ? 'sm' : 'xs'}
            style={[
              styles.column,
              styles.header,
              isShort && styles.shortHeader,
              !isTab && styles.stackHeader,
            ]}
          >
            {!isTab && (
              <IconButton label="Back" icon={ChevronLeft} variant="plain" onPress={navigateBack} />
            )}
            <Column grow>
              <Text role="heading" variant={titleVariant} numberOfLines={2}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="secondary" color="textMuted" numberOfLines={isTab ? undefined : 2}>
                  {subtitle}
                </Text>
              )}
            </Column>
            {headerActions}
          </Row>
        </FontScaleLimit>
        <View style={bodyStyle}>
          {isScrollable ? (
            <DividedScrollView
              hasFooter={hasFixedFooter}
              style={bodyStyle}
              contentContainerStyle={[styles.column, styles.scrollContent]}
            >
              {children}
              {footer && !hasFixedFooter ? (
                <View style={styles.scrollingFooter}>{footerContent}</View>
              ) : null}
            </DividedScrollView>
          ) : (
            <View style={[styles.column, styles.fixedContent]}>{children}</View>
          )}
          <SnackbarOverlay>
            <SnackbarOutlet />
          </SnackbarOverlay>
        </View>
        {hasFixedFooter && <View style={[styles.column, styles.footer]}>{footerContent}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  header: { minHeight: 72, paddingVertical: SPACING.md },
  shortHeader: { minHeight: 56, paddingVertical: SPACING.xs },
  stackHeader: { paddingLeft: SPACING.xs },
  body: { flex: 1 },
  // In the desktop layout, the footer stays next to short content.
  desktopBody: { flexGrow: 0, flexShrink: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, paddingBottom: SPACING.lg },
  fixedContent: { flex: 1, gap: SPACING.md },
  scrollingFooter: { marginTop: 'auto' },
  footer: { paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
}));
