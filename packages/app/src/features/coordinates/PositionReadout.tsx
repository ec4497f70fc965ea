import { formatCoordinates } from '@wildland/core/coordinates/formatCoordinates';
import { isFixCurrent } from '@wildland/core/location/locationFix';
import { SECOND_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import { formatQuantity, getShortDistanceQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNowMs } from '../../runtime/useNowMs';
import { useSetting } from '../../runtime/useSetting';
import { Card } from '../../ui/Card';
import { joinDetails } from '../../ui/joinDetails';
import { Text } from '../../ui/Text';
import { SPACING, TARGET_SIZE } from '../../ui/tokens';
import { useOwnFix } from '../location/useOwnFix';
import { useMapState } from '../map/useMap';
import { coordinateFormatSetting, unitSystemSetting } from '../settings/displaySettings';

/** The user's position with its accuracy and age, or the map's center when there is no fix. */
export function PositionReadout(): ReactNode {
  const [format] = useSetting(coordinateFormatSetting);
  const [unitSystem] = useSetting(unitSystemSetting);
  const fix = useOwnFix();
  const nowMs = useNowMs(5 * SECOND_MS);
  const coordinates = useMapState(({ camera }) =>
    formatCoordinates(fix?.position ?? camera.center, format),
  );
  const isCurrent = fix !== null && isFixCurrent(fix, nowMs);
  const details = fix
    ? joinDetails(
        'You',
        `±${formatQuantity(getShortDistanceQuantity(fix.accuracyM, unitSystem))}`,
        !isCurrent && `${formatDuration(nowMs - fix.timeMs)} old`,
      )
    : joinDetails('Map center', 'No GPS fix');
  return (
    <Card variant="floating" style={styles.card}>
      <Text variant="readout">{coordinates}</Text>
      <Text variant="secondary" color={isCurrent ? 'textMuted' : 'warning'}>
        {details}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: TARGET_SIZE.primary, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
