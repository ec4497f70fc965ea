import { isFixCurrent } from '@wildland/core/location/locationFix';
import { SECOND_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import { formatQuantity, getShortDistanceQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNowMs } from '../../runtime/useNowMs';
import { useSettingValue } from '../../runtime/useSetting';
import { Card } from '../../ui/Card';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { joinDetails } from '../../ui/joinDetails';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOwnFix } from '../location/useOwnFix';
import { useIsSmallPhone } from '../map/layout/useIsSmallPhone';
import { useMap, useMapState } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';
import { usePointTerrain } from '../terrain/useTerrain';
import { OwnPositionCard } from './OwnPositionCard';
import { PositionText } from './PositionText';

/** The user's position with its accuracy and age, or the map's center when there is no fix. */
export function PositionReadout(): ReactNode {
  const map = useMap();
  const unitSystem = useSettingValue(unitSystemSetting);
  const isSmallPhone = useIsSmallPhone();
  const fix = useOwnFix();
  const terrain = usePointTerrain(fix?.position ?? null);
  const nowMs = useNowMs(5 * SECOND_MS);
  const position = useMapState(({ camera }) => fix?.position ?? camera.center);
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
    <Card variant="floating" style={styles.card}>
      <Touchable
        accessibilityHint="Shows the position in large type"
        onPress={() => map.openPanel(<OwnPositionCard />)}
        style={styles.button}
      >
        <FontScaleLimit maxScale={isSmallPhone ? 1 : undefined}>
          <PositionText position={position} variant="readout" />
        </FontScaleLimit>
        <Text variant="secondary" color={isCurrent ? 'textMuted' : 'warning'}>
          {details}
        </Text>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'flex-start', maxWidth: '100%' },
  button: {
    minHeight: TARGET_SIZE.primary,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
