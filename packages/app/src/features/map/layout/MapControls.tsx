import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../ui/tokens';
import { useIsDesktopLayout } from '../../../ui/useIsWideLayout';
import { useMapState } from '../useMap';
import { IndicatorArea } from './IndicatorArea';
import { useIsSmallPhone } from './useIsSmallPhone';

const MIN_TWO_COLUMN_WIDTHS = { phone: 660, desktop: 780 };
const COLUMN_WIDTHS = { phone: 336, desktop: 420 };

/** Everything that floats on the map. Each part has its own flex cell, so none covers another. */
export interface MapControls {
  header?: ReactNode;
  banners: ReactNode;
  /** Small keys and states, which get the space that the banners leave. */
  indicators?: ReactNode;
  compass?: ReactNode;
  pointerReadout?: ReactNode;
  snackbar: ReactNode;
  /** Unlike `indicators`, they are never hidden. */
  badges?: ReactNode;
  captions: ReactNode;
  readout?: ReactNode;
  edgeButtons?: ReactNode;
  toolbar: ReactNode;
}

export function PortraitControls(controls: MapControls): ReactNode {
  const padding = useIsSmallPhone() ? SPACING.sm : SPACING.md;
  return (
    <View style={[styles.growingColumn, { padding }]}>
      {controls.header && <View style={styles.row}>{controls.header}</View>}
      {controls.banners}
      <IndicatorArea compass={controls.compass}>{controls.indicators}</IndicatorArea>
      <View style={styles.bottomRow}>
        <View style={styles.growingColumn}>
          {controls.snackbar}
          {controls.badges}
          <View style={styles.bottomRow}>{controls.captions}</View>
          {controls.readout}
        </View>
        {controls.edgeButtons && <View style={styles.column}>{controls.edgeButtons}</View>}
      </View>
      {controls.toolbar}
    </View>
  );
}

export function WideControls(controls: MapControls): ReactNode {
  const device = useIsDesktopLayout() ? 'desktop' : 'phone';
  const safeArea = useSafeAreaInsets();
  const hasTwoColumns = useMapState(
    ({ size, sheetInsets }) =>
      (size?.width ?? 0) - sheetInsets.left - safeArea.right >= MIN_TWO_COLUMN_WIDTHS[device],
  );
  // A phone in landscape has no height to spare below the header.
  const areBannersBesideHeader = hasTwoColumns && device === 'phone';
  const readouts = (
    <>
      <View style={styles.bottomRow}>{controls.captions}</View>
      {controls.readout}
    </>
  );
  return (
    <View style={styles.wideArea}>
      <View style={[styles.column, { width: COLUMN_WIDTHS[device], flexShrink: 1 }]}>
        {controls.header && <View style={styles.row}>{controls.header}</View>}
        {!areBannersBesideHeader && controls.banners}
        <IndicatorArea>{controls.indicators}</IndicatorArea>
        {controls.snackbar}
        {controls.badges}
        {!hasTwoColumns && readouts}
        {controls.toolbar}
      </View>
      <View style={styles.growingColumn}>
        {areBannersBesideHeader && controls.banners}
        {hasTwoColumns && controls.pointerReadout}
        <View style={styles.growingColumn} />
        {hasTwoColumns && readouts}
      </View>
      {controls.edgeButtons && (
        <View style={styles.column}>
          {controls.compass}
          <View style={styles.growingColumn} />
          {controls.edgeButtons}
        </View>
      )}
    </View>
  );
}

const COLUMN: ViewStyle = { gap: SPACING.sm, pointerEvents: 'box-none' };
const ROW: ViewStyle = { ...COLUMN, flexDirection: 'row', alignItems: 'flex-start' };

const styles = StyleSheet.create({
  column: COLUMN,
  growingColumn: { ...COLUMN, flex: 1 },
  row: ROW,
  bottomRow: { ...ROW, alignItems: 'flex-end' },
  wideArea: { ...ROW, flex: 1, alignItems: 'stretch', padding: SPACING.md },
});
