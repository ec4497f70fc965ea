import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarOutlet } from '../../../ui/feedback/SnackbarOutlet';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { SheetHostContext } from '../../../ui/Sheet';
import { useIsDesktopLayout, useIsWideLayout } from '../../../ui/useIsWideLayout';
import { useSheetWidth } from '../../../ui/useSheetWidth';
import { TAB_BAR_HEIGHT } from '../../shell/tabs';
import { useMap, useMapState } from '../useMap';
import { BannerStack } from './BannerStack';
import { PortraitControls, WideControls, type MapControls } from './MapControls';
import { useIsSmallPhone } from './useIsSmallPhone';

/** Above a bottom sheet, a lower strip of map has room for alerts only. */
const MIN_UNCOVERED_HEIGHT = 300;
const SMALL_PHONE_MAX_FONT_SCALE = 1.1;

interface MapLayoutProps extends Omit<MapControls, 'snackbar'> {
  /** Unlike `banners`, which no sheet ever covers, it gives way to a tall sheet. */
  notice: ReactNode;
  /** Fills the side panel while no other panel is open; null leaves it closed. */
  sidebar: ReactNode;
}

/** Shows the open panel, and as many of the controls as fit on the map beside or above it. */
export function MapLayout({ notice, sidebar, ...slots }: MapLayoutProps): ReactNode {
  const map = useMap();
  const panel = useMapState((state) => state.panel);
  const sheetInsets = useMapState((state) => state.sheetInsets);
  const isToolActive = useMapState((state) => state.toolCursor !== null);
  const isMostlyCovered = useMapState(
    ({ size }) => size !== null && size.height - sheetInsets.bottom < MIN_UNCOVERED_HEIGHT,
  );
  const safeArea = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useIsWideLayout();
  const isSmallPhone = useIsSmallPhone();
  const hasControls = useIsDesktopLayout() || !panel;
  const hasMessages = !panel || !isMostlyCovered;
  const sheetWidth = useSheetWidth();
  const sidebarWidth = sidebar ? sheetWidth : 0;
  const [bannerHeight, setBannerHeight] = useState(0);
  const sheetHost = useMemo(
    () => ({ reservedHeight: bannerHeight, onInsetsChange: map.setSheetInsets }),
    [map, bannerHeight],
  );

  useLayoutEffect(() => {
    if (!panel) map.setSheetInsets({ left: sidebarWidth, bottom: 0 });
  }, [map, panel, sidebarWidth]);

  const Controls = isWide ? WideControls : PortraitControls;
  const uncoveredArea = {
    top: safeArea.top,
    right: safeArea.right,
    bottom: Math.max(
      hasMessages ? sheetInsets.bottom : 0,
      safeArea.bottom + (isWide ? 0 : TAB_BAR_HEIGHT),
    ),
    left: sheetInsets.left,
  };
  return (
    <>
      <View style={[styles.sidebar, { width: sidebarWidth }, panel && styles.hidden]}>
        {sidebar}
      </View>
      <View testID="map-controls" style={[styles.controls, uncoveredArea]}>
        <FontScaleLimit maxScale={isSmallPhone ? SMALL_PHONE_MAX_FONT_SCALE : undefined}>
          <Controls
            {...(hasControls && slots)}
            banners={
              <BannerStack onHeightChange={setBannerHeight}>
                {slots.banners}
                {hasMessages && notice}
              </BannerStack>
            }
            snackbar={hasMessages && isFocused && <SnackbarOutlet />}
            captions={hasMessages && slots.captions}
            toolbar={hasControls && !isToolActive && slots.toolbar}
          />
        </FontScaleLimit>
      </View>
      <SheetHostContext key={panel?.key} value={sheetHost}>
        {panel?.element}
      </SheetHostContext>
    </>
  );
}

const styles = StyleSheet.create({
  sidebar: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
