import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetInsetsContext } from '../../ui/Sheet';
import { SPACING } from '../../ui/tokens';
import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { TAB_BAR_HEIGHT } from '../shell/tabs';
import { useMap, useMapState } from './useMap';

interface MapLayoutProps {
  header: ReactNode;
  /** The only part that stays while a panel is open. */
  banners: ReactNode;
  captions: ReactNode;
  readout: ReactNode;
  edgeButtons: ReactNode;
  toolbar: ReactNode;
}

/** Positions the controls that float on the map, or the open panel in their place. */
export function MapLayout({
  header,
  banners,
  captions,
  readout,
  edgeButtons,
  toolbar,
}: MapLayoutProps): ReactNode {
  const map = useMap();
  const panel = useMapState((state) => state.panel);
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const safeArea = {
    top: insets.top,
    right: insets.right,
    bottom: insets.bottom + (isWide ? 0 : TAB_BAR_HEIGHT),
  };
  const edgeColumn = <View style={styles.stack}>{edgeButtons}</View>;

  return (
    <>
      <View style={[styles.controls, safeArea]}>
        <View style={[styles.stack, isWide && styles.wideColumn]}>
          {!panel && <View style={styles.row}>{header}</View>}
          {banners}
        </View>
        {!panel && (
          <View style={[styles.row, styles.bottomControls]}>
            <View style={[styles.stack, isWide ? styles.wideColumn : styles.grow]}>
              <View style={styles.row}>
                <View style={[styles.stack, styles.readouts]}>
                  <View style={styles.row}>{captions}</View>
                  {readout}
                </View>
                {!isWide && edgeColumn}
              </View>
              {toolbar}
            </View>
            {isWide && edgeColumn}
          </View>
        )}
      </View>
      <SheetInsetsContext key={panel?.key} value={map.setSheetInsets}>
        {panel?.element}
      </SheetInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, margin: SPACING.md, pointerEvents: 'box-none' },
  bottomControls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'space-between',
  },
  stack: { gap: SPACING.sm, pointerEvents: 'box-none' },
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  readouts: { flex: 1, alignItems: 'flex-start' },
  grow: { flex: 1 },
  wideColumn: { width: 390 },
});
