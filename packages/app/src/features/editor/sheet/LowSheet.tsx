import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet, type SheetProps } from '../../../ui/Sheet';
import { useIsWideLayout } from '../../../ui/useIsWideLayout';

/** A sheet that scrolls its content before it would cover the upper part of the map. */
export function LowSheet(props: SheetProps): ReactNode {
  return (
    <View style={[styles.area, !useIsWideLayout() && styles.lowArea]}>
      <Sheet {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  lowArea: { top: '30%' },
});
