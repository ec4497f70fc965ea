import { getPositionAtOffset } from '@wildland/core/geo/camera';
import { formatQuantity, getShortDistanceQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useSettingValue } from '../../runtime/useSetting';
import { Card } from '../../ui/Card';
import { joinDetails } from '../../ui/joinDetails';
import { Text } from '../../ui/Text';
import { SPACING, TARGET_SIZE } from '../../ui/tokens';
import { useMapState } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';
import { usePointTerrain } from '../terrain/useTerrain';
import { PositionText } from './PositionText';

/** Farther out, nearly every movement of the mouse would load another elevation tile. */
const MIN_ELEVATION_ZOOM = 11;

/** The coordinates and elevation under the mouse. */
export function PointerReadout(): ReactNode {
  const unitSystem = useSettingValue(unitSystemSetting);
  const position = useMapState(
    useShallow(
      ({ camera, mouseOffset }) => mouseOffset && getPositionAtOffset(camera, mouseOffset),
    ),
  );
  const hasElevation = useMapState(({ camera }) => camera.zoom >= MIN_ELEVATION_ZOOM);
  const terrain = usePointTerrain(hasElevation ? position : null);
  if (!position) return null;
  return (
    <Card variant="floating" style={styles.card}>
      <PositionText position={position} variant="readout" />
      <Text variant="secondary" color="textMuted">
        {joinDetails(
          'Pointer',
          terrain && formatQuantity(getShortDistanceQuantity(terrain.elevationM, unitSystem)),
        )}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TARGET_SIZE.primary,
    alignSelf: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'none',
  },
});
