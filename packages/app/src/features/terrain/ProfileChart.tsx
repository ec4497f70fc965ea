import type { ElevationProfile } from '@wildland/core/terrain/elevationProfile';
import {
  formatNumber,
  formatQuantity,
  getShortDistanceQuantity,
} from '@wildland/core/units/quantities';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSettingValue } from '../../runtime/useSetting';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, TEXT_STYLES } from '../../ui/tokens';
import { createStyles, useColors } from '../../ui/useTheme';
import { unitSystemSetting } from '../settings/displaySettings';
import { NoElevationNotice } from './NoElevationNotice';
import { CHART_HEIGHT, layOutProfile } from './profileLayout';

/** The chart's width in a sheet on a typical phone, used until it has been measured. */
const INITIAL_WIDTH = 358;

function Chart({ profile }: { profile: ElevationProfile }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const unitSystem = useSettingValue(unitSystemSetting);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const layout = useMemo(() => layOutProfile(profile, width), [profile, width]);
  const [startLabel, endLabel] = [profile.start, profile.end].map(({ elevationM }) =>
    formatQuantity(getShortDistanceQuantity(elevationM, unitSystem)),
  );
  const steepestLabel = `Steepest ${formatNumber(Math.abs(profile.steepestStep.gradePercent))}%`;

  return (
    <View
      accessible
      role="img"
      aria-label={['Elevation profile from', startLabel, 'to', endLabel, steepestLabel].join(' ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
    >
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={layout.areaPath} fill={colors.primaryContainer} />
        <Path d={layout.linePath} stroke={colors.primary} strokeWidth={2} />
        <Path d={layout.steepestPath} stroke={colors.warning} strokeWidth={7} />
        <Path d={layout.steepestPath} stroke={colors.accent} strokeWidth={4} />
      </Svg>
      <Row style={styles.steepestRow}>
        <View style={{ flexGrow: layout.steepestFraction }} />
        <Text variant="label" color="warning" maxFontSizeMultiplier={1.2}>
          {steepestLabel}
        </Text>
        <View style={{ flexGrow: 1 - layout.steepestFraction }} />
      </Row>
      <Row justify="space-between">
        <Text variant="secondary" color="textMuted">
          {startLabel}
        </Text>
        <Text variant="secondary" color="textMuted">
          {endLabel}
        </Text>
      </Row>
    </View>
  );
}

/** Draws the result of `useElevationProfile`, including its loading and missing states. */
export function ProfileChart({
  profile,
}: {
  profile: ElevationProfile | null | undefined;
}): ReactNode {
  const styles = useStyles();
  if (profile === null) return <NoElevationNotice />;
  return profile ? (
    <Chart profile={profile} />
  ) : (
    <View accessible role="progressbar" aria-label="Loading elevation" style={styles.skeleton} />
  );
}

const useStyles = createStyles((colors) => ({
  steepestRow: { position: 'absolute', top: 0, left: 0, right: 0 },
  skeleton: {
    height: CHART_HEIGHT + TEXT_STYLES.secondary.lineHeight,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
