import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarOutlet } from '../../../ui/feedback/SnackbarOutlet';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { SHEET_Z_INDEX, SheetHostContext } from '../../../ui/Sheet';
import { useIsDesktopLayout, useIsWideLayout } from '../../../ui/useIsWideLayout';
import { useSheetWidth } from '../../../ui/useSheetWidth';
import { TAB_BAR_HEIGHT } from '../../shell/tabs';
import { useMap, useMapState } from '../useMap';
import { BannerStack } from './BannerStack';
import { PortraitControls, WideControls, type MapControls } from './MapControls';
import { useIsSmallPhone } from './useIsSmallPhone';

/** Above a bottom sheet, a lower strip of map has room only for alerts and the snackbar. */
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
  const isWide = useIsWideLayout();
  const isSmallPhone = useIsSmallPhone();
  const hasControls = useIsDesktopLayout() || !panel;
  const hasRoom = !panel || !isMostlyCovered;
  const sheetWidth = useSheetWidth();
  const sidebarWidth = sidebar ? sheetWidth : 0;
  const bannerHeight = useMapState((state) => state.bannerHeight);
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
      hasRoom ? sheetInsets.bottom : 0,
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
              <BannerStack>
                {slots.banners}
                {hasRoom ? notice : <SnackbarOutlet />}
              </BannerStack>
            }
            snackbar={hasRoom && <SnackbarOutlet />}
            captions={hasRoom && slots.captions}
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
  // Above the crosshair or frame that a panel draws on the map.
  controls: { position: 'absolute', zIndex: SHEET_Z_INDEX - 1, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
