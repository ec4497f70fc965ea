import { getMetersPerPoint } from '@wildland/core/geo/camera';
import { formatQuantity, getDistanceQuantity } from '@wildland/core/units/quantities';
import { getScaleBarDistanceM } from '@wildland/core/units/scaleBar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettingValue } from '../../runtime/useSetting';
import { unitSystemSetting } from '../settings/displaySettings';
import { MapCaption, useMapColors } from './MapCaption';
import { useMapState } from './useMap';

const MAX_WIDTH = 110;

export function ScaleBar(): ReactNode {
  const unitSystem = useSettingValue(unitSystemSetting);
  const metersPerPoint = useMapState(({ camera }) =>
    Number(getMetersPerPoint(camera).toPrecision(3)),
  );
  const distanceM = getScaleBarDistanceM(MAX_WIDTH * metersPerPoint, unitSystem);
  const borderColor = useMapColors().text;
  return (
    <View style={styles.container}>
      <MapCaption text={formatQuantity(getDistanceQuantity(distanceM, unitSystem))} />
      <View style={[styles.bar, { width: distanceM / metersPerPoint, borderColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
});
