import { formatCompassPoint } from '@wildland/core/location/bearings';
import { formatTurn, type Guidance } from '@wildland/core/location/guidance';
import type { Heading } from '@wildland/core/location/heading';
import { isFixCurrent } from '@wildland/core/location/locationFix';
import { SECOND_MS } from '@wildland/core/time/durations';
import { formatQuantity, getDistanceQuantity } from '@wildland/core/units/quantities';
import Compass from 'lucide-react-native/icons/compass';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNowMs } from '../../runtime/useNowMs';
import { useSettingValue } from '../../runtime/useSetting';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { GpsBadge } from '../location/GpsBadge';
import { LocationNotice } from '../location/LocationNotice';
import { useHeading } from '../location/useHeading';
import { useLocationState, useOwnFix } from '../location/useOwnFix';
import { unitSystemSetting } from '../settings/displaySettings';
import { GuideDial } from './GuideDial';
import { GuideStats } from './GuideStats';

const MIN_DIAL_SIZE = 150;
const MAX_DIAL_SIZE = 420;

function formatInstruction(guidance: Guidance | null, heading: Heading | null): string {
  if (!guidance) return 'Waiting for a GPS fix';
  if (guidance.hasArrived) return 'You’ve arrived';
  if (!heading)
    return `Head ${formatCompassPoint(guidance.trueBearingDeg)} · North is up until you move`;
  const turn = formatTurn(heading.trueHeadingDeg, guidance.trueBearingDeg);
  return heading.source === 'course' ? `${turn} · By GPS` : turn;
}

/** The arrow, the distance and the bearings. */
export function GuideInstruments({ guidance }: { guidance: Guidance | null }): ReactNode {
  const fix = useOwnFix();
  const heading = useHeading(1);
  const needsCalibration = useLocationState(({ compass }) => compass?.needsCalibration);
  const nowMs = useNowMs(5 * SECOND_MS);
  const unitSystem = useSettingValue(unitSystemSetting);
  const [dialSize, setDialSize] = useState(MIN_DIAL_SIZE);
  const isWide = useIsWideLayout();

  const isStale = fix !== null && !isFixCurrent(fix, nowMs);
  const distance = guidance && getDistanceQuantity(guidance.distanceM, unitSystem);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isWide && styles.wideContent]}
    >
      <View
        style={styles.dialArea}
        onLayout={({ nativeEvent: { layout } }) =>
          setDialSize(Math.min(layout.width, layout.height, MAX_DIAL_SIZE))
        }
      >
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <GuideDial
            size={dialSize}
            headingDeg={heading?.trueHeadingDeg ?? 0}
            bearingDeg={guidance?.trueBearingDeg ?? null}
            hasArrived={guidance?.hasArrived ?? false}
            isStale={isStale}
          />
        </Column>
      </View>
      <Column gap="md" justify="center" grow={isWide}>
        <Column align="center">
          {distance && (
            <Text
              aria-label={`Distance ${formatQuantity(distance)}`}
              variant="displayLarge"
              allowFontScaling={false}
              color={isStale ? 'textMuted' : 'text'}
            >
              {distance.value}
              <Text
                variant="screenTitle"
                color="textMuted"
                allowFontScaling={false}
              >{` ${distance.unit}`}</Text>
            </Text>
          )}
          <Text
            variant="button"
            align="center"
            color={guidance?.hasArrived ? 'primary' : 'textMuted'}
          >
            {formatInstruction(guidance, heading)}
          </Text>
        </Column>
        <LocationNotice />
        {needsCalibration && (
          <Notice
            tone="warning"
            icon={Compass}
            message="The compass may be off. Step away from radios and vehicles, and wave the phone in a figure 8."
          />
        )}
        {fix && guidance && <GuideStats origin={fix.position} guidance={guidance} />}
        {fix && !isWide && (
          <Column align="center">
            <GpsBadge />
          </Column>
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm },
  wideContent: { flexDirection: 'row', gap: SPACING.xl },
  dialArea: { flex: 1, minHeight: MIN_DIAL_SIZE },
});
