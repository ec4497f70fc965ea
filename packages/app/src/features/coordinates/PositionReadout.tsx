import { formatCoordinates } from '@wildland/core/coordinates/formatCoordinates';
import { isFixCurrent } from '@wildland/core/location/locationFix';
import { SECOND_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import { formatQuantity, getShortDistanceQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useNowMs } from '../../runtime/useNowMs';
import { useSettingValue } from '../../runtime/useSetting';
import { Card } from '../../ui/Card';
import { joinDetails } from '../../ui/joinDetails';
import { Text } from '../../ui/Text';
import { SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOwnFix } from '../location/useOwnFix';
import { useMap, useMapState } from '../map/useMap';
import { coordinateFormatSetting, unitSystemSetting } from '../settings/displaySettings';
import { usePointTerrain } from '../terrain/useTerrain';
import { OwnPositionCard } from './OwnPositionCard';

/** In a narrower window, the full-size coordinates would wrap inside the longitude. */
const MIN_FULL_SIZE_WINDOW_WIDTH = 350;

/** The user's position with its accuracy and age, or the map's center when there is no fix. */
export function PositionReadout(): ReactNode {
  const map = useMap();
  const format = useSettingValue(coordinateFormatSetting);
  const unitSystem = useSettingValue(unitSystemSetting);
  const isNarrow = useWindowDimensions().width < MIN_FULL_SIZE_WINDOW_WIDTH;
  const fix = useOwnFix();
  const terrain = usePointTerrain(fix?.position ?? null);
  const nowMs = useNowMs(5 * SECOND_MS);
  const coordinates = useMapState(({ camera }) =>
    formatCoordinates(fix?.position ?? camera.center, format),
  );
  const isCurrent = fix !== null && isFixCurrent(fix, nowMs);
  const details = fix
    ? joinDetails(
        'You',
        terrain && formatQuantity(getShortDistanceQuantity(terrain.elevationM, unitSystem)),
        `±${formatQuantity(getShortDistanceQuantity(fix.accuracyM, unitSystem))}`,
        !isCurrent && `${formatDuration(nowMs - fix.timeMs)} old`,
      )
    : joinDetails('Map center', 'No GPS fix');
  return (
    <Card variant="floating">
      <Touchable
        accessibilityHint="Shows the position in large type"
        onPress={() => map.openPanel(<OwnPositionCard />)}
        style={styles.button}
      >
        <Text variant="readout" style={isNarrow && styles.narrowCoordinates}>
          {coordinates}
        </Text>
        <Text variant="secondary" color={isCurrent ? 'textMuted' : 'warning'}>
          {details}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  narrowCoordinates: { fontSize: 16 },
  button: {
    minHeight: TARGET_SIZE.primary,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
